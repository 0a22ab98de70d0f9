import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import { assertNoPaymentInProgress } from '../payments/paymentAttempts.ts';
import { createRefund } from '../payments/createRefund.ts';
import { restoreCoupon } from '../points/couponUsage.ts';
import { awardOrderPoints } from '../points/orderPoints.ts';
import { listKeptLines } from '../returns/calculateReturn.ts';
import { settleReturnedLines } from '../returns/settleReturnedLines.ts';
import type { OrderColumns, OrderContext } from './lockOrder.ts';
import { createStaleOrderError } from './orderErrors.ts';
import { notifyStatusChange } from './orderNotifications.ts';
import { canTransition } from './orderRules.ts';
import { listOrderLines, releaseOrderStock } from './orderStock.ts';
import { recordOrderEvent } from './recordOrderEvent.ts';
import { orders, type CancellationReason, type Order } from './tables.ts';

export type StatusChange = { note?: string } & (
  | { status: 'preparing' | 'delivered' }
  | { status: 'shipped'; carrier: string; trackingNo: string }
  | { status: 'cancelled'; reason: CancellationReason; refundIban?: string }
  | { status: 'returned'; restock: boolean }
);

/** Applies a change to stock, coupon, points and refunds, and returns the order's columns that change with it. */
async function applyEffects(context: OrderContext, order: Order, change: StatusChange): Promise<OrderColumns> {
  const { transaction, now } = context;
  const paidColumns: OrderColumns = { paymentStatus: 'paid', paidAt: order.paidAt ?? now };

  switch (change.status) {
    case 'preparing':
      return paidColumns;
    case 'shipped':
      return { carrier: change.carrier, trackingNo: change.trackingNo };
    case 'delivered': {
      await awardOrderPoints(context, order);
      const deliveredColumns = { deliveredAt: now, pointsAwarded: true };
      return order.paymentMethod === 'cod' ? { ...deliveredColumns, ...paidColumns } : deliveredColumns;
    }
    case 'cancelled':
      if (!order.paidAt) await assertNoPaymentInProgress(transaction, order);
      await releaseOrderStock(context, order);
      if (order.couponId) await restoreCoupon(transaction, order.couponId, now);
      await createRefund(context, order, {
        reason: 'cancellation',
        amountKurus: order.totalKurus,
        iban: change.refundIban,
      });
      return { cancellationReason: change.reason, isStockReserved: false, isUnderFraudReview: false };
    case 'returned': {
      const keptLines = listKeptLines(await listOrderLines(transaction, order.id));
      if (keptLines.length > 0) await settleReturnedLines(context, order, keptLines, { restock: change.restock });
      return {};
    }
  }
}

/** The only function that changes an order's status. Throws 409 when the transition table does not allow `change`. */
export async function changeOrderStatus(context: OrderContext, order: Order, change: StatusChange): Promise<Order> {
  if (!canTransition(order, change.status)) throw createStaleOrderError(order, change.status);
  const columns = await applyEffects(context, order, change);
  const changedOrder = getFirstRow(
    await context.transaction
      .update(orders)
      .set({ ...columns, status: change.status })
      .where(eq(orders.id, order.id))
      .returning(),
  );
  await recordOrderEvent(context, changedOrder, 'status_changed', change.note);
  await notifyStatusChange(context, changedOrder);
  return changedOrder;
}
