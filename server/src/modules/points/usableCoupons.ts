import { and, eq, getTableColumns, gt, isNull, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import { isReplaceableOrder } from '../orders/orderConditions.ts';
import { orders } from '../orders/tables.ts';
import { coupons, type Coupon } from './tables.ts';

const selectUsableCoupons = definePreparedStatement((database) =>
  database
    .select(getTableColumns(coupons))
    .from(coupons)
    .leftJoin(orders, eq(orders.id, coupons.usedOrderId))
    .where(
      and(
        eq(coupons.userId, sql.placeholder('userId')),
        or(and(isNull(coupons.usedOrderId), gt(coupons.expiresAt, sql.placeholder('now'))), isReplaceableOrder),
      ),
    )
    .orderBy(coupons.expiresAt, coupons.id)
    .prepare('select_usable_coupons'),
);

/** Includes the coupon of an unpaid card order, because the next order cancels that one. */
export function listUsableCoupons(executor: QueryExecutor, userId: string, now: Date): Promise<Coupon[]> {
  return selectUsableCoupons(executor).execute({ userId, now });
}
