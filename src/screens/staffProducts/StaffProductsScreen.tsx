import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRODUCT_FILTERS, useStaffProductsQuery } from '../../api/staffProducts';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { CardsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useStackNavigation, type ScreenProps } from '../../lib/navigation';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { StaffProductCard } from './StaffProductCard';

const FILTER_STYLES = {
  published: { icon: 'storefront', accent: 'accentLime' },
  low_stock: { icon: 'alert-circle', accent: 'accentMustard' },
  on_sale: { icon: 'pricetag', accent: 'accentCoral' },
  draft: { icon: 'create', accent: 'accentViolet' },
  archived: { icon: 'archive', accent: 'textSecondary' },
} as const;

export function StaffProductsScreen({ route }: ScreenProps<'StaffProducts'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const status = PRODUCT_FILTERS.find((filter) => filter === route.params?.filter);
  const productsQuery = useStaffProductsQuery({ query, status });

  return (
    <Screen>
      <Header title={t('staffProducts.title')}>
        <IconButton icon="add" label={t('staffProducts.add')} onPress={() => navigation.navigate('StaffNewProduct')} />
      </Header>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('staffProducts.search')}
        style={styles.search}
      />
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={!status}
          onPress={() => navigation.setParams({ filter: undefined })}
        />
        {PRODUCT_FILTERS.map((filter) => (
          <Chip
            key={filter}
            {...FILTER_STYLES[filter]}
            label={t(`staffProducts.statuses.${filter}`)}
            isSelected={filter === status}
            onPress={() => navigation.setParams({ filter })}
          />
        ))}
      </ChipRow>
      {productsQuery.data && <OfflineBanner />}
      <PagedList
        query={productsQuery}
        renderItem={({ item }) => <StaffProductCard product={item} />}
        skeleton={<CardsSkeleton heights={[140, 140, 140, 140]} />}
        emptyState={<NoProducts isFiltered={Boolean(query ?? status)} />}
      />
    </Screen>
  );
}

function NoProducts({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isFiltered) {
    return (
      <EmptyState
        illustration="emptySearch"
        title={t('catalog.noProducts')}
        message={t('staffProducts.noMatchesBody')}
      />
    );
  }
  return (
    <EmptyState illustration="emptyOrders" title={t('staffProducts.emptyTitle')} message={t('staffProducts.emptyBody')}>
      <Button label={t('staffProducts.addFirst')} icon="add" onPress={() => navigation.navigate('StaffNewProduct')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { marginVertical: spacing.xs, marginHorizontal: spacing.screen },
});
