import { addDays } from 'date-fns/addDays';
import type { SaleBody, StaffProduct, StaffVariant } from '../../api/staffProducts';
import { getShopDayEnd, getShopDayStart, toShopDay } from '../../i18n/dates';
import { formatKurusInput, parseKurus } from '../../lib/parseKurus';
import type { PriceChange } from './confirmPriceCuts';

const DEFAULT_DURATION_DAYS = 7;

export interface SaleFormValues {
  /** The sale price as typed, by variant id; empty for a variant that is not in the sale. */
  prices: Record<string, string>;
  startDay: string;
  endDay: string;
  notify: boolean;
}

export function toSaleFormValues({ variants, sale }: StaffProduct, now: Date): SaleFormValues {
  const priceEntries = variants.map(
    ({ id, salePriceKurus }) => [id, sale && salePriceKurus ? formatKurusInput(salePriceKurus) : ''] as const,
  );
  return {
    prices: Object.fromEntries(priceEntries),
    startDay: toShopDay(sale?.startsAt ?? now),
    endDay: toShopDay(sale?.endsAt ?? addDays(now, DEFAULT_DURATION_DAYS - 1)),
    notify: sale?.notify ?? false,
  };
}

/** The sale covers both days whole; the server starts one whose first day has begun at once. */
export function toSaleBody({ prices, startDay, endDay, notify }: SaleFormValues): SaleBody {
  return {
    startsAt: getShopDayStart(startDay).toISOString(),
    endsAt: getShopDayEnd(endDay).toISOString(),
    prices: Object.entries(prices).flatMap(([variantId, text]) => {
      const salePriceKurus = parseKurus(text).kurus;
      return salePriceKurus ? { variantId, salePriceKurus } : [];
    }),
    notify,
  };
}

/** Rounds down, so that the discount is at least `percent`. */
export const applyDiscount = (priceKurus: number, percent: number) => Math.floor((priceKurus * (100 - percent)) / 100);

/** The sale prices that differ from the saved ones, each against its regular price. */
export function listNewSalePrices(variants: StaffVariant[], prices: SaleFormValues['prices']): PriceChange[] {
  return variants.flatMap(({ id, label, priceKurus, salePriceKurus }) => {
    const toKurus = parseKurus(prices[id] ?? '').kurus;
    return toKurus && toKurus !== salePriceKurus ? { label, fromKurus: priceKurus, toKurus } : [];
  });
}

/** The price that `salePriceKurus` is measured against. A changed price starts a new sale, which counts the running one. */
export function getReferencePriceKurus(variant: StaffVariant, salePriceKurus: number): number {
  if (salePriceKurus === variant.salePriceKurus) return variant.lowestRecentPriceKurus;
  return Math.min(variant.lowestRecentPriceKurus, variant.currentPriceKurus);
}
