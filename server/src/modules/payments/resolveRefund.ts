import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueJob } from '../../jobs/defineJob.ts';
import { withLockedOrder } from '../orders/lockOrder.ts';
import { createStaleOrderError } from '../orders/orderErrors.ts';
import { notifyStaffOfOrder } from '../orders/orderNotifications.ts';
import { processCardRefundJob } from './processCardRefunds.ts';
import { listRefunds, recordRefundSuccess, updateRefund, withLockedRefund } from './recordRefundResult.ts';
import { isAwaitingIban } from './refundRules.ts';
import type { Refund } from './tables.ts';

type RefundKey = Pick<Refund, 'id' | 'orderId'>;

/** A stored IBAN cannot be replaced, because staff may already be sending the money to it. */
export async function provideRefundIban(
  dependencies: ServerDependencies,
  userId: string,
  orderId: string,
  iban: string,
) {
  await withLockedOrder(dependencies, orderId, { role: 'shopper', userId }, async (context, order) => {
    const orderRefunds = await listRefunds(context.transaction, orderId);
    const awaitingRefunds = orderRefunds.filter(isAwaitingIban);
    if (awaitingRefunds.length === 0) throw createStaleOrderError(order, 'provide_iban');
    for (const refund of awaitingRefunds) await updateRefund(context.transaction, refund.id, { iban });
    await notifyStaffOfOrder(context, order, { tr: 'İade için IBAN geldi', en: 'An IBAN arrived for a refund' });
  });
}

/** Records a refund that staff made themselves: a bank transfer, or a failed card refund in the provider's panel. */
export async function completeRefund(dependencies: ServerDependencies, staffId: string, key: RefundKey, iban?: string) {
  await withLockedRefund(dependencies, key, { role: 'staff', userId: staffId }, async (context, order, refund) => {
    const expectedStatus = refund.method === 'card' ? 'failed' : 'pending';
    if (refund.status !== expectedStatus) throw createStaleOrderError(order, `completing a ${refund.status} refund`);
    if (refund.method === 'card') return recordRefundSuccess(context, order, refund);

    const recipientIban = iban ?? refund.iban;
    if (!recipientIban)
      throw new ApiError(400, 'iban_required', `iban is required because refund ${refund.id} has none`);
    await recordRefundSuccess(context, order, { ...refund, iban: recipientIban });
  });
}

export async function retryRefund(dependencies: ServerDependencies, staffId: string, key: RefundKey) {
  await withLockedRefund(dependencies, key, { role: 'staff', userId: staffId }, async (context, order, refund) => {
    if (refund.status !== 'failed') throw createStaleOrderError(order, `retrying a ${refund.status} refund`);
    await updateRefund(context.transaction, refund.id, {
      status: 'pending',
      failureCode: null,
      processAt: context.now,
    });
    await enqueueJob(context.transaction, processCardRefundJob, { refundId: refund.id });
  });
}
