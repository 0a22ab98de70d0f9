import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { buildImageJson } from '../media/images.ts';
import type { Instant } from './prices.ts';
import type { ProductSummary } from './schemas.ts';
import { productListings, variants } from './tables.ts';

const NEW_PRODUCT_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

/** Selects the one `product_listings` row of each product whose period contains `instant`. */
export function isListedAt(instant: Instant): SQL {
  return sql`${productListings.startsAt} <= ${instant} and ${productListings.endsAt} > ${instant}`;
}

export const isVariantOfListing = sql`${variants.productId} = ${productListings.productId} and ${variants.active}`;

type SummaryFields = Omit<ProductSummary, 'isNew'> & { publishedAt: string };

// One JSON column per row: decoding 11 columns of 21 rows through pg and Drizzle dominated the server's time per page.
const summaryColumn = sql<SummaryFields>`json_build_object(
  'id', ${productListings.productId}, 'title', ${productListings.title}, 'brand', ${productListings.brand},
  'category', ${productListings.category}, 'image', ${buildImageJson(productListings.imageId, productListings.imagePlaceholder)},
  'priceKurus', ${productListings.priceKurus}, 'previousPriceKurus', ${productListings.previousPriceKurus},
  'hasPriceRange', ${productListings.hasPriceRange}, 'publishedAt', ${productListings.publishedAt},
  'stock', (select sum(${variants.stock}) from ${variants} where ${isVariantOfListing})
)`;

// Drizzle omits the table name of a column that appears directly in a single-table select; nesting keeps it.
export const selectSummaryRows = (executor: QueryExecutor) =>
  executor.select({ summary: sql<SummaryFields>`${summaryColumn}` }).from(productListings);

export function toProductSummary({ summary }: { summary: SummaryFields }, now: Date): ProductSummary {
  return Object.assign(summary, { isNew: now.getTime() - Date.parse(summary.publishedAt) < NEW_PRODUCT_DURATION_MS });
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
  const summariesById = new Map(rows.map((row) => [row.summary.id, toProductSummary(row, now)]));
  return productIds.flatMap((id) => summariesById.get(id) ?? []);
}
