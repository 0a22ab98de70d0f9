import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { User } from '../users/tables.ts';
import { changeStock } from './changeStock.ts';
import { loadStaffProduct } from './loadStaffProduct.ts';
import type { StaffProduct, StockChangeInput } from './staffSchemas.ts';
import { stockChanges, variants } from './tables.ts';

async function isAlreadyApplied(transaction: Transaction, variantId: string, delta: number, idempotencyKey?: string) {
  if (!idempotencyKey) return false;
  const [change] = await transaction
    .select({ delta: stockChanges.delta })
    .from(stockChanges)
    .where(and(eq(stockChanges.variantId, variantId), eq(stockChanges.idempotencyKey, idempotencyKey)));
  if (change && change.delta !== delta) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      `idempotencyKey was used with delta ${change.delta}; received ${delta}`,
    );
  }
  return change !== undefined;
}

export function adjustStock(
  { database, clock }: ServerDependencies,
  staff: User,
  variantId: string,
  { delta, reason, note, idempotencyKey }: StockChangeInput,
): Promise<StaffProduct> {
  return database.transaction(async (transaction) => {
    const [variant] = await transaction
      .select({ productId: variants.productId })
      .from(variants)
      .where(and(eq(variants.id, variantId), eq(variants.active, true)))
      .for('no key update');
    if (!variant) throw createNotFoundError('variant', variantId);

    const now = clock.now();
    if (!(await isAlreadyApplied(transaction, variantId, delta, idempotencyKey))) {
      const cause = { reason, staffId: staff.id, note: note || undefined, idempotencyKey };
      await changeStock(transaction, [{ variantId, delta }], cause, now);
    }
    return loadStaffProduct(transaction, variant.productId, now);
  });
}
