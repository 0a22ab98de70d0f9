import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { findChangedLines, priceCartLines, type ChangedLine } from '../cart/cartLines.ts';
import { changeStock } from '../catalog/changeStock.ts';
import { lockVariants } from '../catalog/loadVariants.ts';
import { updateOrder, type OrderContext } from './lockOrder.ts';
import { orderLines, type Order, type OrderLine } from './tables.ts';

export function listOrderLines(executor: QueryExecutor, orderId: string): Promise<OrderLine[]> {
  return executor.select().from(orderLines).where(eq(orderLines.orderId, orderId)).orderBy(orderLines.position);
}

/** Does nothing when the stock is already released. */
export async function releaseOrderStock(context: OrderContext, order: Order): Promise<void> {
  if (!order.isStockReserved) return;
  const lines = await listOrderLines(context.transaction, order.id);
  const changes = lines.map(({ variantId, qty }) => ({ variantId, delta: qty }));
  await changeStock(context.transaction, changes, { reason: 'release', orderId: order.id }, context.now);
  await updateOrder(context, order, { isStockReserved: false });
}

/** For an order whose stock is released, the lines whose price or stock has changed since. Locks the variants. */
export async function findUnreservableLines({ transaction, now }: OrderContext, order: Order): Promise<ChangedLine[]> {
  if (order.isStockReserved) return [];
  const lines = await listOrderLines(transaction, order.id);
  const variantIds = lines.map((line) => line.variantId);
  return findChangedLines(priceCartLines(lines, await lockVariants(transaction, variantIds, now)), lines);
}

/** Returns the order with its stock reserved, or null when a price or the stock has changed since the release. */
export async function reserveOrderStock(context: OrderContext, order: Order): Promise<Order | null> {
  if (order.isStockReserved) return order;
  if ((await findUnreservableLines(context, order)).length > 0) return null;
  const lines = await listOrderLines(context.transaction, order.id);
  const changes = lines.map(({ variantId, qty }) => ({ variantId, delta: -qty }));
  await changeStock(context.transaction, changes, { reason: 'order', orderId: order.id }, context.now);
  return updateOrder(context, order, { isStockReserved: true });
}
