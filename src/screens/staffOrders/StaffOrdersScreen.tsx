import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  refreshStaffOrders,
  useBoardOrdersQuery,
  type BoardFilter,
  type StaffOrderSummary,
} from '../../api/staffOrders';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { CardsSkeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useStackNavigation, type ScreenProps } from '../../lib/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { BoardCard } from './BoardCard';
import { BoardFilters, parseBoardFilter } from './BoardFilters';

// Keeps the Ship button below a focused tracking number above the keyboard.
const FOCUSED_FIELD_OFFSET = 104;

function BoardScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />;
}

const renderOrder = ({ item }: { item: StaffOrderSummary }) => <BoardCard order={item} />;

function EmptyBoard({ filter, isSearching }: { filter: BoardFilter; isSearching: boolean }) {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <EmptyState
        illustration="emptySearch"
        title={t('staffOrders.empty.searchTitle')}
        message={t('staffOrders.empty.searchBody')}
      />
    );
  }
  if (filter === 'returns' || filter === 'refunds') {
    return (
      <EmptyState
        illustration="emptyInbox"
        title={t(`staffOrders.empty.${filter}Title`)}
        message={t('staffOrders.empty.doneBody')}
      />
    );
  }
  return (
    <EmptyState illustration="emptyOrders" title={t('staffOrders.empty.title')} message={t('staffOrders.empty.body')} />
  );
}

export function StaffOrdersScreen({ route }: ScreenProps<'StaffOrders'>) {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const filter = parseBoardFilter(route.params?.filter);
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDebouncedValue(searchText.trim());
  const isSearching = appliedSearchText !== '';
  // A search covers every status, because staff rarely know the status of the order that a customer asks about.
  const ordersQuery = useBoardOrdersQuery(isSearching ? 'all' : filter, appliedSearchText);
  const refreshControl = useRefreshControl(refreshStaffOrders);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen>
      <Header title={t('staffOrders.title')} />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('staffOrders.search')}
        style={styles.search}
      />
      {!isSearching && <BoardFilters value={filter} onChange={(value) => navigation.setParams({ filter: value })} />}
      {ordersQuery.data && <OfflineBanner />}
      <PagedList
        query={ordersQuery}
        skeleton={<CardsSkeleton heights={[240, 156, 156]} />}
        emptyState={<EmptyBoard filter={filter} isSearching={isSearching} />}
        refreshControl={refreshControl}
        renderScrollComponent={BoardScrollView}
        // A new order appears at the top of the list, but does not push away the card that staff have scrolled to.
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onLoad={() => setIsScrolled(false)}
        getItemType={(order) => order.status}
        renderItem={renderOrder}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
});
