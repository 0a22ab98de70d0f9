import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { variantPrices, variants } from './tables.ts';

/** A Date, or SQL that yields a timestamp, such as a placeholder. */
export type Instant = Date | SQLWrapper;

const PREVIOUS_PRICE_WINDOW = sql.raw(`interval '${SHOP_RULES.previousPriceDays * 24} hours'`);

export const isOnSale = (instant: Instant) =>
  sql`${variants.saleStartsAt} <= ${instant} and ${instant} < ${variants.saleEndsAt}`;

/** The sale of the `variants` row is running or scheduled. */
export const hasOpenSale = (instant: Instant) => sql`${variants.saleEndsAt} > ${instant}`;

/** The price of the `variants` row at `instant`. Catalog, product detail, quotes and orders all derive from it. */
export function selectCurrentPrice(instant: Instant): SQL<number> {
  return sql`case when ${isOnSale(instant)} then ${variants.salePriceKurus} else ${variants.regularPriceKurus} end`;
}

/** The struck-through price of the `variants` row at `instant`; null unless the sale price is below it. */
export function selectPreviousPrice(instant: Instant): SQL<number | null> {
  return sql`case when ${isOnSale(instant)} and ${variants.preSalePriceKurus} > ${variants.salePriceKurus}
    then ${variants.preSalePriceKurus} end`;
}

/** The lowest price of the `variants` row in the 10 days before `instant`; null without any history. */
export function selectLowestPriceBefore(instant: Instant): SQL<number | null> {
  const isInWindow = sql`${variantPrices.variantId} = ${variants.id}
    and ${variantPrices.startsAt} < ${instant}
    and coalesce(${variantPrices.endsAt}, 'infinity') > ${instant}::timestamptz - ${PREVIOUS_PRICE_WINDOW}`;
  return sql`(select min(${variantPrices.priceKurus}) from ${variantPrices} where ${isInWindow})`;
}
