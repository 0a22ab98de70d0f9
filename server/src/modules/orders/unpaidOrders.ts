import { and, count, eq, sql } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { CartLine } from '../cart/schemas.ts';
import { isOpenUnpaidOrder, isReplaceableOrder } from './orderConditions.ts';
import { orderLines, orders } from './tables.ts';

const isOfUser = eq(orders.userId, sql.placeholder('userId'));

const selectReplaceableLines = definePreparedStatement((database) =>
  database
    .select({ variantId: orderLines.variantId, qty: orderLines.qty })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(isOfUser, isReplaceableOrder, sql`${orders.isStockReserved}`))
    .prepare('select_replaceable_lines'),
);

const selectUnpaidOrders = definePreparedStatement((database) =>
  database
    .select({
      retainedOrderCount: count(sql`case when not ${isReplaceableOrder} then 1 end`),
      replaceableOrderId: sql<string | null>`min(${orders.id}::text) filter (where ${isReplaceableOrder})`,
    })
    .from(orders)
    .where(and(isOfUser, isOpenUnpaidOrder))
    .prepare('select_unpaid_orders'),
);

/** The quantities that the user's unpaid card order has reserved. */
export function listReplaceableLines(executor: QueryExecutor, userId: string): Promise<CartLine[]> {
  return selectReplaceableLines(executor).execute({ userId });
}

/** Returns the user's unpaid card order, if any, and the number of their other open unpaid orders. */
export async function loadUnpaidOrders(executor: QueryExecutor, userId: string) {
  return getFirstRow(await selectUnpaidOrders(executor).execute({ userId }));
}
