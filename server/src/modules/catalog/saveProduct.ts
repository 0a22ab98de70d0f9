import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import type { User } from '../users/tables.ts';
import { announceNewProduct } from './announcements.ts';
import { assertNoLostUpdate } from './assertNoLostUpdate.ts';
import { editProduct, lockProduct, type ProductEdit } from './editProduct.ts';
import { loadStaffProduct } from './loadStaffProduct.ts';
import { replaceAttachedImages, saveProductImages } from './productImages.ts';
import { refreshListings } from './refreshListings.ts';
import { saveVariants } from './saveVariants.ts';
import type { NewProduct, ProductChanges, StaffProduct } from './staffSchemas.ts';
import { products } from './tables.ts';

async function applyChanges(edit: ProductEdit, staff: User, changes: ProductChanges): Promise<void> {
  const { transaction, product, now } = edit;
  const { imageIds, variants: variantInputs, notify, ...columns } = changes;
  const isFirstPublication = columns.active === true && product.publishedAt === null;

  if (imageIds) await saveProductImages(transaction, staff, product.id, imageIds, now);
  if (columns.undersideImageId !== undefined) {
    await replaceAttachedImages(transaction, staff, [product.undersideImageId], [columns.undersideImageId], now);
  }
  if (variantInputs) await saveVariants(edit, staff, variantInputs);
  await transaction
    .update(products)
    .set({ ...columns, publishedAt: isFirstPublication ? now : product.publishedAt })
    .where(eq(products.id, product.id));
  await refreshListings(transaction, [product.id]);
  if (isFirstPublication && notify) await announceNewProduct(transaction, product.id, now);
}

/** A request that repeats an `id` updates that product, so a retry after a lost response creates no second one. */
export function createProduct(
  { database, clock }: ServerDependencies,
  staff: User,
  { id = randomUUID(), description = '', active = true, ...fields }: NewProduct,
): Promise<StaffProduct> {
  return database.transaction(async (transaction) => {
    const { title, category, brand } = fields;
    const draft = { id, title, category, brand, description, active: false, createdAt: clock.now() };
    await transaction.insert(products).values(draft).onConflictDoNothing();
    const edit = await lockProduct(transaction, clock, id);

    // The variants of an earlier attempt keep their stock, because they may have been ordered since.
    const variants = fields.variants.map((input) => ({
      id: edit.currentVariants.find(({ label }) => label === input.label)?.id,
      ...input,
    }));
    await applyChanges(edit, staff, { ...fields, description, active, variants });
    return loadStaffProduct(transaction, id, edit.now);
  });
}

export function updateProduct(
  dependencies: ServerDependencies,
  staff: User,
  productId: string,
  { loadedVariants, ...changes }: ProductChanges,
): Promise<StaffProduct> {
  return editProduct(dependencies, productId, (edit) => {
    if (loadedVariants && changes.variants) assertNoLostUpdate(edit.currentVariants, loadedVariants, changes.variants);
    return applyChanges(edit, staff, changes);
  });
}
