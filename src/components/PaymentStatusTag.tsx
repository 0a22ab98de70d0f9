import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/client';
import { Tag } from './Tag';

type PaymentFields = Pick<Schemas['Order'], 'status' | 'paymentMethod' | 'paymentStatus'>;

const PAYMENT_STATE_STYLES = {
  paid_card: { icon: 'checkmark-circle', accent: 'accentLime' },
  paid_cod: { icon: 'checkmark-circle', accent: 'accentLime' },
  paid_transfer: { icon: 'checkmark-circle', accent: 'accentLime' },
  unpaid_card: { icon: 'time', accent: 'accentMustard' },
  unpaid_cod: { icon: 'cash', accent: 'accentMustard' },
  unpaid_transfer: { icon: 'time', accent: 'accentMustard' },
  failed: { icon: 'alert-circle', accent: 'accentCoral' },
  refunded: { icon: 'arrow-undo', accent: 'textSecondary' },
  not_charged: { icon: 'remove-circle', accent: 'textSecondary' },
} as const;

/** A key of the `orders.paymentState` texts. */
export function getPaymentState({ status, paymentMethod, paymentStatus }: PaymentFields) {
  if (paymentStatus === 'refunded') return 'refunded';
  if (paymentStatus === 'paid') return `paid_${paymentMethod}` as const;
  if (status === 'cancelled' || status === 'returned') return 'not_charged';
  return paymentStatus === 'failed' ? 'failed' : (`unpaid_${paymentMethod}` as const);
}

export function PaymentStatusTag({ order }: { order: PaymentFields }) {
  const { t } = useTranslation();
  const paymentState = getPaymentState(order);
  return <Tag label={t(`orders.paymentState.${paymentState}`)} {...PAYMENT_STATE_STYLES[paymentState]} />;
}
