import { sql } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { OrderContext } from './lockOrder.ts';
import { orderEvents, type Order, type OrderEvent } from './tables.ts';

const insertEvent = definePreparedStatement((database) =>
  database
    .insert(orderEvents)
    .values({
      orderId: sql.placeholder('orderId'),
      type: sql.placeholder('type'),
      status: sql.placeholder('status'),
      note: sql.placeholder('note'),
      actorRole: sql.placeholder('actorRole'),
      actorId: sql.placeholder('actorId'),
      at: sql.placeholder('at'),
    })
    .returning()
    .prepare('insert_order_event'),
);

export async function recordOrderEvent(
  { transaction, actor, now }: OrderContext,
  order: Order,
  type: OrderEvent['type'],
  note?: string,
): Promise<OrderEvent> {
  const rows = await insertEvent(transaction).execute({
    orderId: order.id,
    type,
    status: order.status,
    note: note || null,
    actorRole: actor.role,
    actorId: actor.role === 'staff' ? actor.userId : null,
    at: now,
  });
  return getFirstRow(rows);
}
