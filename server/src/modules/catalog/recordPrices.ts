import { and, gt, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { selectCurrentPrice, selectLowestPriceBefore } from './prices.ts';
import { variantPrices, variants } from './tables.ts';

async function truncateHistory(executor: QueryExecutor, variantIds: string[], now: Date): Promise<void> {
  const isOwnPeriod = inArray(variantPrices.variantId, variantIds);
  await executor.delete(variantPrices).where(and(isOwnPeriod, gte(variantPrices.startsAt, now)));
  await executor
    .update(variantPrices)
    .set({ endsAt: now })
    .where(and(isOwnPeriod, or(isNull(variantPrices.endsAt), gt(variantPrices.endsAt, now))));
}

async function insertPlannedPeriods(executor: QueryExecutor, variantIds: string[], now: Date): Promise<void> {
  await executor.execute(sql`
    insert into variant_prices (variant_id, starts_at, ends_at, price_kurus)
    select variants.id, period.starts_at,
      lead(period.starts_at) over (partition by variants.id order by period.starts_at),
      ${selectCurrentPrice(sql`period.starts_at`)}
    from variants,
      lateral (select ${now}::timestamptz union select sale_starts_at union select sale_ends_at) period (starts_at)
    where ${inArray(variants.id, variantIds)} and period.starts_at >= ${now}`);
}

/** Joins the periods that meet at `now` with the same price, so that the history lists only changes of price. */
async function mergeEqualPeriods(executor: QueryExecutor, variantIds: string[], now: Date): Promise<void> {
  await executor.execute(sql`
    with later as (
      delete from variant_prices using variant_prices earlier
      where ${inArray(variantPrices.variantId, variantIds)} and variant_prices.starts_at = ${now}
        and earlier.variant_id = variant_prices.variant_id and earlier.ends_at = ${now}
        and earlier.price_kurus = variant_prices.price_kurus
      returning variant_prices.variant_id, variant_prices.ends_at
    )
    update variant_prices set ends_at = later.ends_at
    from later where variant_prices.variant_id = later.variant_id and variant_prices.ends_at = ${now}`);
}

/** Rewrites the price history of `variantIds` from `now` on. Call it after changing a regular price or a sale. */
export async function recordPrices(executor: QueryExecutor, variantIds: string[], now: Date): Promise<void> {
  await truncateHistory(executor, variantIds, now);
  await insertPlannedPeriods(executor, variantIds, now);
  await mergeEqualPeriods(executor, variantIds, now);
  await executor
    .update(variants)
    .set({ preSalePriceKurus: selectLowestPriceBefore(variants.saleStartsAt) })
    .where(inArray(variants.id, variantIds));
}
