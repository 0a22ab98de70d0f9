import type { CouponKind } from './tables.ts';

export const KURUS_PER_POINT = 1000;
export const COUPON_VALIDITY_DAYS = 90;

export const REWARDS: Record<CouponKind, { costPoints: number; amountKurus: number | null }> = {
  free_shipping: { costPoints: 300, amountKurus: null },
  amount: { costPoints: 500, amountKurus: 5000 },
};

/** `goodsKurus` is the price of the goods after any discount; delivery charges earn no points. */
export function calculateEarnedPoints(goodsKurus: number): number {
  return Math.floor(goodsKurus / KURUS_PER_POINT);
}

export function calculateOrderPoints(totals: { subtotalKurus: number; discountKurus: number }): number {
  return calculateEarnedPoints(totals.subtotalKurus - totals.discountKurus);
}
