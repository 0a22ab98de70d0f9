import type { OrderContext } from '../orders/lockOrder.ts';
import type { Order } from '../orders/tables.ts';
import { lockUserRow } from '../users/lockUser.ts';
import { addPointsEntry } from './pointsLedger.ts';
import { calculateOrderPoints } from './pointsRules.ts';

export async function awardOrderPoints({ transaction, now }: OrderContext, order: Order): Promise<void> {
  if (!order.userId) return;
  const delta = calculateOrderPoints(order);
  await addPointsEntry(transaction, {
    userId: order.userId,
    delta,
    reason: 'order',
    orderId: order.id,
    createdAt: now,
  });
}

/** Deducts `pointCount`, or the whole balance when that is smaller. */
export async function reverseOrderPoints(context: OrderContext, order: Order, pointCount: number): Promise<void> {
  const { transaction, now, logger } = context;
  if (!order.userId || !order.pointsAwarded) return;
  const pointsBalance = (await lockUserRow(transaction, order.userId))?.pointsBalance ?? 0;
  const shortfallPoints = Math.max(0, pointCount - pointsBalance);
  if (shortfallPoints > 0)
    logger.warn({ orderId: order.id, shortfallPoints }, 'points reversal clamped to the balance');
  await addPointsEntry(transaction, {
    userId: order.userId,
    delta: shortfallPoints - pointCount,
    reason: 'reversal',
    orderId: order.id,
    createdAt: now,
  });
}
