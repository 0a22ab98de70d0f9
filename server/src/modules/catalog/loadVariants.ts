import { eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import { selectImage } from '../media/images.ts';
import { dimensionColumns } from './dimensions.ts';
import { selectCurrentPrice, selectPreviousPrice, type Instant } from './prices.ts';
import { productImages, products, variants } from './tables.ts';

const isCoverImage = sql`${productImages.productId} = ${products.id} and ${productImages.position} = 0`;

/** The cover Image of the `products` row, or null. */
export const selectCoverImage = () =>
  selectImage(sql`(select ${productImages.imageId} from ${productImages} where ${isCoverImage})`);

/** The columns of a CatalogVariant, for a query on `variants` joined with `products`. */
export const getVariantColumns = (instant: Instant) => ({
  id: variants.id,
  productId: variants.productId,
  title: products.title,
  brand: products.brand,
  category: products.category,
  label: variants.label,
  priceKurus: selectCurrentPrice(instant),
  previousPriceKurus: selectPreviousPrice(instant),
  stock: variants.stock,
  /** False when the product is unpublished or the variant is removed. */
  isAvailable: sql<boolean>`${products.active} and ${variants.active}`,
  image: selectCoverImage(),
  ...dimensionColumns,
});

// The subquery hides the array's length from the planner, which would otherwise plan each execution anew.
const isRequestedVariant = sql`${variants.id} = any(array(select unnest(${sql.placeholder('variantIds')}::uuid[])))`;

const selectVariants = (database: NodePgDatabase) =>
  database
    .select(getVariantColumns(sql.placeholder('now')))
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(isRequestedVariant)
    .orderBy(variants.id);

const getLoadStatement = definePreparedStatement((database) => selectVariants(database).prepare('load_variants'));
const getLockStatement = definePreparedStatement((database) =>
  selectVariants(database).for('no key update', { of: variants }).prepare('lock_variants'),
);

export type CatalogVariant = Awaited<ReturnType<typeof selectVariants>>[number];

/** Returns the variants in id order, priced at `now`. Unknown ids are omitted. */
export function loadVariants(executor: QueryExecutor, variantIds: string[], now: Date): Promise<CatalogVariant[]> {
  return getLoadStatement(executor).execute({ variantIds, now });
}

/** As `loadVariants`, and locks the rows in id order to prevent deadlocks between concurrent orders. */
export function lockVariants(transaction: Transaction, variantIds: string[], now: Date): Promise<CatalogVariant[]> {
  return getLockStatement(transaction).execute({ variantIds, now });
}
