import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../../db/database.ts';
import type { Category } from '../catalog/categories.ts';
import { selectCurrentPrice } from '../catalog/prices.ts';
import { products, variants } from '../catalog/tables.ts';
import { loadParts, type CatalogPart } from './parts.ts';

/** A kind of part, and the columns that define its size. An index covers those columns and the regular price. */
export interface PartKind {
  category: Category;
  sizeColumns: PgColumn[];
}

export const SIZED_BOARD_PARTS: PartKind[] = [
  { category: 'deck', sizeColumns: [variants.deckWidthMils] },
  { category: 'trucks', sizeColumns: [variants.axleWidthMils] },
  { category: 'wheels', sizeColumns: [variants.wheelDiameterMm, variants.wheelHardnessA] },
  { category: 'griptape', sizeColumns: [variants.gripWidthMils] },
];

export const HARDWARE_PARTS: PartKind[] = [
  { category: 'other', sizeColumns: [variants.boltLengthMils] },
  { category: 'other', sizeColumns: [variants.riserHeightMils] },
];

/** Selects the id of the cheapest in-stock variant of each size, by regular price and again among those on sale. */
function selectCheapestIds({ category, sizeColumns }: PartKind, now: Date): SQL {
  const size = sql.join(sizeColumns, sql`, `);
  const previousSize = sql.raw(sizeColumns.map((_, index) => `previous.size_${index}`).join(', '));
  const sizeAliases = sql.raw(sizeColumns.map((_, index) => `size_${index}`).join(', '));
  const inStockVariants = sql`${variants} join ${products} on ${products.id} = ${variants.productId}
    where ${and(eq(products.category, category), products.active, variants.active, gt(variants.stock, 0), ...sizeColumns.map(isNotNull))}`;
  const cheapestFirst = sql`order by ${size}, ${variants.regularPriceKurus} limit 1`;

  // The recursion is a skip scan: one index lookup per distinct size, however many variants have that size.
  return sql`(
    with recursive cheapest (id, ${sizeAliases}) as (
      (select ${variants.id}, ${size} from ${inStockVariants} ${cheapestFirst})
      union all
      select next.* from cheapest previous, lateral (
        select ${variants.id}, ${size} from ${inStockVariants} and (${size}) > (${previousSize}) ${cheapestFirst}
      ) next
    )
    select id from cheapest
    union all (
      select distinct on (${size}) ${variants.id} from ${inStockVariants} and ${variants.saleEndsAt} > ${now}
      order by ${size}, ${selectCurrentPrice(now)}
    )
  )`;
}

/** Returns, for each size of each kind, at most two in-stock parts, of which one has the lowest current price. */
export function loadCandidates(executor: QueryExecutor, kinds: PartKind[], now: Date): Promise<CatalogPart[]> {
  const idQueries = kinds.map((kind) => selectCheapestIds(kind, now));
  return loadParts(executor, sql`${variants.id} = any(array(${sql.join(idQueries, sql` union all `)}))`, now);
}
