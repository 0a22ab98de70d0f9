import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { withLockedOrder, type OrderContext } from '../orders/lockOrder.ts';
import { createStaleOrderError } from '../orders/orderErrors.ts';
import { notifyOwner } from '../orders/orderNotifications.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import type { Order } from '../orders/tables.ts';
import { isUnknownCharge, RECONCILE_DELAY_MINUTES, updateAttempt } from './paymentAttempts.ts';
import { recordCharge, recordFailure } from './recordPaymentResult.ts';
import { paymentAttempts, type PaymentAttempt } from './tables.ts';

async function recordNoCharge(context: OrderContext, order: Order, attempt: PaymentAttempt): Promise<void> {
  await recordFailure(context, order, attempt, { reason: 'bank_unreachable' });
  if (order.status !== 'pending_payment') return;
  await notifyOwner(context, order, {
    title: { tr: 'Ödemen alınamadı', en: "Your payment didn't go through" },
    body: {
      tr: `${order.reference} için kartından çekim görünmüyor. Tekrar deneyebilirsin.`,
      en: `We found no charge to your card for ${order.reference}. You can try again.`,
    },
  });
}

/** Applies the result that staff read in the provider's panel. The sweep keeps asking the provider, to verify it. */
export async function resolveUnknownCharge(
  dependencies: ServerDependencies,
  staffId: string,
  { id: orderId, attemptId }: { id: string; attemptId: string },
  isCharged: boolean,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'staff', userId: staffId }, async (context, order) => {
    const [attempt] = await context.transaction
      .select()
      .from(paymentAttempts)
      .where(and(eq(paymentAttempts.id, attemptId), eq(paymentAttempts.orderId, orderId)));
    if (!attempt) throw createNotFoundError('payment attempt', attemptId);
    if (!isUnknownCharge(attempt)) throw createStaleOrderError(order, `resolving a ${attempt.status} payment attempt`);

    await recordOrderEvent(context, order, isCharged ? 'charge_recorded' : 'no_charge_recorded');
    if (isCharged) await recordCharge(context, order, attempt, 'approved');
    else await recordNoCharge(context, order, attempt);
    const reconcileAt = addMinutes(context.now, RECONCILE_DELAY_MINUTES);
    await updateAttempt(context.transaction, attemptId, { isUnverified: true, reconcileAt });
  });
}
