import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { attachMedia, detachMedia } from '../media/attachMedia.ts';
import { selectImage } from '../media/images.ts';
import type { Image } from '../media/schemas.ts';
import type { User } from '../users/tables.ts';
import { productImages, products } from './tables.ts';

const isImageOfProduct = sql`${productImages.productId} = ${products.id}`;

/** The Images of the `products` row, cover first. */
export function selectProductImages(): SQL<Image[]> {
  return sql`(
    select coalesce(json_agg(${selectImage(productImages.imageId)} order by ${productImages.position}), '[]')
    from ${productImages} where ${isImageOfProduct}
  )`;
}

/** Attaches `nextIds`, and hands the rest of `previousIds` to the sweep of unattached media. */
export async function replaceAttachedImages(
  transaction: Transaction,
  staff: User,
  previousIds: (string | null)[],
  nextIds: (string | null)[],
  now: Date,
): Promise<void> {
  const addedIds = nextIds.filter((id) => id !== null).filter((id) => !previousIds.includes(id));
  const removedIds = previousIds.filter((id) => id !== null).filter((id) => !nextIds.includes(id));
  if (addedIds.length > 0) await attachMedia(transaction, staff, 'image', addedIds);
  if (removedIds.length > 0) await detachMedia(transaction, removedIds, now);
}

export async function saveProductImages(
  transaction: Transaction,
  staff: User,
  productId: string,
  imageIds: string[],
  now: Date,
): Promise<void> {
  const previousRows = await transaction
    .delete(productImages)
    .where(eq(productImages.productId, productId))
    .returning();
  const previousIds = previousRows.map((row) => row.imageId);
  await replaceAttachedImages(transaction, staff, previousIds, imageIds, now);
  if (imageIds.length === 0) return;
  await transaction
    .insert(productImages)
    .values(imageIds.map((imageId, position) => ({ productId, position, imageId })));
}
