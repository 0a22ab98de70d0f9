import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lte, or, sql, type SQL } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Sweep } from '../../jobs/defineJob.ts';
import { processRows } from '../../lib/processRows.ts';
import { isPaymentInProgress } from '../payments/paymentAttempts.ts';
import { changeOrderStatus } from './changeOrderStatus.ts';
import { SYSTEM_ACTOR, withLockedOrder, type OrderContext } from './lockOrder.ts';
import { CARD_RESERVATION_MINUTES, PAYMENT_WINDOW_HOURS } from './orderRules.ts';
import { releaseOrderStock } from './orderStock.ts';
import { orders, type Order, type PaymentMethod } from './tables.ts';

const isPlacedBefore = (paymentMethod: PaymentMethod, time: Date) =>
  and(eq(orders.paymentMethod, paymentMethod), lte(orders.createdAt, time));

/** Skips an order that was paid or cancelled meanwhile, or whose charge has an unknown result. */
async function changeUnpaidOrders(
  dependencies: ServerDependencies,
  condition: SQL | undefined,
  change: (context: OrderContext, order: Order) => Promise<unknown>,
): Promise<void> {
  const dueOrders = await dependencies.database
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.status, 'pending_payment'), condition));
  await processRows(dependencies.logger, dueOrders, ({ id }) =>
    withLockedOrder(dependencies, id, SYSTEM_ACTOR, async (context, order) => {
      if (order.status !== 'pending_payment' || (await isPaymentInProgress(context.transaction, order))) return;
      await change(context, order);
    }),
  );
}

export const releaseExpiredReservations: Sweep = (dependencies) => {
  const isExpired = isPlacedBefore('card', subMinutes(dependencies.clock.now(), CARD_RESERVATION_MINUTES));
  return changeUnpaidOrders(dependencies, and(isExpired, sql`${orders.isStockReserved}`), releaseOrderStock);
};

export const cancelExpiredOrders: Sweep = (dependencies) => {
  const now = dependencies.clock.now();
  const isExpired = or(
    isPlacedBefore('card', subHours(now, PAYMENT_WINDOW_HOURS.card)),
    isPlacedBefore('transfer', subHours(now, PAYMENT_WINDOW_HOURS.transfer)),
  );
  return changeUnpaidOrders(dependencies, isExpired, (context, order) =>
    changeOrderStatus(context, order, { status: 'cancelled', reason: 'expired' }),
  );
};
