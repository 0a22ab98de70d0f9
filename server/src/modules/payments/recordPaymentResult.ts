import { addMinutes } from 'date-fns/addMinutes';
import type { FraudStatus } from '../../adapters/payment/PaymentProvider.ts';
import { enqueueJob } from '../../jobs/defineJob.ts';
import { changeOrderStatus } from '../orders/changeOrderStatus.ts';
import { updateOrder, type OrderContext } from '../orders/lockOrder.ts';
import { notifyStaffOfOrder } from '../orders/orderNotifications.ts';
import { reserveOrderStock } from '../orders/orderStock.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import { sendOrderConfirmationJob } from '../orders/sendOrderConfirmation.ts';
import type { Order } from '../orders/tables.ts';
import { listReturns } from '../returns/listReturns.ts';
import { createRefund } from './createRefund.ts';
import { updateAttempt } from './paymentAttempts.ts';
import type { PaymentAttempt, PaymentFailureReason } from './tables.ts';

export const FRAUD_POLL_INTERVAL_MINUTES = 5;
export const LATE_CHARGE_CHECK_MINUTES = 60;

/** After these, the card was not refused, so the order's paymentStatus stays as it was. */
const NON_PAYMENT_FAILURES: PaymentFailureReason[] = ['bank_unreachable', 'order_not_payable'];

/** Does nothing when the attempt already has a result. */
export async function recordFailure(
  context: OrderContext,
  order: Order,
  attempt: PaymentAttempt,
  { reason, errorCode }: { reason: PaymentFailureReason; errorCode?: string },
): Promise<void> {
  if (attempt.status === 'succeeded' || attempt.status === 'failed') return;
  // A charge request can take effect after a timeout or despite an error reply, so its payment is read once more.
  const reconcileAt = attempt.status === 'authorizing' ? addMinutes(context.now, LATE_CHARGE_CHECK_MINUTES) : null;
  await updateAttempt(context.transaction, attempt.id, { status: 'failed', failureReason: reason, reconcileAt });
  context.logger.info({ attemptId: attempt.id, reason, errorCode }, 'payment attempt failed');
  if (order.status === 'pending_payment' && !NON_PAYMENT_FAILURES.includes(reason)) {
    await updateOrder(context, order, { paymentStatus: 'failed' });
  }
  if (reason === 'merchant_error') {
    context.logger.error({ orderId: order.id, errorCode }, 'payment provider refused the merchant account or request');
    await notifyStaffOfOrder(context, order, {
      tr: `iyzico ödemeyi mağaza hatasıyla reddetti (kod ${errorCode})`,
      en: `iyzico refused a payment with a merchant error (code ${errorCode})`,
    });
  }
}

/** For an order that shipped unpaid: notifies staff, and refunds the lines returned before the charge took effect. */
async function recordChargeAfterShipping(context: OrderContext, order: Order): Promise<void> {
  await recordOrderEvent(context, order, 'charge_found');
  await notifyStaffOfOrder(context, order, {
    tr: 'Ödenmeden kargolanan sipariş için karttan çekildi; iyzico panelinden kontrol et',
    en: 'An order that shipped unpaid is now charged; check the iyzico panel',
  });
  const orderReturns = await listReturns(context.transaction, order.id);
  const acceptedKurus = orderReturns.reduce((sum, { refundKurus }) => sum + (refundKurus ?? 0), 0);
  const amountKurus = order.status === 'returned' ? order.totalKurus : acceptedKurus;
  await createRefund(context, order, { reason: 'return', amountKurus });
}

/** Moves a charged order to `preparing`, or refunds the charge when the order cannot be filled with it. */
export async function recordCharge(
  context: OrderContext,
  order: Order,
  attempt: PaymentAttempt,
  fraudStatus: FraudStatus,
): Promise<void> {
  const { transaction, now } = context;
  if (attempt.status === 'succeeded') return;
  await updateAttempt(transaction, attempt.id, { status: 'succeeded', failureReason: null, reconcileAt: null });
  const amountKurus = order.totalKurus;
  if (order.paidAt) {
    await createRefund(context, order, { reason: 'duplicate_payment', amountKurus, paymentAttemptId: attempt.id });
    return;
  }

  const paidOrder = await updateOrder(context, order, { paymentStatus: 'paid', paidAt: now });
  if (paidOrder.status === 'cancelled') {
    await createRefund(context, paidOrder, { reason: 'cancellation', amountKurus });
    return;
  }
  if (paidOrder.status !== 'pending_payment') {
    await recordChargeAfterShipping(context, paidOrder);
    return;
  }
  if (fraudStatus === 'rejected') {
    await changeOrderStatus(context, paidOrder, { status: 'cancelled', reason: 'payment_rejected' });
    return;
  }
  const reservedOrder = await reserveOrderStock(context, paidOrder);
  if (!reservedOrder) {
    await changeOrderStatus(context, paidOrder, { status: 'cancelled', reason: 'unavailable' });
    return;
  }

  await changeOrderStatus(context, reservedOrder, { status: 'preparing' });
  await enqueueJob(transaction, sendOrderConfirmationJob, { orderId: order.id });
  if (fraudStatus === 'under_review') {
    await updateOrder(context, order, { isUnderFraudReview: true });
    await updateAttempt(transaction, attempt.id, { reconcileAt: addMinutes(now, FRAUD_POLL_INTERVAL_MINUTES) });
  }
}
