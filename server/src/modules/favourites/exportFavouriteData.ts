import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { products, variants } from '../catalog/tables.ts';
import { favouriteProducts, favouriteSpots, restockAlerts } from './tables.ts';

/** Every stored favourite and alert of the user, including those of unpublished items. */
export async function exportFavouriteData(executor: QueryExecutor, userId: string) {
  return {
    favouriteProducts: await executor
      .select({ title: products.title, createdAt: favouriteProducts.createdAt })
      .from(favouriteProducts)
      .innerJoin(products, eq(products.id, favouriteProducts.productId))
      .where(eq(favouriteProducts.userId, userId)),
    // The name is omitted: a spot under review holds text that only its submitter and staff may read.
    favouriteSpots: await executor
      .select({ spotId: favouriteSpots.spotId, createdAt: favouriteSpots.createdAt })
      .from(favouriteSpots)
      .where(eq(favouriteSpots.userId, userId)),
    restockAlerts: await executor
      .select({ title: products.title, label: variants.label, createdAt: restockAlerts.createdAt })
      .from(restockAlerts)
      .innerJoin(variants, eq(variants.id, restockAlerts.variantId))
      .innerJoin(products, eq(products.id, variants.productId))
      .where(eq(restockAlerts.userId, userId)),
  };
}
