import { and, eq, sql } from 'drizzle-orm';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueJob } from '../../jobs/defineJob.ts';
import { hashSha256 } from '../../lib/hash.ts';
import type { Language } from '../../lib/language.ts';
import { buildQuote } from '../cart/buildQuote.ts';
import { findChangedLines, mergeCartLines, priceCartLines, sumQtyByVariant } from '../cart/cartLines.ts';
import type { CartLine, Quote } from '../cart/schemas.ts';
import { changeStock, type StockChange } from '../catalog/changeStock.ts';
import { lockVariants } from '../catalog/loadVariants.ts';
import { markCouponUsed } from '../points/couponUsage.ts';
import { listUsableCoupons } from '../points/usableCoupons.ts';
import { lockUser } from '../users/lockUser.ts';
import type { User } from '../users/tables.ts';
import { changeOrderStatus } from './changeOrderStatus.ts';
import { loadCheckoutTerms } from './checkoutTerms.ts';
import { insertOrder } from './insertOrder.ts';
import { loadOrderRecord } from './loadOrderRecord.ts';
import { lockOrder, type OrderContext } from './lockOrder.ts';
import { toOrderDetail } from './orderDetails.ts';
import { createCartChangedError, createKeyReuseError } from './orderErrors.ts';
import { NEW_ORDER_TITLE, notifyStaffOfOrder } from './orderNotifications.ts';
import { recordOrderEvent } from './recordOrderEvent.ts';
import type { OrderDetail, OrderRequest } from './schemas.ts';
import { sendOrderConfirmationJob } from './sendOrderConfirmation.ts';
import { orders } from './tables.ts';
import { listReplaceableLines, loadUnpaidOrders } from './unpaidOrders.ts';

const selectOrderByKey = definePreparedStatement((database) =>
  database
    .select({ id: orders.id, requestHash: orders.requestHash })
    .from(orders)
    .where(and(eq(orders.userId, sql.placeholder('userId')), eq(orders.idempotencyKey, sql.placeholder('key'))))
    .prepare('select_order_by_key'),
);

/** Locks the variants and prices the request, or throws 409 when the result differs from what the shopper saw. */
async function verifyRequest(
  { transaction, now }: OrderContext,
  userId: string,
  request: OrderRequest,
  reservedLines: CartLine[],
): Promise<Quote> {
  const lines = mergeCartLines(request.lines);
  const coupons = request.couponId ? await listUsableCoupons(transaction, userId, now) : [];
  const variantIds = [...lines, ...reservedLines].map((line) => line.variantId);
  const variants = await lockVariants(transaction, variantIds, now);
  const quote = buildQuote(priceCartLines(lines, variants, reservedLines), coupons, request);

  const changedLines = findChangedLines(quote.lines, request.lines);
  if (changedLines.length > 0) throw createCartChangedError(changedLines);
  if (quote.couponProblem === 'unavailable') {
    throw new ApiError(409, 'coupon_unavailable', `Coupon ${request.couponId} is used, expired or unknown`);
  }
  if (quote.totalKurus !== request.expectedTotalKurus) throw createCartChangedError([]);
  return quote;
}

/** The quantities by which `lines` exceed `otherLines`, as stock changes in the direction of `sign`. */
function listExcessChanges(lines: CartLine[], otherLines: CartLine[], sign: 1 | -1): StockChange[] {
  const otherQtyByVariantId = sumQtyByVariant(otherLines);
  return lines.flatMap(({ variantId, qty }) => {
    const excessQty = qty - (otherQtyByVariantId.get(variantId) ?? 0);
    return excessQty > 0 ? [{ variantId, delta: sign * excessQty }] : [];
  });
}

/**
 * Cancels the user's unpaid card order. The units that the new order also needs stay reserved, because releasing the
 * last unit, even within a transaction, would send restock alerts.
 */
async function cancelReplacedOrder(context: OrderContext, orderId: string, releases: StockChange[]): Promise<void> {
  const order = await lockOrder(context.transaction, orderId);
  await changeStock(context.transaction, releases, { reason: 'release', orderId }, context.now);
  await changeOrderStatus(context, { ...order, isStockReserved: false }, { status: 'cancelled', reason: 'replaced' });
}

export function placeOrder(
  dependencies: ServerDependencies,
  user: User,
  request: OrderRequest,
  language: Language,
): Promise<OrderDetail> {
  const { database, clock, config, logger } = dependencies;
  const { id: userId } = user;
  const { idempotencyKey } = request;
  const requestHash = hashSha256(JSON.stringify({ ...request, couponId: request.couponId ?? undefined }));

  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const now = clock.now();
    const context: OrderContext = { transaction, now, logger, actor: { role: 'shopper', userId } };

    const [existingOrder] = await selectOrderByKey(transaction).execute({ userId, key: idempotencyKey });
    if (existingOrder && existingOrder.requestHash !== requestHash) throw createKeyReuseError();
    if (existingOrder) return toOrderDetail(await loadOrderRecord(transaction, existingOrder.id), now);

    const terms = await loadCheckoutTerms(dependencies, transaction, user, request);
    const { retainedOrderCount, replaceableOrderId } = await loadUnpaidOrders(transaction, userId);
    const maxCount = config.limits.openUnpaidOrders;
    if (retainedOrderCount >= maxCount) {
      throw new ApiError(409, 'too_many_open_orders', `The limit of ${maxCount} open unpaid orders is reached`, {
        maxCount,
      });
    }

    const reservedLines = replaceableOrderId ? await listReplaceableLines(transaction, userId) : [];
    const quote = await verifyRequest(context, userId, request, reservedLines);
    if (replaceableOrderId) {
      await cancelReplacedOrder(context, replaceableOrderId, listExcessChanges(reservedLines, quote.lines, 1));
    }

    const { order, lines } = await insertOrder(context, {
      userId,
      idempotencyKey,
      requestHash,
      language,
      terms,
      quote,
    });
    const reservations = listExcessChanges(quote.lines, reservedLines, -1);
    await changeStock(transaction, reservations, { reason: 'order', orderId: order.id }, now);
    if (order.couponId) await markCouponUsed(transaction, order.couponId, order.id);
    const event = await recordOrderEvent(context, order, 'placed');
    // A card order is confirmed once it is paid.
    if (order.paymentMethod !== 'card') {
      await enqueueJob(transaction, sendOrderConfirmationJob, { orderId: order.id });
      await notifyStaffOfOrder(context, order, NEW_ORDER_TITLE);
    }
    const events = [{ ...event, actorName: null }];
    const { settings } = terms;
    return toOrderDetail({ order, lines, events, settings, lastPayment: null, returns: [], refunds: [] }, now);
  });
}
