import { calculateOrderPoints } from '../points/pointsRules.ts';
import type { Coupon } from '../points/tables.ts';
import {
  calculateCouponSaving,
  calculateTotals,
  COD_FEE_KURUS,
  FREE_SHIPPING_THRESHOLD_KURUS,
} from './calculateTotals.ts';
import type { Quote, QuoteCoupon, QuoteLine, QuoteRequest } from './schemas.ts';

function evaluateCoupon(coupon: Coupon, subtotalKurus: number): QuoteCoupon {
  const savingKurus = calculateCouponSaving(subtotalKurus, coupon);
  if (savingKurus > 0) return { ...coupon, savingKurus, problem: null };
  if (subtotalKurus === 0) return { ...coupon, savingKurus, problem: 'unavailable' };
  const problem = coupon.kind === 'free_shipping' ? 'shipping_already_free' : 'would_lose_free_shipping';
  return { ...coupon, savingKurus, problem };
}

/** The one calculation behind both the cart's quote and the order that is placed. */
export function buildQuote(
  lines: QuoteLine[],
  usableCoupons: Coupon[],
  { couponId, paymentMethod }: Omit<QuoteRequest, 'lines'>,
): Quote {
  const subtotalKurus = lines.reduce((sum, line) => sum + line.lineTotalKurus, 0);
  const coupons = usableCoupons.map((coupon) => evaluateCoupon(coupon, subtotalKurus));
  const requestedCoupon = coupons.find((coupon) => coupon.id === couponId);
  const appliedCoupon = requestedCoupon?.problem ? undefined : requestedCoupon;
  const totals = calculateTotals(subtotalKurus, paymentMethod, appliedCoupon);
  const remainingKurus = Math.max(0, FREE_SHIPPING_THRESHOLD_KURUS - subtotalKurus + totals.discountKurus);
  return {
    ...totals,
    lines,
    isOrderable: lines.length > 0 && lines.every((line) => line.problem === null),
    earnedPoints: calculateOrderPoints(totals),
    freeShipping: {
      thresholdKurus: FREE_SHIPPING_THRESHOLD_KURUS,
      remainingKurus: appliedCoupon?.kind === 'free_shipping' ? 0 : remainingKurus,
    },
    codFeeOptionKurus: COD_FEE_KURUS,
    coupons,
    appliedCouponId: appliedCoupon?.id ?? null,
    couponProblem: couponId && !requestedCoupon ? 'unavailable' : (requestedCoupon?.problem ?? null),
  };
}
