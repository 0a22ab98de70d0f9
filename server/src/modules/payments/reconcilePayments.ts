import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { PaymentState } from '../../adapters/payment/PaymentProvider.ts';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Sweep } from '../../jobs/defineJob.ts';
import { processRows } from '../../lib/processRows.ts';
import { changeOrderStatus } from '../orders/changeOrderStatus.ts';
import { updateOrder, type OrderContext } from '../orders/lockOrder.ts';
import { notifyStaffOfOrder } from '../orders/orderNotifications.ts';
import { orders, type Order } from '../orders/tables.ts';
import {
  getPaymentProvider,
  RECONCILE_DELAY_MINUTES,
  toPaymentReference,
  updateAttempt,
  withLockedAttempt,
} from './paymentAttempts.ts';
import { FRAUD_POLL_INTERVAL_MINUTES, recordCharge, recordFailure } from './recordPaymentResult.ts';
import { paymentAttempts, type PaymentAttempt } from './tables.ts';
import { verifyStaffResult } from './verifyStaffResult.ts';

/** iyzico allows 50 retrievals a minute, and callbacks need some of them. */
const BATCH_SIZE = 20;

async function applyFraudReview(context: OrderContext, order: Order, attempt: PaymentAttempt, payment: PaymentState) {
  const isApproved = payment.state === 'charged' && payment.fraudStatus === 'approved';
  const isRejected = payment.state === 'failed' || (payment.state === 'charged' && payment.fraudStatus === 'rejected');
  const isPending = order.isUnderFraudReview && !isApproved && !isRejected;
  const reconcileAt = isPending ? addMinutes(context.now, FRAUD_POLL_INTERVAL_MINUTES) : null;
  await updateAttempt(context.transaction, attempt.id, { reconcileAt });
  if (isPending || !order.isUnderFraudReview) return;

  if (isRejected) {
    await changeOrderStatus(context, order, { status: 'cancelled', reason: 'payment_rejected' });
    return;
  }
  await updateOrder(context, order, { isUnderFraudReview: false });
  await notifyStaffOfOrder(context, order, {
    tr: 'Ödeme onaylandı, kargolanabilir',
    en: 'Payment approved; ready to ship',
  });
}

async function applyPaymentState(context: OrderContext, order: Order, attempt: PaymentAttempt, payment: PaymentState) {
  if (attempt.isUnverified) return verifyStaffResult(context, order, attempt, payment);
  if (attempt.status === 'succeeded') return applyFraudReview(context, order, attempt, payment);
  if (payment.state === 'charged') return recordCharge(context, order, attempt, payment.fraudStatus);
  if (attempt.status === 'failed') return updateAttempt(context.transaction, attempt.id, { reconcileAt: null });
  const reason = payment.state === 'failed' ? 'card_declined' : 'bank_unreachable';
  return recordFailure(context, order, attempt, { reason });
}

/** The shopper may have been charged, and cannot order again until the result is known. */
async function reportUnknownCharge(context: OrderContext, order: Order, attempt: PaymentAttempt): Promise<void> {
  if (attempt.status !== 'authorizing' || attempt.isReportedToStaff) return;
  await updateAttempt(context.transaction, attempt.id, { isReportedToStaff: true });
  await notifyStaffOfOrder(context, order, {
    tr: 'Ödemenin sonucu alınamadı; iyzico panelinden kontrol et',
    en: 'A payment has no result yet; check the iyzico panel',
  });
}

async function reconcileAttempt(dependencies: ServerDependencies, attempt: PaymentAttempt): Promise<void> {
  const order = getFirstRow(await dependencies.database.select().from(orders).where(eq(orders.id, attempt.orderId)));
  const result = await getPaymentProvider(dependencies).retrieve(toPaymentReference(order, attempt));
  if (result.outcome !== 'succeeded') {
    dependencies.logger.warn({ attemptId: attempt.id, ...result }, 'payment retrieval failed');
    await withLockedAttempt(dependencies, attempt, reportUnknownCharge);
    return;
  }
  await withLockedAttempt(dependencies, attempt, (...locked) => applyPaymentState(...locked, result));
}

/** Reads from the provider each charge whose result is unknown or unverified, and each payment under fraud review. */
export const reconcilePayments: Sweep = async (dependencies) => {
  const { database, clock, paymentProvider } = dependencies;
  if (!paymentProvider) return;
  const now = clock.now();
  const isDue = lte(paymentAttempts.reconcileAt, now);
  const dueIds = database
    .select({ id: paymentAttempts.id })
    .from(paymentAttempts)
    .where(isDue)
    .orderBy(paymentAttempts.reconcileAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  // Postponing the rows claims them, so that concurrent sweeps do not read the same payment.
  const attempts = await database
    .update(paymentAttempts)
    .set({ reconcileAt: addMinutes(now, RECONCILE_DELAY_MINUTES) })
    .where(and(inArray(paymentAttempts.id, dueIds), isDue))
    .returning();
  await processRows(dependencies.logger, attempts, (attempt) => reconcileAttempt(dependencies, attempt), BATCH_SIZE);
};
