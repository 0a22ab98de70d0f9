import { and, desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { orders } from '../orders/tables.ts';
import type { User } from '../users/tables.ts';
import { calculateOrderPoints, COUPON_VALIDITY_DAYS, KURUS_PER_POINT, REWARDS } from './pointsRules.ts';
import type { PointsEntry, PointsSummary } from './schemas.ts';
import { COUPON_KINDS, pointsEntries } from './tables.ts';
import { listUsableCoupons } from './usableCoupons.ts';

export async function loadPointsSummary({ database, clock }: ServerDependencies, user: User): Promise<PointsSummary> {
  const [coupons, undeliveredOrders] = await Promise.all([
    listUsableCoupons(database, user.id, clock.now()),
    database
      .select({ subtotalKurus: orders.subtotalKurus, discountKurus: orders.discountKurus })
      .from(orders)
      .where(and(eq(orders.userId, user.id), inArray(orders.status, ['preparing', 'shipped']))),
  ]);
  const rewards = COUPON_KINDS.map((kind) => ({
    kind,
    ...REWARDS[kind],
    missingPoints: Math.max(0, REWARDS[kind].costPoints - user.pointsBalance),
    validityDays: COUPON_VALIDITY_DAYS,
  }));
  return {
    balance: user.pointsBalance,
    pendingPoints: undeliveredOrders.reduce((sum, order) => sum + calculateOrderPoints(order), 0),
    kurusPerPoint: KURUS_PER_POINT,
    rewards: rewards.toSorted((first, second) => first.costPoints - second.costPoints),
    coupons,
  };
}

export async function listPointsEntries(
  { database }: ServerDependencies,
  userId: string,
  cursor?: string,
): Promise<Page<PointsEntry>> {
  const rows = await database
    .select({ ...getTableColumns(pointsEntries), orderReference: orders.reference })
    .from(pointsEntries)
    .leftJoin(orders, eq(orders.id, pointsEntries.orderId))
    .where(and(eq(pointsEntries.userId, userId), isBeforeCursor(pointsEntries.createdAt, pointsEntries.id, cursor)))
    .orderBy(desc(pointsEntries.createdAt), desc(pointsEntries.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (entry) => [entry.createdAt, entry.id]);
}
