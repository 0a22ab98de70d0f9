import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { User } from '../users/tables.ts';
import { announceNewProduct } from './announcements.ts';
import { editProduct, type ProductEdit } from './editProduct.ts';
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

export function createProduct(
  { database, clock }: ServerDependencies,
  staff: User,
  { title, category, brand, description = '', active = true, ...changes }: NewProduct,
): Promise<StaffProduct> {
  return database.transaction(async (transaction) => {
    const now = clock.now();
    const draft = { title, category, brand, description, active: false, createdAt: now };
    const product = getFirstRow(await transaction.insert(products).values(draft).returning());
    await applyChanges({ transaction, product, currentVariants: [], now }, staff, { ...changes, active });
    return loadStaffProduct(transaction, product.id, now);
  });
}

export function updateProduct(
  dependencies: ServerDependencies,
  staff: User,
  productId: string,
  changes: ProductChanges,
): Promise<StaffProduct> {
  return editProduct(dependencies, productId, (edit) => applyChanges(edit, staff, changes));
}
