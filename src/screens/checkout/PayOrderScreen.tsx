import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { useOrderQuery, type Order } from '../../api/orders';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../constants/theme';
import { hasErrorCode } from '../../lib/ApiError';
import { formatKurus } from '../../lib/money';
import type { ScreenProps } from '../../lib/navigation';
import { BrowseCatalogButton } from '../shared/BrowseCatalogButton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { CardFields } from './CardFields';
import { OrderSummaryCard } from './OrderSummaryCard';
import { SubmissionNotice } from './SubmissionNotice';
import { useOrderConfirmation } from './useOrderConfirmation';
import { usePayment } from './usePayment';

/** Pays an order that is already placed, from Order Detail. */
export function PayOrderScreen({ route }: ScreenProps<'PayOrder'>) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  const order = orderQuery.data;
  useOrderConfirmation(order);

  return (
    <Screen>
      <Header title={order && t('checkout.payOrderTitle', { reference: order.reference })} />
      {order ? <PayOrderForm order={order} /> : <QueryFallback query={orderQuery} />}
    </Screen>
  );
}

function PayOrderForm({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { cardForm, mutation } = usePayment();
  const submitPayment = cardForm.handleSubmit(() => mutation.mutate(() => Promise.resolve(order)));

  if (order.status === 'cancelled') {
    return (
      <EmptyState
        illustration="emptyOrders"
        title={t('orders.headline.cancelled')}
        message={t('checkout.failureReason.order_not_payable')}
      >
        <BrowseCatalogButton />
      </EmptyState>
    );
  }

  return (
    <>
      <OfflineBanner message={t('checkout.offlineBody')} />
      <ScrollBody contentStyle={styles.content}>
        <CardFields form={cardForm} lastPayment={order.lastPayment} />
        <OrderSummaryCard lines={order.lines} totals={order} />
        <Footnote isCentered icon="shield-checkmark-outline" text={t('checkout.processor')} />
      </ScrollBody>
      <ActionBar>
        {hasErrorCode(mutation.error, 'cart_changed') ? (
          <Notice tone="error" title={t('checkout.paymentFailed')} message={t('checkout.failureReason.cart_changed')} />
        ) : (
          <SubmissionNotice submission={mutation} order={order} />
        )}
        <Button
          label={t('checkout.pay', { total: formatKurus(order.totalKurus) })}
          icon="lock-closed"
          isDisabled={isOffline || !order.allowedActions.includes('pay')}
          isLoading={mutation.isPending}
          onPress={() => void submitPayment()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.lg },
});
