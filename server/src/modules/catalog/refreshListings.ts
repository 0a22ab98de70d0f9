import { inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { selectCurrentPrice, selectPreviousPrice } from './prices.ts';
import { CATEGORY_SEARCH_WORDS, WORD_SEPARATOR } from './search.ts';
import { productListings, products } from './tables.ts';

/** Rebuilds the listings of `productIds`. Call it in the transaction of any change to a product other than its stock. */
export async function refreshListings(executor: QueryExecutor, productIds: string[]): Promise<void> {
  const periodStart = sql`period.starts_at`;
  const categoryWords = sql`${JSON.stringify(CATEGORY_SEARCH_WORDS)}::json ->> products.category`;

  await executor.delete(productListings).where(inArray(productListings.productId, productIds));
  await executor.execute(sql`
    insert into product_listings (
      product_id, starts_at, ends_at, title, brand, category, published_at, image_id, image_placeholder,
      price_kurus, previous_price_kurus, has_price_range, search_text
    )
    select products.id, period.starts_at,
      lead(period.starts_at, 1, 'infinity') over (partition by products.id order by period.starts_at),
      products.title, products.brand, products.category, products.published_at, media.id, media.placeholder,
      cheapest.price_kurus, cheapest.previous_price_kurus, cheapest.price_kurus < cheapest.max_price_kurus,
      regexp_replace(
        normalize_search_text(' ' || concat_ws(' ', products.title, products.brand, cheapest.labels, ${categoryWords})),
        ${WORD_SEPARATOR.source}, ' ', 'g'
      )
    from products
    left join product_images on product_images.product_id = products.id and product_images.position = 0
    left join media on media.id = product_images.image_id
    cross join lateral (
      select '-infinity'::timestamptz
      union
      select unnest(array[sale_starts_at, sale_ends_at]) from variants
      where variants.product_id = products.id and variants.active and sale_price_kurus is not null
    ) period (starts_at)
    cross join lateral (
      select ${selectCurrentPrice(periodStart)} as price_kurus,
        ${selectPreviousPrice(periodStart)} as previous_price_kurus,
        max(${selectCurrentPrice(periodStart)}) over () as max_price_kurus,
        string_agg(replace(variants.label, ',', '.'), ' ') over () as labels
      from variants
      where variants.product_id = products.id and variants.active
      order by price_kurus, previous_price_kurus nulls last
      limit 1
    ) cheapest
    where ${inArray(products.id, productIds)} and products.active`);
}
