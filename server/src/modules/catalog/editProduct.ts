import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { Clock } from '../../lib/clock.ts';
import { loadStaffProduct } from './loadStaffProduct.ts';
import type { StaffProduct } from './staffSchemas.ts';
import { products, variants, type Product, type Variant } from './tables.ts';

export interface ProductEdit {
  transaction: Transaction;
  product: Product;
  currentVariants: Variant[];
  now: Date;
}

/** Locks the product, then its variants in id order, as orders do. */
export async function lockProduct(transaction: Transaction, clock: Clock, productId: string): Promise<ProductEdit> {
  const [product] = await transaction.select().from(products).where(eq(products.id, productId)).for('no key update');
  if (!product) throw createNotFoundError('product', productId);
  const currentVariants = await transaction
    .select()
    .from(variants)
    .where(and(eq(variants.productId, productId), eq(variants.active, true)))
    .orderBy(variants.id)
    .for('no key update');
  // The time is read under the locks, so the price history is in commit order.
  return { transaction, product, currentVariants, now: clock.now() };
}

/** Runs `applyEdit` in a transaction that holds the product's locks, and returns the edited product. */
export function editProduct(
  { database, clock }: ServerDependencies,
  productId: string,
  applyEdit: (edit: ProductEdit) => Promise<void>,
): Promise<StaffProduct> {
  return database.transaction(async (transaction) => {
    const edit = await lockProduct(transaction, clock, productId);
    await applyEdit(edit);
    return loadStaffProduct(transaction, productId, edit.now);
  });
}
