import { and, desc, sql, type SQL } from 'drizzle-orm';
import { escapeLikePattern } from '../../db/textSearch.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, isBeforeCursor, PAGE_SIZE } from '../../http/pagination.ts';
import { productStatusColumn } from './loadStaffProduct.ts';
import { selectCoverImage } from './loadVariants.ts';
import { hasOpenSale, isOnSale, selectCurrentPrice } from './prices.ts';
import { splitSearchTerms } from './search.ts';
import type { StaffProductListQuery } from './staffSchemas.ts';
import { LOW_STOCK_THRESHOLD, products, variants } from './tables.ts';

const isVariantOfProduct = sql`${variants.productId} = ${products.id} and ${variants.active}`;
const hasVariant = (condition: SQL) =>
  sql<boolean>`exists (select from ${variants} where ${isVariantOfProduct} and ${condition})`;
const aggregateVariants = (aggregate: SQL) =>
  sql<number>`(select ${aggregate}::int from ${variants} where ${isVariantOfProduct})`;

const hasLowStock = hasVariant(sql`${variants.stock} <= ${LOW_STOCK_THRESHOLD}`);

const containsTerm = (term: string) =>
  sql`normalize_search_text(${products.brand} || ' ' || ${products.title})
    like normalize_search_text(${`%${escapeLikePattern(term)}%`})`;

export async function listStaffProducts(
  { database, clock }: ServerDependencies,
  { query, status, cursor }: StaffProductListQuery,
) {
  const now = clock.now();
  const hasSale = hasVariant(hasOpenSale(now));
  const statusConditions = {
    published: sql`${products.active}`,
    draft: sql`not ${products.active} and ${products.publishedAt} is null`,
    archived: sql`not ${products.active} and ${products.publishedAt} is not null`,
    low_stock: sql`${products.active} and ${hasLowStock}`,
    on_sale: hasSale,
  };
  const rows = await database
    .select({
      id: products.id,
      title: products.title,
      brand: products.brand,
      category: products.category,
      createdAt: products.createdAt,
      status: productStatusColumn,
      image: selectCoverImage(),
      priceKurus: aggregateVariants(sql`min(${selectCurrentPrice(now)})`),
      stock: aggregateVariants(sql`sum(${variants.stock})`),
      variantCount: aggregateVariants(sql`count(*)`),
      hasLowStock,
      hasSale,
      isSaleRunning: hasVariant(isOnSale(now)),
    })
    .from(products)
    .where(
      and(
        status && statusConditions[status],
        ...splitSearchTerms(query).map(containsTerm),
        isBeforeCursor(products.createdAt, products.id, cursor),
      ),
    )
    .orderBy(desc(products.createdAt), desc(products.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.createdAt, row.id]);
}
