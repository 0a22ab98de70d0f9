import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { paymentAttempts, refunds } from '../payments/tables.ts';
import { coupons, pointsEntries } from '../points/tables.ts';
import { returnLines, returns } from '../returns/tables.ts';
import { hasOpenRefund, hasOpenReturn, isOpenOrder } from './orderConditions.ts';
import { orderDocuments, orderEvents, orderLines, orders } from './tables.ts';

const selectOrderIds = (executor: QueryExecutor, userId: string) =>
  executor.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));

/** Whether an order, a return request or a refund of this user is still open. */
export async function hasOpenOrders(executor: QueryExecutor, userId: string): Promise<boolean> {
  const isOpen = or(isOpenOrder, hasOpenReturn, hasOpenRefund);
  return (await executor.$count(orders, and(eq(orders.userId, userId), isOpen))) > 0;
}

/**
 * Removes the personal fields of the user's orders; the caller holds the user's lock. Amounts, lines and the
 * province stay for the accounts. The IBAN of a refund that is still owed stays until that refund is completed.
 */
export async function anonymizeOrders(transaction: Transaction, userId: string): Promise<void> {
  const orderIds = selectOrderIds(transaction, userId);
  await transaction.delete(orderDocuments).where(inArray(orderDocuments.orderId, orderIds));
  await transaction.update(orderEvents).set({ note: null }).where(inArray(orderEvents.orderId, orderIds));
  await transaction
    .update(returns)
    .set({
      comment: null,
      refusalReason: null,
      iban: sql`case when ${returns.status} = 'requested' then ${returns.iban} end`,
    })
    .where(inArray(returns.orderId, orderIds));
  await transaction
    .update(refunds)
    .set({ iban: null })
    .where(and(inArray(refunds.orderId, orderIds), eq(refunds.status, 'succeeded')));
  const blankFields = JSON.stringify({ fullName: '', phone: '', district: '', line: '', postalCode: null });
  await transaction
    .update(orders)
    .set({ userId: null, trackingNo: null, addressSnapshot: sql`${orders.addressSnapshot} || ${blankFields}::jsonb` })
    .where(eq(orders.userId, userId));
}

export async function exportOrderData(executor: QueryExecutor, userId: string) {
  const orderIds = selectOrderIds(executor, userId);
  const orderRows = await executor.select().from(orders).where(eq(orders.userId, userId)).orderBy(orders.createdAt);
  const { orderId, type, status, note, at } = orderEvents;
  return {
    orders: orderRows.map(({ idempotencyKey, requestHash, searchText, ...order }) => order),
    orderLines: await executor.select().from(orderLines).where(inArray(orderLines.orderId, orderIds)),
    orderEvents: await executor
      .select({ orderId, type, status, note, at })
      .from(orderEvents)
      .where(inArray(orderId, orderIds)),
    orderDocuments: await executor.select().from(orderDocuments).where(inArray(orderDocuments.orderId, orderIds)),
    paymentAttempts: await executor.select().from(paymentAttempts).where(inArray(paymentAttempts.orderId, orderIds)),
    returns: await executor.select().from(returns).where(inArray(returns.orderId, orderIds)),
    returnLines: await executor
      .select(getTableColumns(returnLines))
      .from(returnLines)
      .innerJoin(returns, eq(returns.id, returnLines.returnId))
      .where(inArray(returns.orderId, orderIds)),
    refunds: await executor.select().from(refunds).where(inArray(refunds.orderId, orderIds)),
    pointsEntries: await executor.select().from(pointsEntries).where(eq(pointsEntries.userId, userId)),
    coupons: await executor.select().from(coupons).where(eq(coupons.userId, userId)),
  };
}
