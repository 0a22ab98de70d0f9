import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueJob } from '../../jobs/defineJob.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { loadOrderRecord, readOrderRecord, type OrderRecord } from '../orders/loadOrderRecord.ts';
import { withLockedOrder } from '../orders/lockOrder.ts';
import { notifyStaffOfOrder } from '../orders/orderNotifications.ts';
import { isWithinReturnWindow } from '../orders/orderRules.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import { calculateReturn, getReturnableQty } from './calculateReturn.ts';
import type { ReturnLine, ReturnQuote, ReturnRequest } from './schemas.ts';
import { sendReturnReceiptJob } from './sendReturnReceipt.ts';
import { returnLines, returns } from './tables.ts';

function assertReturnable(record: OrderRecord, requestedLines: ReturnLine[], now: Date): void {
  if (!isWithinReturnWindow(record.order, now)) {
    const message = `Order ${record.order.id} was not delivered within the last ${SHOP_RULES.returnWindowDays} days`;
    throw new ApiError(409, 'return_not_allowed', message);
  }
  for (const { orderLineId, qty } of requestedLines) {
    const line = record.lines.find(({ id }) => id === orderLineId);
    const returnableQty = line ? getReturnableQty(line, record.returns) : 0;
    if (qty > returnableQty) {
      throw new ApiError(
        409,
        'return_qty_exceeded',
        `Line ${orderLineId} has returnableQty ${returnableQty}; received ${qty}`,
      );
    }
  }
}

export async function quoteReturn(
  { database, clock }: ServerDependencies,
  userId: string,
  orderId: string,
  requestedLines: ReturnLine[],
): Promise<ReturnQuote> {
  const record = await readOrderRecord(database, orderId, userId);
  assertReturnable(record, requestedLines, clock.now());
  return calculateReturn(record.order, record.lines, requestedLines);
}

export async function requestReturn(
  dependencies: ServerDependencies,
  userId: string,
  orderId: string,
  { lines, reason, comment, iban }: ReturnRequest,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'shopper', userId }, async (context, order) => {
    const { transaction, now } = context;
    assertReturnable(await loadOrderRecord(transaction, orderId), lines, now);
    const { id: returnId } = getFirstRow(
      await transaction
        .insert(returns)
        .values({ orderId, reason, comment: comment || null, iban, createdAt: now })
        .returning({ id: returns.id }),
    );
    await transaction.insert(returnLines).values(lines.map((line) => ({ ...line, returnId })));
    await recordOrderEvent(context, order, 'return_requested');
    await enqueueJob(transaction, sendReturnReceiptJob, { orderId });
    await notifyStaffOfOrder(context, order, { tr: 'Yeni iade talebi', en: 'New return request' });
  });
}
