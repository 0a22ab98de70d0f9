import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { createValidationError } from '../../http/ApiError.ts';
import { products } from '../catalog/tables.ts';
import { spots } from '../spots/tables.ts';
import { videoProducts, videos } from './tables.ts';

async function replaceSpotLink(transaction: Transaction, videoId: string, spotId: string | null): Promise<void> {
  if (spotId) {
    const [spot] = await transaction.select({ id: spots.id }).from(spots).where(eq(spots.id, spotId));
    if (!spot) {
      throw createValidationError([
        { path: 'spotId', reason: 'linked_spot_not_found', message: `no spot has id ${spotId}` },
      ]);
    }
  }
  await transaction.update(videos).set({ spotId }).where(eq(videos.id, videoId));
}

async function replaceProductLinks(transaction: Transaction, videoId: string, productIds: string[]): Promise<void> {
  await transaction.delete(videoProducts).where(eq(videoProducts.videoId, videoId));
  if (productIds.length === 0) return;

  const existingCount = await transaction.$count(products, inArray(products.id, productIds));
  if (existingCount < productIds.length) {
    const message = `${productIds.length - existingCount} of ${productIds.length} ids match no product`;
    throw createValidationError([{ path: 'productIds', reason: 'linked_product_not_found', message }]);
  }
  await transaction
    .insert(videoProducts)
    .values(productIds.map((productId, position) => ({ videoId, productId, position })));
}

/** Replaces each link that is defined. The caller holds `lockVideoLinks`, so the spot cannot be deleted meanwhile. */
export async function replaceVideoLinks(
  transaction: Transaction,
  videoId: string,
  { spotId, productIds }: { spotId?: string | null; productIds?: string[] },
): Promise<void> {
  if (spotId !== undefined) await replaceSpotLink(transaction, videoId, spotId);
  if (productIds !== undefined) await replaceProductLinks(transaction, videoId, productIds);
}
