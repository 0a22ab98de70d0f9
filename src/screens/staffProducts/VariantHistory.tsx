import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/client';
import { refreshStaffProducts, usePriceHistoryQuery, useStockHistoryQuery } from '../../api/staffProducts';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { CardsSkeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import { formatDateTime } from '../../i18n/dates';
import { formatInteger, formatKurus } from '../../lib/money';
import { PagedList } from '../shared/PagedList';

const REASON_ICONS = {
  initial: 'flag-outline',
  order: 'bag-check-outline',
  release: 'lock-open-outline',
  return: 'return-down-back-outline',
  restock: 'cube-outline',
  correction: 'calculator-outline',
  damage: 'bandage-outline',
  store_sale: 'storefront-outline',
} as const;

const HISTORY_SKELETON = <CardsSkeleton heights={[56, 56, 56, 56]} />;

export function StockHistory({ variantId }: { variantId: string }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useStockHistoryQuery(variantId)}
      refreshControl={useRefreshControl(refreshStaffProducts)}
      renderItem={({ item }) => <StockChangeRow change={item} />}
      ItemSeparatorComponent={Divider}
      skeleton={HISTORY_SKELETON}
      ListEmptyComponent={
        <Notice
          tone="info"
          title={t('staffProducts.stock.noHistoryTitle')}
          message={t('staffProducts.stock.noHistoryBody')}
        />
      }
    />
  );
}

function StockChangeRow({ change }: { change: Omit<Schemas['StockChange'], 'id'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { delta, reason, orderId } = change;
  const details = [formatDateTime(change.createdAt), change.staffName, change.note].filter(Boolean);

  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      accent={delta > 0 ? 'accentLime' : 'textSecondary'}
      title={t(`staffProducts.stock.reasons.${reason}`)}
      subtitle={details.join(' · ')}
      onPress={orderId ? () => navigation.navigate('StaffOrderDetail', { orderId }) : undefined}
      trailing={
        <View>
          <AppText variant="price" color={delta > 0 ? 'accentLime' : 'textPrimary'} align="right">
            {`${delta > 0 ? '+' : '−'}${formatInteger(Math.abs(delta))}`}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right">
            {t('staffProducts.stockCount', { stock: formatInteger(change.resultingStock) })}
          </AppText>
        </View>
      }
    />
  );
}

export function PriceHistory({ variantId }: { variantId: string }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePriceHistoryQuery(variantId)}
      renderItem={({ item: { priceKurus, startsAt, endsAt } }) => (
        <ListRow
          icon="pricetag-outline"
          title={formatKurus(priceKurus)}
          subtitle={
            endsAt
              ? `${formatDateTime(startsAt)} – ${formatDateTime(endsAt)}`
              : t('staffProducts.stock.priceFrom', { start: formatDateTime(startsAt) })
          }
        />
      )}
      ItemSeparatorComponent={Divider}
      skeleton={HISTORY_SKELETON}
    />
  );
}
