import { useTranslation } from 'react-i18next';
import { isPaymentAuthorizing, type Order } from '../../api/orders';
import { Notice } from '../../components/Notice';

/** Says that the last card payment of an unpaid order is being confirmed, or why it failed. */
export function PaymentNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (isPaymentAuthorizing(order)) {
    return (
      <Notice
        tone="info"
        icon="hourglass-outline"
        title={t('checkout.bank.confirmingTitle')}
        message={t('checkout.bank.confirmingBody')}
      />
    );
  }

  const reason = order.lastPayment?.failureReason;
  if (order.status !== 'pending_payment' || !reason) return null;
  return <Notice tone="error" title={t('checkout.paymentFailed')} message={t(`checkout.failureReason.${reason}`)} />;
}
