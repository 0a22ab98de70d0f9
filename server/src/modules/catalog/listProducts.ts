import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { idField, timestampInputField } from '../../http/fields.ts';
import { createPage, decodeCursor, PAGE_SIZE, pageQuery, type Page } from '../../http/pagination.ts';
import { productFiltersQuery, selectFilteredRows } from './productFilters.ts';
import { isListedAt, selectSummaryRows, toProductSummary } from './productSummaries.ts';
import { categorySchema, type ProductSummary } from './schemas.ts';
import { productListings } from './tables.ts';

const priceCursorSchema = z.tuple([z.int32(), idField]);
const dateCursorSchema = z.tuple([timestampInputField, idField]);

const SORTS = {
  newest: { field: 'publishedAt', isAscending: false, cursorSchema: dateCursorSchema },
  price_asc: { field: 'priceKurus', isAscending: true, cursorSchema: priceCursorSchema },
  price_desc: { field: 'priceKurus', isAscending: false, cursorSchema: priceCursorSchema },
} as const;

export const productListQuery = z.object({
  ...productFiltersQuery.shape,
  ...pageQuery.shape,
  category: categorySchema.optional(),
  sort: z.enum(['newest', 'price_asc', 'price_desc']).default('newest'),
});

type ProductListQuery = z.output<typeof productListQuery>;

function buildPageQuery(database: Database, { sort, category, cursor }: ProductListQuery, filter?: SQL) {
  const { field, isAscending } = SORTS[sort];
  const sortColumn = productListings[field];
  const direction = isAscending ? asc : desc;
  const isAfterCursor = sql`(${sortColumn}, ${productListings.productId}) ${sql.raw(isAscending ? '>' : '<')}
    (${sql.placeholder('cursorValue')}, ${sql.placeholder('cursorId')})`;
  return selectSummaryRows(database)
    .where(
      and(
        isListedAt(sql.placeholder('now')),
        category && eq(productListings.category, sql.placeholder('category')),
        cursor ? isAfterCursor : undefined,
        filter,
      ),
    )
    .orderBy(direction(sortColumn), direction(productListings.productId))
    .limit(PAGE_SIZE + 1);
}

type PreparedPageQuery = ReturnType<ReturnType<typeof buildPageQuery>['prepare']>;

const getPreparedPageQueries = definePreparedStatement(() => new Map<string, PreparedPageQuery>());

/** An unfiltered page has 12 possible statements, each prepared on first use. */
function prepareUnfilteredQuery(database: Database, query: ProductListQuery): PreparedPageQuery {
  const name = `list_products_${query.sort}_${query.category ? 'category' : 'all'}_${query.cursor ? 'next' : 'first'}`;
  const queriesByName = getPreparedPageQueries(database);
  const preparedQuery = queriesByName.get(name) ?? buildPageQuery(database, query).prepare(name);
  queriesByName.set(name, preparedQuery);
  return preparedQuery;
}

export async function listProducts(
  { database, clock }: ServerDependencies,
  query: ProductListQuery,
): Promise<Page<ProductSummary>> {
  const now = clock.now();
  const { field, cursorSchema } = SORTS[query.sort];
  const [cursorValue, cursorId] = query.cursor ? decodeCursor<[Date | number, string]>(query.cursor, cursorSchema) : [];
  const values = { now, category: query.category, cursorValue, cursorId };

  // A filtered statement is planned per request: a common term scans the sort index, a rare one the trigram index.
  const rows = await selectFilteredRows(database, query, now, (filter) =>
    (filter ? buildPageQuery(database, query, filter) : prepareUnfilteredQuery(database, query)).execute(values),
  );
  const { items, nextCursor } = createPage(rows, ({ summary }) => [summary[field], summary.id]);
  return { items: items.map((row) => toProductSummary(row, now)), nextCursor };
}
