import { eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import { getFirstRow, type Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { lockUserRow } from '../users/lockUser.ts';
import { orders, type Order } from './tables.ts';

export type Actor = { role: 'shopper' | 'staff'; userId: string } | { role: 'system' };

export const SYSTEM_ACTOR: Actor = { role: 'system' };

/** A transaction that holds the locks of one order and its owner. */
export interface OrderContext {
  transaction: Transaction;
  actor: Actor;
  now: Date;
  logger: Logger;
}

/** The caller must hold the lock of the order's owner. */
export async function lockOrder(transaction: Transaction, orderId: string): Promise<Order> {
  return getFirstRow(await transaction.select().from(orders).where(eq(orders.id, orderId)).for('no key update'));
}

/** Runs `change` in a transaction on the order's current row. A shopper reaches only their own order. */
export function withLockedOrder<Result>(
  { database, clock, logger }: ServerDependencies,
  orderId: string,
  actor: Actor,
  change: (context: OrderContext, order: Order) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [owner] = await transaction.select({ userId: orders.userId }).from(orders).where(eq(orders.id, orderId));
    if (!owner || (actor.role === 'shopper' && actor.userId !== owner.userId)) {
      throw createNotFoundError('order', orderId);
    }
    if (owner.userId) await lockUserRow(transaction, owner.userId);
    const order = await lockOrder(transaction, orderId);
    return change({ transaction, actor, logger, now: clock.now() }, order);
  });
}

export type OrderColumns = Partial<Omit<Order, 'id' | 'searchText'>>;

/** For every column except `status`, which only changeOrderStatus writes. */
export async function updateOrder(
  { transaction }: OrderContext,
  order: Order,
  columns: Omit<OrderColumns, 'status'>,
): Promise<Order> {
  return getFirstRow(await transaction.update(orders).set(columns).where(eq(orders.id, order.id)).returning());
}
