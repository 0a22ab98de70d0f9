import { sql } from 'drizzle-orm';
import { changeStock } from '../catalog/changeStock.ts';
import type { OrderContext } from '../orders/lockOrder.ts';
import { listOrderLines } from '../orders/orderStock.ts';
import type { Order } from '../orders/tables.ts';
import { createRefund } from '../payments/createRefund.ts';
import { reverseOrderPoints } from '../points/orderPoints.ts';
import { calculateReturn } from './calculateReturn.ts';
import type { ReturnLine } from './schemas.ts';

/** Marks the quantities as returned, restocks them on request, reverses their points and refunds them. */
export async function settleReturnedLines(
  context: OrderContext,
  order: Order,
  returnedLines: ReturnLine[],
  { restock, iban }: { restock: boolean; iban?: string | null },
): Promise<{ refundKurus: number }> {
  const { transaction, actor, now } = context;
  const lines = await listOrderLines(transaction, order.id);
  const { refundKurus, reversedPoints } = calculateReturn(order, lines, returnedLines);

  const { rows: stockChanges } = await transaction.execute<{ variantId: string; delta: number }>(sql`
    update order_lines set returned_qty = returned_qty + returned.qty
    from json_to_recordset(${JSON.stringify(returnedLines)}::json) as returned ("orderLineId" uuid, qty int)
    where order_lines.id = returned."orderLineId"
    returning variant_id as "variantId", returned.qty as delta`);
  if (restock) {
    const staffId = actor.role === 'staff' ? actor.userId : undefined;
    await changeStock(transaction, stockChanges, { reason: 'return', orderId: order.id, staffId }, now);
  }
  await reverseOrderPoints(context, order, reversedPoints);
  await createRefund(context, order, { reason: 'return', amountKurus: refundKurus, iban });
  return { refundKurus };
}
