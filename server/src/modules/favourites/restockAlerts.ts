import { and, desc, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { getVariantColumns, loadVariants } from '../catalog/loadVariants.ts';
import { products, variants } from '../catalog/tables.ts';
import { lockUser } from '../users/lockUser.ts';
import { assertListHasCapacity } from './favouriteIds.ts';
import type { RestockAlert } from './schemas.ts';
import { restockAlerts } from './tables.ts';

export async function listRestockAlerts(
  { database, clock }: ServerDependencies,
  userId: string,
  cursor?: string,
): Promise<Page<RestockAlert>> {
  const { variantId, createdAt } = restockAlerts;
  const rows = await database
    .select({ ...getVariantColumns(clock.now()), createdAt })
    .from(restockAlerts)
    .innerJoin(variants, eq(variants.id, variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(
      and(
        eq(restockAlerts.userId, userId),
        variants.active,
        products.active,
        isBeforeCursor(createdAt, variantId, cursor),
      ),
    )
    .orderBy(desc(createdAt), desc(variantId))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.createdAt, row.id]);
}

export async function addRestockAlert({ database, clock }: ServerDependencies, userId: string, variantId: string) {
  const [variant] = await loadVariants(database, [variantId], clock.now());
  if (!variant?.isAvailable) throw createNotFoundError('variant', variantId);
  if (variant.stock > 0) {
    throw new ApiError(409, 'variant_in_stock', `An alert requires stock 0; variant ${variantId} has ${variant.stock}`);
  }
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertListHasCapacity(transaction, userId, 'restockVariantIds', variantId);
    await transaction.insert(restockAlerts).values({ userId, variantId, createdAt: clock.now() }).onConflictDoNothing();
  });
}

export async function removeRestockAlert({ database }: ServerDependencies, userId: string, variantId: string) {
  await database
    .delete(restockAlerts)
    .where(and(eq(restockAlerts.userId, userId), eq(restockAlerts.variantId, variantId)));
}
