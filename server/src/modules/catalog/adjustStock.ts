import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { User } from '../users/tables.ts';
import { changeStock } from './changeStock.ts';
import { loadStaffProduct } from './loadStaffProduct.ts';
import type { StaffProduct, StockChangeInput } from './staffSchemas.ts';
import { variants } from './tables.ts';

export function adjustStock(
  { database, clock }: ServerDependencies,
  staff: User,
  variantId: string,
  { delta, reason, note }: StockChangeInput,
): Promise<StaffProduct> {
  return database.transaction(async (transaction) => {
    const [variant] = await transaction
      .select({ productId: variants.productId })
      .from(variants)
      .where(and(eq(variants.id, variantId), eq(variants.active, true)));
    if (!variant) throw createNotFoundError('variant', variantId);

    const now = clock.now();
    await changeStock(transaction, [{ variantId, delta }], { reason, staffId: staff.id, note: note || undefined }, now);
    return loadStaffProduct(transaction, variant.productId, now);
  });
}
