import { and, gt, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { selectCurrentPrice, selectLowestPriceBefore } from './prices.ts';
import { variantPrices, variants } from './tables.ts';

/** Rewrites the price history of `variantIds` from `now` on. Call it after changing a regular price or a sale. */
export async function recordPrices(executor: QueryExecutor, variantIds: string[], now: Date): Promise<void> {
  const isOwnPeriod = inArray(variantPrices.variantId, variantIds);
  await executor.delete(variantPrices).where(and(isOwnPeriod, gte(variantPrices.startsAt, now)));
  await executor
    .update(variantPrices)
    .set({ endsAt: now })
    .where(and(isOwnPeriod, or(isNull(variantPrices.endsAt), gt(variantPrices.endsAt, now))));
  await executor.execute(sql`
    insert into variant_prices (variant_id, starts_at, ends_at, price_kurus)
    select variants.id, period.starts_at,
      lead(period.starts_at) over (partition by variants.id order by period.starts_at),
      ${selectCurrentPrice(sql`period.starts_at`)}
    from variants,
      lateral (select ${now}::timestamptz union select sale_starts_at union select sale_ends_at) period (starts_at)
    where ${inArray(variants.id, variantIds)} and period.starts_at >= ${now}`);
  await executor
    .update(variants)
    .set({ preSalePriceKurus: selectLowestPriceBefore(variants.saleStartsAt) })
    .where(inArray(variants.id, variantIds));
}
