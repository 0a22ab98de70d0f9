import { and, count } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { CATEGORIES } from './categories.ts';
import { selectFilteredRows, type ProductFilters } from './productFilters.ts';
import { isListedAt } from './productSummaries.ts';
import { productListings } from './tables.ts';

export async function countProducts({ database, clock }: ServerDependencies, filters: ProductFilters) {
  const now = clock.now();
  const rows = await selectFilteredRows(database, filters, now, (filter) =>
    database
      .select({ category: productListings.category, count: count() })
      .from(productListings)
      .where(and(isListedAt(now), filter))
      .groupBy(productListings.category),
  );
  return {
    total: rows.reduce((sum, row) => sum + row.count, 0),
    categories: CATEGORIES.flatMap((category) => rows.filter((row) => row.category === category)),
  };
}
