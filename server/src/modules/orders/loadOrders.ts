import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { listLinesWithImages, readOrderRecord } from './loadOrderRecord.ts';
import { hasOpenRefund, hasOpenReturn, hasUnknownCharge } from './orderConditions.ts';
import { getStaffFields, toOrderDetail, toOrderSummary, toStaffOrderDetail } from './orderDetails.ts';
import type { OrderDetail, OrderDocuments, OrderSummary, OwnOrdersQuery } from './schemas.ts';
import type { StaffOrderDetail, StaffOrderSummary } from './staffSchemas.ts';
import { orderDocuments, orders } from './tables.ts';

/** A page of the orders that match `condition`, newest first. */
export async function listOrders(
  database: Database,
  condition: SQL | undefined,
  cursor?: string,
): Promise<Page<StaffOrderSummary>> {
  const rows = await database
    .select({ order: orders, hasOpenReturn, hasOpenRefund, hasUnknownCharge })
    .from(orders)
    .where(and(condition, isBeforeCursor(orders.createdAt, orders.id, cursor)))
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(PAGE_SIZE + 1);
  const page = createPage(rows, ({ order }) => [order.createdAt, order.id]);
  const orderIds = page.items.map(({ order }) => order.id);
  const lines = await listLinesWithImages(database, orderIds);
  const items = page.items.map(({ order, ...openWork }) => {
    const ownLines = lines.filter((line) => line.orderId === order.id);
    return { ...toOrderSummary(order, ownLines), ...getStaffFields(order, openWork) };
  });
  return { ...page, items };
}

export function listOwnOrders(
  { database }: ServerDependencies,
  userId: string,
  { cursor, idempotencyKey }: OwnOrdersQuery,
): Promise<Page<OrderSummary>> {
  const hasKey = idempotencyKey ? eq(orders.idempotencyKey, idempotencyKey) : undefined;
  return listOrders(database, and(eq(orders.userId, userId), hasKey), cursor);
}

export async function loadOwnOrder(
  { database, clock }: ServerDependencies,
  userId: string,
  orderId: string,
): Promise<OrderDetail> {
  return toOrderDetail(await readOrderRecord(database, orderId, userId), clock.now());
}

export async function loadStaffOrder(
  { database, clock }: ServerDependencies,
  orderId: string,
): Promise<StaffOrderDetail> {
  return toStaffOrderDetail(await readOrderRecord(database, orderId), clock.now());
}

export async function loadOrderDocuments(
  { database }: ServerDependencies,
  userId: string,
  orderId: string,
): Promise<OrderDocuments> {
  const [row] = await database
    .select({ documents: orderDocuments })
    .from(orderDocuments)
    .innerJoin(orders, eq(orders.id, orderDocuments.orderId))
    .where(and(eq(orders.id, orderId), eq(orders.userId, userId)));
  if (!row) throw createNotFoundError('order', orderId);
  return row.documents;
}
