import { and, gte, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.ts';
import { booleanQueryField } from '../../http/fields.ts';
import { dimensionColumns, FILTER_DIMENSIONS } from './dimensions.ts';
import { isListedAt, isVariantOfListing } from './productSummaries.ts';
import { canContainTypo, matchesSearchTerms, splitSearchTerms } from './search.ts';
import { productListings, variants } from './tables.ts';

const MAX_FILTER_VALUE_COUNT = 30;

/** A query parameter that can be repeated: `brand=Lodos&brand=Tekir`. */
const createListField = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => [value].flat(), z.array(item).max(MAX_FILTER_VALUE_COUNT)).optional();

const integerField = z.coerce.number().int().min(0).max(1_000_000_000).meta({ type: 'integer' });

export const productFiltersQuery = z.object({
  query: z.string().max(100).optional(),
  brand: createListField(z.string().max(100)),
  size: createListField(z.string().max(100)).meta({ description: 'Variant labels' }),
  minPriceKurus: integerField.optional(),
  maxPriceKurus: integerField.optional(),
  inStock: booleanQueryField.optional(),
  onSale: booleanQueryField.optional(),
  deckWidthMils: createListField(integerField),
  axleWidthMils: createListField(integerField),
  gripWidthMils: createListField(integerField),
  wheelDiameterMm: createListField(integerField),
  wheelHardnessA: createListField(integerField),
});

export type ProductFilters = z.output<typeof productFiltersQuery>;

/** One variant must satisfy all of these together: "8.25 inch, in stock" excludes a deck whose 8.25 is sold out. */
function matchesVariantFilters(filters: ProductFilters): SQL | undefined {
  const condition = and(
    filters.size && inArray(variants.label, filters.size),
    filters.inStock ? sql`${variants.stock} > 0` : undefined,
    ...FILTER_DIMENSIONS.map((name) => filters[name] && inArray(dimensionColumns[name], filters[name])),
  );
  return condition && sql`exists (select from ${variants} where ${isVariantOfListing} and ${condition})`;
}

function matchesFilters(filters: ProductFilters): SQL | undefined {
  const { brand, minPriceKurus, maxPriceKurus, onSale } = filters;
  return and(
    brand && inArray(productListings.brand, brand),
    minPriceKurus === undefined ? undefined : gte(productListings.priceKurus, minPriceKurus),
    maxPriceKurus === undefined ? undefined : lte(productListings.priceKurus, maxPriceKurus),
    onSale ? isNotNull(productListings.previousPriceKurus) : undefined,
    matchesVariantFilters(filters),
  );
}

async function hasListing(executor: QueryExecutor, condition: SQL | undefined): Promise<boolean> {
  const rows = await executor.select({ id: productListings.productId }).from(productListings).where(condition).limit(1);
  return rows.length > 0;
}

/**
 * Calls `selectRows` with the condition on `product_listings` that `filters` describe; undefined means no filter.
 * Typos are tolerated only when no product matches the query as typed, so similar words never dilute exact matches.
 */
export async function selectFilteredRows<Row>(
  executor: QueryExecutor,
  filters: ProductFilters,
  now: Date,
  selectRows: (condition: SQL | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const terms = splitSearchTerms(filters.query);
  const exactMatch = matchesSearchTerms(terms, { allowsTypos: false });
  const rows = await selectRows(and(exactMatch, matchesFilters(filters)));
  if (rows.length > 0 || !terms.some(canContainTypo)) return rows;
  if (await hasListing(executor, and(exactMatch, isListedAt(now)))) return rows;
  return selectRows(and(matchesSearchTerms(terms, { allowsTypos: true }), matchesFilters(filters)));
}
