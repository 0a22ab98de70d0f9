import { and, count, desc, eq, max, min, sql } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Category } from './categories.ts';
import { dimensionColumns, FILTER_DIMENSIONS, type Dimensions } from './dimensions.ts';
import { isListedAt, isVariantOfListing } from './productSummaries.ts';
import { productListings, variants } from './tables.ts';

const MAX_OPTION_COUNT = 60;
const CLOTHING_SIZES = ['XXS', 'XS', 'S', 'S/M', 'M', 'L', 'L/XL', 'XL', 'XXL', '3XL'];
const turkishCollator = new Intl.Collator('tr', { numeric: true });

function compareSizes(left: string, right: string): number {
  const getRank = (size: string) =>
    CLOTHING_SIZES.includes(size) ? CLOTHING_SIZES.indexOf(size) : CLOTHING_SIZES.length;
  return getRank(left) - getRank(right) || turkishCollator.compare(left, right);
}

/** Lists the values that the published products of `category` have. Brands and sizes are the most frequent ones. */
export async function loadFilterOptions({ database, clock }: ServerDependencies, category?: Category) {
  const isInScope = and(isListedAt(clock.now()), category && eq(productListings.category, category));
  // A variant with a dimension is found through that dimension, so its label is not offered again as a size.
  const hasNoDimension = sql`num_nonnulls(${sql.join(
    FILTER_DIMENSIONS.map((name) => dimensionColumns[name]),
    sql`, `,
  )}) = 0`;

  const [brandRows, sizeRows, dimensionRows, priceRows] = await Promise.all([
    database
      .select({ brand: productListings.brand })
      .from(productListings)
      .where(isInScope)
      .groupBy(productListings.brand)
      .orderBy(desc(count()), productListings.brand)
      .limit(MAX_OPTION_COUNT),
    database
      .select({ label: variants.label })
      .from(productListings)
      .innerJoin(variants, isVariantOfListing)
      .where(and(isInScope, hasNoDimension))
      .groupBy(variants.label)
      .orderBy(desc(count()), variants.label)
      .limit(MAX_OPTION_COUNT),
    database
      .selectDistinct(dimensionColumns)
      .from(productListings)
      .innerJoin(variants, isVariantOfListing)
      .where(isInScope),
    database
      .select({ minPriceKurus: min(productListings.priceKurus), maxPriceKurus: max(productListings.priceKurus) })
      .from(productListings)
      .where(isInScope),
  ]);

  const listValues = (name: keyof Dimensions) =>
    [...new Set(dimensionRows.flatMap((row) => row[name] ?? []))].sort((left, right) => left - right);
  return {
    brands: brandRows.map((row) => row.brand).sort(turkishCollator.compare),
    sizes: sizeRows.map((row) => row.label).sort(compareSizes),
    deckWidthMils: listValues('deckWidthMils'),
    axleWidthMils: listValues('axleWidthMils'),
    gripWidthMils: listValues('gripWidthMils'),
    wheelDiameterMm: listValues('wheelDiameterMm'),
    wheelHardnessA: listValues('wheelHardnessA'),
    ...getFirstRow(priceRows),
  };
}
