import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { formatKurus } from '../../lib/money.ts';
import { changeOrderStatus } from '../orders/changeOrderStatus.ts';
import { withLockedOrder, type OrderContext } from '../orders/lockOrder.ts';
import { createStaleOrderError } from '../orders/orderErrors.ts';
import { notifyOwner } from '../orders/orderNotifications.ts';
import { listOrderLines } from '../orders/orderStock.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import type { Order } from '../orders/tables.ts';
import { listKeptLines } from './calculateReturn.ts';
import { listReturns, type ReturnWithLines } from './listReturns.ts';
import type { ReturnDecision } from './schemas.ts';
import { settleReturnedLines } from './settleReturnedLines.ts';
import { returns, type Return } from './tables.ts';

/** The IBAN is cleared because an accepted request has passed it to its refund, and a refused one needs none. */
async function resolveRequest({ transaction, now }: OrderContext, request: Return, columns: Partial<Return>) {
  await transaction
    .update(returns)
    .set({ ...columns, iban: null, resolvedAt: now })
    .where(eq(returns.id, request.id));
}

async function acceptRequest(context: OrderContext, order: Order, request: ReturnWithLines, restock: boolean) {
  const { refundKurus } = await settleReturnedLines(context, order, request.lines, { restock, iban: request.iban });
  await resolveRequest(context, request, { status: 'accepted', refundKurus, isRestocked: restock });
  await recordOrderEvent(context, order, 'return_accepted');

  if (listKeptLines(await listOrderLines(context.transaction, order.id)).length === 0) {
    await changeOrderStatus(context, order, { status: 'returned', restock });
    return;
  }
  const refundNotice = {
    tr: `${order.reference} için ${formatKurus(refundKurus)} iade edilecek.`,
    en: `${formatKurus(refundKurus)} will be refunded for ${order.reference}.`,
  };
  await notifyOwner(context, order, {
    title: { tr: 'İaden onaylandı', en: 'Your return is accepted' },
    body: order.paidAt ? refundNotice : { tr: order.reference, en: order.reference },
  });
}

async function refuseRequest(context: OrderContext, order: Order, request: Return, refusalReason: string) {
  await resolveRequest(context, request, { status: 'refused', refusalReason });
  await recordOrderEvent(context, order, 'return_refused');
  const body = `${order.reference}: ${refusalReason}`;
  await notifyOwner(context, order, {
    title: { tr: 'İade talebin reddedildi', en: 'Your return is refused' },
    body: { tr: body, en: body },
  });
}

export async function decideReturn(
  dependencies: ServerDependencies,
  staffId: string,
  { id: orderId, returnId }: { id: string; returnId: string },
  decision: ReturnDecision,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'staff', userId: staffId }, async (context, order) => {
    const request = (await listReturns(context.transaction, orderId)).find(({ id }) => id === returnId);
    if (!request) throw createNotFoundError('return', returnId);
    if (request.status !== 'requested') throw createStaleOrderError(order, `deciding a ${request.status} return`);

    if (decision.status === 'accepted') await acceptRequest(context, order, request, decision.restock);
    else await refuseRequest(context, order, request, decision.refusalReason);
  });
}
