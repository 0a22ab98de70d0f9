import { and, desc, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { loadProductSummaries } from '../catalog/productSummaries.ts';
import type { ProductSummary } from '../catalog/schemas.ts';
import { products } from '../catalog/tables.ts';
import { lockUser } from '../users/lockUser.ts';
import { assertListHasCapacity } from './favouriteIds.ts';
import { favouriteProducts } from './tables.ts';

export async function listFavouriteProducts(
  { database, clock }: ServerDependencies,
  userId: string,
  cursor?: string,
): Promise<Page<ProductSummary>> {
  const { productId, createdAt } = favouriteProducts;
  const rows = await database
    .select({ productId, createdAt })
    .from(favouriteProducts)
    .innerJoin(products, eq(products.id, productId))
    .where(and(eq(favouriteProducts.userId, userId), products.active, isBeforeCursor(createdAt, productId, cursor)))
    .orderBy(desc(createdAt), desc(productId))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, (row) => [row.createdAt, row.productId]);
  const productIds = items.map((row) => row.productId);
  return { items: await loadProductSummaries(database, productIds, clock.now()), nextCursor };
}

export async function addFavouriteProduct({ database, clock }: ServerDependencies, userId: string, productId: string) {
  const [product] = await loadProductSummaries(database, [productId], clock.now());
  if (!product) throw createNotFoundError('product', productId);
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertListHasCapacity(transaction, userId, 'productIds', productId);
    await transaction
      .insert(favouriteProducts)
      .values({ userId, productId, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

export async function removeFavouriteProduct({ database }: ServerDependencies, userId: string, productId: string) {
  await database
    .delete(favouriteProducts)
    .where(and(eq(favouriteProducts.userId, userId), eq(favouriteProducts.productId, productId)));
}
