import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { products, variants } from '../catalog/tables.ts';
import { isSpotVisibleTo } from '../spots/spotSummaries.ts';
import { spots } from '../spots/tables.ts';
import type { FavouriteIds } from './schemas.ts';
import { favouriteProducts, favouriteSpots, restockAlerts } from './tables.ts';

/** Per list. It bounds the response of `loadFavouriteIds`, which the app keeps whole. */
export const MAX_FAVOURITE_COUNT = 500;

const getIds = (rows: { id: string }[]) => rows.map((row) => row.id);

/** Omits what the user cannot currently see; those rows stay, and return when the item is published again. */
export async function loadFavouriteIds(executor: QueryExecutor, userId: string): Promise<FavouriteIds> {
  const productRows = await executor
    .select({ id: products.id })
    .from(favouriteProducts)
    .innerJoin(products, eq(products.id, favouriteProducts.productId))
    .where(and(eq(favouriteProducts.userId, userId), products.active));
  const spotRows = await executor
    .select({ id: spots.id })
    .from(favouriteSpots)
    .innerJoin(spots, eq(spots.id, favouriteSpots.spotId))
    .where(and(eq(favouriteSpots.userId, userId), isSpotVisibleTo(userId)));
  const variantRows = await executor
    .select({ id: variants.id })
    .from(restockAlerts)
    .innerJoin(variants, eq(variants.id, restockAlerts.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(restockAlerts.userId, userId), variants.active, products.active));
  return { productIds: getIds(productRows), spotIds: getIds(spotRows), restockVariantIds: getIds(variantRows) };
}

/** Throws 409 when adding `id` would take the list past its limit. The caller holds the user's lock. */
export async function assertListHasCapacity(
  executor: QueryExecutor,
  userId: string,
  listName: keyof FavouriteIds,
  id: string,
): Promise<void> {
  const ids = (await loadFavouriteIds(executor, userId))[listName];
  if (ids.length < MAX_FAVOURITE_COUNT || ids.includes(id)) return;
  throw new ApiError(409, 'favourite_limit_reached', `${listName} holds at most ${MAX_FAVOURITE_COUNT} ids`, {
    maxCount: MAX_FAVOURITE_COUNT,
  });
}
