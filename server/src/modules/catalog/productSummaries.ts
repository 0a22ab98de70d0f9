import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { toImage } from '../media/images.ts';
import type { Instant } from './prices.ts';
import type { ProductSummary } from './schemas.ts';
import { productListings, variants } from './tables.ts';

const NEW_PRODUCT_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

/** Selects the one `product_listings` row of each product whose period contains `instant`. */
export function isListedAt(instant: Instant): SQL {
  return sql`${productListings.startsAt} <= ${instant} and ${productListings.endsAt} > ${instant}`;
}

export const isVariantOfListing = sql`${variants.productId} = ${productListings.productId} and ${variants.active}`;

export const summaryColumns = {
  id: productListings.productId,
  title: productListings.title,
  brand: productListings.brand,
  category: productListings.category,
  imageId: productListings.imageId,
  imagePlaceholder: productListings.imagePlaceholder,
  priceKurus: productListings.priceKurus,
  previousPriceKurus: productListings.previousPriceKurus,
  hasPriceRange: productListings.hasPriceRange,
  publishedAt: productListings.publishedAt,
  stock: sql<number>`(select sum(${variants.stock})::int from ${variants} where ${isVariantOfListing})`,
};

export const selectSummaryRows = (executor: QueryExecutor) => executor.select(summaryColumns).from(productListings);

export type SummaryRow = Awaited<ReturnType<typeof selectSummaryRows>>[number];

export function toProductSummary(row: SummaryRow, now: Date): ProductSummary {
  return {
    id: row.id,
    title: row.title,
    brand: row.brand,
    category: row.category,
    image: row.imageId && row.imagePlaceholder ? toImage(row.imageId, row.imagePlaceholder) : null,
    priceKurus: row.priceKurus,
    previousPriceKurus: row.previousPriceKurus,
    hasPriceRange: row.hasPriceRange,
    stock: row.stock,
    isNew: now.getTime() - row.publishedAt.getTime() < NEW_PRODUCT_DURATION_MS,
  };
}

/** Returns the summaries in the order of `productIds`, without the unknown and unpublished products. */
export async function loadProductSummaries(
  executor: QueryExecutor,
  productIds: string[],
  now: Date,
): Promise<ProductSummary[]> {
  if (productIds.length === 0) return [];
  const rows = await selectSummaryRows(executor).where(
    and(inArray(productListings.productId, productIds), isListedAt(now)),
  );
  const summariesById = new Map(rows.map((row) => [row.id, toProductSummary(row, now)]));
  return productIds.flatMap((id) => summariesById.get(id) ?? []);
}
