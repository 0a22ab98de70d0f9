import { useTranslation } from 'react-i18next';
import { useOrdersQuery, type OrderSummary } from '../../api/orders';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { BrowseCatalogButton } from '../shared/BrowseCatalogButton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { OrderCard } from './OrderCard';

const SKELETON_HEIGHTS = [124, 124, 124, 124];

const renderOrder = ({ item }: { item: OrderSummary }) => <OrderCard order={item} />;

export function OrdersScreen() {
  const { t } = useTranslation();
  const ordersQuery = useOrdersQuery();

  return (
    <Screen>
      <Header title={t('orders.title')} />
      {ordersQuery.data && <OfflineBanner />}
      <PagedList
        query={ordersQuery}
        renderItem={renderOrder}
        skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
        emptyState={
          <EmptyState illustration="emptyOrders" title={t('orders.emptyTitle')} message={t('orders.emptyBody')}>
            <BrowseCatalogButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
