import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import type { FraudStatus, PaymentState } from '../../adapters/payment/PaymentProvider.ts';
import { changeOrderStatus } from '../orders/changeOrderStatus.ts';
import { updateOrder, type OrderContext } from '../orders/lockOrder.ts';
import { notifyStaffOfOrder } from '../orders/orderNotifications.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import type { Order } from '../orders/tables.ts';
import { updateAttempt } from './paymentAttempts.ts';
import { LATE_CHARGE_CHECK_MINUTES, recordCharge } from './recordPaymentResult.ts';
import { listRefunds } from './recordRefundResult.ts';
import { refunds, type PaymentAttempt, type Refund } from './tables.ts';

const isDuplicateRefund = (refund: Refund) => refund.reason === 'duplicate_payment';

async function listAttemptRefunds({ transaction }: OrderContext, attempt: PaymentAttempt): Promise<Refund[]> {
  return (await listRefunds(transaction, attempt.orderId)).filter((refund) => refund.paymentAttemptId === attempt.id);
}

/** Marks the attempt as failed. Like any charge request, it is read once more in case it takes effect late. */
function scheduleLateChargeCheck({ transaction, now }: OrderContext, attempt: PaymentAttempt) {
  const reconcileAt = addMinutes(now, LATE_CHARGE_CHECK_MINUTES);
  return updateAttempt(transaction, attempt.id, { status: 'failed', failureReason: 'bank_unreachable', reconcileAt });
}

async function applyMissedCharge(
  context: OrderContext,
  order: Order,
  attempt: PaymentAttempt,
  fraudStatus: FraudStatus,
) {
  await recordOrderEvent(context, order, 'charge_found');
  await notifyStaffOfOrder(context, order, {
    tr: 'iyzico karttan çekildiğini bildirdi; sipariş düzeltildi',
    en: 'iyzico reports a charge after all; the order is corrected',
  });
  await recordCharge(context, order, attempt, fraudStatus);
}

/** Withdraws the payment and its refunds, and cancels the order unless it has shipped. */
async function revokeCharge(context: OrderContext, order: Order, attempt: PaymentAttempt): Promise<void> {
  const attemptRefunds = await listAttemptRefunds(context, attempt);
  // A completed refund proves that there was a charge.
  if (attemptRefunds.some(({ status }) => status === 'succeeded')) return;

  await recordOrderEvent(context, order, 'charge_not_found');
  await notifyStaffOfOrder(context, order, {
    tr: 'iyzico karttan çekilmediğini bildirdi; siparişe bak',
    en: 'iyzico reports no charge; check the order',
  });

  await context.transaction.delete(refunds).where(eq(refunds.paymentAttemptId, attempt.id));
  await scheduleLateChargeCheck(context, attempt);
  if (attemptRefunds.some(isDuplicateRefund)) return;
  const unpaidOrder = await updateOrder(context, order, { paymentStatus: 'failed', paidAt: null });
  if (order.status !== 'preparing') return;
  await changeOrderStatus(context, unpaidOrder, { status: 'cancelled', reason: 'payment_rejected' });
}

/** Blocks shipping, and leaves the verdict to the sweep's next run, which polls fraud reviews. */
async function startFraudReview(context: OrderContext, order: Order, attempt: PaymentAttempt): Promise<void> {
  if (order.status === 'cancelled' || (await listAttemptRefunds(context, attempt)).some(isDuplicateRefund)) return;
  await notifyStaffOfOrder(context, order, {
    tr: 'iyzico ödemeyi onaylamadı; iyzico panelinden kontrol et',
    en: 'iyzico has not approved a payment; check the iyzico panel',
  });
  if (order.status !== 'preparing') return;
  await updateOrder(context, order, { isUnderFraudReview: true });
  await updateAttempt(context.transaction, attempt.id, { reconcileAt: context.now });
}

/** Compares the provider's first answer with the result that staff recorded. Where they differ, the provider wins. */
export async function verifyStaffResult(
  context: OrderContext,
  order: Order,
  attempt: PaymentAttempt,
  payment: PaymentState,
): Promise<void> {
  await updateAttempt(context.transaction, attempt.id, { isUnverified: false, reconcileAt: null });
  const isRecordedAsCharged = attempt.status === 'succeeded';

  if (payment.state !== 'charged') {
    return isRecordedAsCharged ? revokeCharge(context, order, attempt) : scheduleLateChargeCheck(context, attempt);
  }
  if (!isRecordedAsCharged) return applyMissedCharge(context, order, attempt, payment.fraudStatus);
  if (payment.fraudStatus !== 'approved') return startFraudReview(context, order, attempt);
}
