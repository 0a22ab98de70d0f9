import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshStaffOrders, useStaffOrderQuery, type StaffOrder } from '../../api/staffOrders';
import { ActionBar } from '../../components/ActionBar';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { OrderTimeline } from '../../components/OrderTimeline';
import { OrderTotals } from '../../components/OrderTotals';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../lib/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { AdvanceOrderButton, findAdvanceAction } from './AdvanceOrderButton';
import { CloseOrderAction, findCloseAction } from './CloseOrderAction';
import { LateTransferAction } from './LateTransferAction';
import { OrderStateSummary } from './OrderStateSummary';
import { PackingList } from './PackingList';
import { RecipientSection } from './RecipientSection';
import { ShipmentSection } from './ShipmentSection';
import { StaffRefundCard } from './StaffRefundCard';
import { StaffReturnCard } from './StaffReturnCard';
import { UnknownChargeCard } from './UnknownChargeCard';

function OrderContent({ order }: { order: StaffOrder }) {
  const { t } = useTranslation();
  const advanceAction = findAdvanceAction(order);
  const closeAction = findCloseAction(order);
  const isClosed = order.status === 'cancelled' || order.status === 'returned';
  const describeEvent = ({ actorName, actorRole, note }: StaffOrder['timeline'][number]) =>
    [actorName || t(`staffOrders.actor.${actorRole}`), note].filter(Boolean).join(' · ');

  return (
    <>
      <OfflineBanner />
      {/* The key scrolls to the top when the order is closed, because its refund appears there. */}
      <ScrollBody key={String(isClosed)} onRefresh={refreshStaffOrders} contentStyle={styles.content}>
        <OrderStateSummary order={order} />
        {order.unknownCharge && <UnknownChargeCard order={order} charge={order.unknownCharge} />}
        {order.canRecordLateTransfer && <LateTransferAction order={order} />}
        {order.returns.map((request) => (
          <StaffReturnCard key={request.id} order={order} request={request} />
        ))}
        {order.refunds.map((refund) => (
          <StaffRefundCard key={refund.id} orderId={order.id} refund={refund} />
        ))}
        <PackingList order={order} />
        <RecipientSection address={order.addressSnapshot} />
        <ShipmentSection order={order} />
        <View>
          <SectionHeader title={t('staffOrders.payment')} />
          <Card>
            <OrderTotals totals={order} />
          </Card>
        </View>
        <View>
          <SectionHeader title={t('staffOrders.timeline')} />
          <Card>
            <OrderTimeline order={order} getEventDetail={describeEvent} />
          </Card>
        </View>
        {/* The key closes the sheet when another person changes the order while it is open. */}
        {closeAction && <CloseOrderAction key={order.status} order={order} action={closeAction} />}
      </ScrollBody>
      {advanceAction && (
        <ActionBar>
          <AdvanceOrderButton order={order} action={advanceAction} />
        </ActionBar>
      )}
    </>
  );
}

export function StaffOrderDetailScreen({ route }: ScreenProps<'StaffOrderDetail'>) {
  const { t } = useTranslation();
  const orderQuery = useStaffOrderQuery(route.params.orderId);
  const order = orderQuery.data;
  return (
    <Screen>
      <Header title={order && t('orders.detailTitle', { reference: order.reference })} />
      {order ? (
        <OrderContent order={order} />
      ) : (
        <QueryFallback query={orderQuery} skeleton={<CardsSkeleton heights={[180, 180, 160]} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
