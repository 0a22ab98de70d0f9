import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { formatKurus } from '../../lib/money.ts';
import { updateOrder, withLockedOrder, type Actor, type OrderContext } from '../orders/lockOrder.ts';
import { notifyOwner, notifyStaffOfOrder } from '../orders/orderNotifications.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import type { Order } from '../orders/tables.ts';
import { isOrderPaymentRefund } from './refundRules.ts';
import { refunds, type Refund } from './tables.ts';

export async function updateRefund(executor: QueryExecutor, refundId: string, columns: Partial<Refund>) {
  await executor.update(refunds).set(columns).where(eq(refunds.id, refundId));
}

export function listRefunds(executor: QueryExecutor, orderId: string): Promise<Refund[]> {
  return executor.select().from(refunds).where(eq(refunds.orderId, orderId)).orderBy(refunds.createdAt);
}

/** Runs `change` on the refund's current row, under the lock of its order. */
export function withLockedRefund<Result>(
  dependencies: ServerDependencies,
  { id, orderId }: Pick<Refund, 'id' | 'orderId'>,
  actor: Actor,
  change: (context: OrderContext, order: Order, refund: Refund) => Promise<Result>,
): Promise<Result> {
  return withLockedOrder(dependencies, orderId, actor, async (context, order) => {
    const [refund] = await context.transaction
      .select()
      .from(refunds)
      .where(and(eq(refunds.id, id), eq(refunds.orderId, orderId)));
    if (!refund) throw createNotFoundError('refund', id);
    return change(context, order, refund);
  });
}

export async function recordRefundSuccess(context: OrderContext, order: Order, refund: Refund): Promise<void> {
  if (refund.status === 'succeeded') return;
  await updateRefund(context.transaction, refund.id, {
    status: 'succeeded',
    // A deleted account's IBAN was kept only to pay this refund.
    iban: order.userId ? refund.iban : null,
    failureCode: null,
    processAt: null,
    completedAt: context.now,
  });
  if (isOrderPaymentRefund(refund)) {
    const refundedKurus = order.refundedKurus + refund.amountKurus;
    const paymentStatus = refundedKurus === order.totalKurus ? 'refunded' : 'paid';
    await updateOrder(context, order, { refundedKurus, paymentStatus });
  }
  await recordOrderEvent(context, order, 'refund_completed');
  const amount = formatKurus(refund.amountKurus);
  await notifyOwner(context, order, {
    title: { tr: 'Paran iade edildi', en: 'Your refund is sent' },
    body: {
      tr: `${order.reference} için ${amount} iade edildi. Hesabına geçmesi birkaç gün sürebilir.`,
      en: `We refunded ${amount} for ${order.reference}. It can take a few days to reach you.`,
    },
  });
}

export async function recordRefundFailure(context: OrderContext, order: Order, refund: Refund, failureCode: string) {
  if (refund.status !== 'submitted') return;
  await updateRefund(context.transaction, refund.id, { status: 'failed', failureCode, processAt: null });
  await notifyStaffOfOrder(context, order, { tr: 'Karta iade yapılamadı', en: 'A card refund failed' });
}
