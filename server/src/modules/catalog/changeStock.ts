import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { isConstraintViolation } from '../../db/errors.ts';
import { defineRawStatement } from '../../db/preparedStatements.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueRestockAlerts } from '../favourites/sendRestockAlerts.ts';
import type { StockReason } from './tables.ts';

export interface StockChange {
  variantId: string;
  delta: number;
}

interface StockChangeCause {
  reason: StockReason;
  orderId?: string;
  staffId?: string;
  note?: string;
  idempotencyKey?: string;
}

const OPTIONAL_CAUSE_FIELDS = { orderId: null, staffId: null, note: null, idempotencyKey: null };

const applyChanges = defineRawStatement<StockChange & { resultingStock: number }>(
  'apply_stock_changes',
  sql`
    with change as (
      select "variantId" as variant_id, sum(delta)::int as delta
      from json_to_recordset(${sql.placeholder('changes')}::json) as input ("variantId" uuid, delta int)
      group by 1 having sum(delta) <> 0
    ), locked as (
      select id from variants where id = any(array(select variant_id from change)) order by id for no key update
    ), updated as (
      update variants set stock = variants.stock + change.delta
      from change
      where variants.id = change.variant_id and variants.id = any(array(select id from locked))
      returning variants.id, change.delta, variants.stock
    )
    insert into stock_changes (variant_id, delta, resulting_stock, reason, order_id, staff_id, note, idempotency_key, created_at)
    select id, delta, stock, ${sql.placeholder('reason')}, ${sql.placeholder('orderId')}, ${sql.placeholder('staffId')},
      ${sql.placeholder('note')}, ${sql.placeholder('idempotencyKey')}, ${sql.placeholder('now')}
    from updated
    returning variant_id as "variantId", delta, resulting_stock as "resultingStock"`,
);

/**
 * Adds each signed `delta` to its variant's stock and records it in the history, in one statement that locks the rows
 * in id order. Deltas of one variant are summed. Throws 409 `insufficient_stock` when a stock would become negative.
 */
export async function changeStock(
  transaction: Transaction,
  changes: StockChange[],
  cause: StockChangeCause,
  now: Date,
): Promise<void> {
  const values = { ...OPTIONAL_CAUSE_FIELDS, ...cause, changes: JSON.stringify(changes), now };
  const appliedChanges = await applyChanges(transaction, values).catch((error: unknown) => {
    if (!isConstraintViolation(error, 'variants_stock_check')) throw error;
    throw new ApiError(409, 'insufficient_stock', 'delta would make the stock of a variant negative');
  });
  const restockedIds = appliedChanges
    .filter((change) => change.resultingStock === change.delta && cause.reason !== 'initial')
    .map((change) => change.variantId);
  await enqueueRestockAlerts(transaction, restockedIds);
}
