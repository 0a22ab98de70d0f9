import { desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Database, QueryExecutor, Transaction } from '../../db/database.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { selectCoverImage } from '../catalog/loadVariants.ts';
import { products } from '../catalog/tables.ts';
import type { Image } from '../media/schemas.ts';
import { listRefunds } from '../payments/recordRefundResult.ts';
import { paymentAttempts, type PaymentAttempt, type Refund } from '../payments/tables.ts';
import { listReturns, type ReturnWithLines } from '../returns/listReturns.ts';
import { loadShopSettings } from '../settings/loadShopSettings.ts';
import type { ShopSettings } from '../settings/schemas.ts';
import { users } from '../users/tables.ts';
import { orderEvents, orderLines, orders, type Order, type OrderEvent, type OrderLine } from './tables.ts';

export type OrderLineWithImage = OrderLine & { image: Image | null };

/** Every row that the shopper's and the staff's view of one order derive from. */
export interface OrderRecord {
  order: Order;
  lines: OrderLineWithImage[];
  events: (OrderEvent & { actorName: string | null })[];
  lastPayment: PaymentAttempt | null;
  returns: ReturnWithLines[];
  refunds: Refund[];
  settings: ShopSettings;
}

export function listLinesWithImages(executor: QueryExecutor, orderIds: string[]): Promise<OrderLineWithImage[]> {
  return executor
    .select({ ...getTableColumns(orderLines), image: selectCoverImage() })
    .from(orderLines)
    .leftJoin(products, eq(products.id, orderLines.productId))
    .where(inArray(orderLines.orderId, orderIds))
    .orderBy(orderLines.position);
}

/** The attempt that is charging the card, or else one that has charged it, takes precedence over a newer one. */
async function findLastPayment(transaction: Transaction, order: Order): Promise<PaymentAttempt | null> {
  if (order.paymentMethod !== 'card') return null;
  const [attempt] = await transaction
    .select()
    .from(paymentAttempts)
    .where(eq(paymentAttempts.orderId, order.id))
    .orderBy(
      desc(eq(paymentAttempts.status, 'authorizing')),
      desc(eq(paymentAttempts.status, 'succeeded')),
      desc(paymentAttempts.createdAt),
    )
    .limit(1);
  return attempt ?? null;
}

/** With `ownerId`, another user's order is not found. */
export async function loadOrderRecord(
  transaction: Transaction,
  orderId: string,
  ownerId?: string,
): Promise<OrderRecord> {
  const [order] = await transaction.select().from(orders).where(eq(orders.id, orderId));
  if (!order || (ownerId && order.userId !== ownerId)) throw createNotFoundError('order', orderId);
  return {
    order,
    lines: await listLinesWithImages(transaction, [orderId]),
    events: await transaction
      .select({ ...getTableColumns(orderEvents), actorName: users.displayName })
      .from(orderEvents)
      .leftJoin(users, eq(users.id, orderEvents.actorId))
      .where(eq(orderEvents.orderId, orderId))
      .orderBy(orderEvents.id),
    lastPayment: await findLastPayment(transaction, order),
    returns: order.deliveredAt ? await listReturns(transaction, orderId) : [],
    refunds: order.paidAt || order.status === 'cancelled' ? await listRefunds(transaction, orderId) : [],
    settings: await loadShopSettings(transaction),
  };
}

/** Reads from one snapshot, so that the rows agree with each other while the order is being changed. */
export function readOrderRecord(database: Database, orderId: string, ownerId?: string): Promise<OrderRecord> {
  return database.transaction((transaction) => loadOrderRecord(transaction, orderId, ownerId), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
