import type { PaymentMethod } from '../orders/tables.ts';
import type { Coupon } from '../points/tables.ts';

const SHIPPING_KURUS = 7500;
export const FREE_SHIPPING_THRESHOLD_KURUS = 150_000;
export const COD_FEE_KURUS = 3000;

export interface Totals {
  subtotalKurus: number;
  discountKurus: number;
  shippingKurus: number;
  codFeeKurus: number;
  totalKurus: number;
}

type CouponTerms = Pick<Coupon, 'kind' | 'amountKurus'>;

export function calculateTotals(subtotalKurus: number, paymentMethod?: PaymentMethod, coupon?: CouponTerms): Totals {
  const discountKurus = Math.min(coupon?.amountKurus ?? 0, subtotalKurus);
  const isShippingFree =
    subtotalKurus === 0 ||
    coupon?.kind === 'free_shipping' ||
    subtotalKurus - discountKurus >= FREE_SHIPPING_THRESHOLD_KURUS;
  const shippingKurus = isShippingFree ? 0 : SHIPPING_KURUS;
  const codFeeKurus = paymentMethod === 'cod' ? COD_FEE_KURUS : 0;
  const totalKurus = subtotalKurus - discountKurus + shippingKurus + codFeeKurus;
  return { subtotalKurus, discountKurus, shippingKurus, codFeeKurus, totalKurus };
}

/** By how much `coupon` lowers the total; 0 when it leaves the total unchanged or raises it. */
export function calculateCouponSaving(subtotalKurus: number, coupon: CouponTerms): number {
  const totalWithCoupon = calculateTotals(subtotalKurus, undefined, coupon).totalKurus;
  return Math.max(0, calculateTotals(subtotalKurus).totalKurus - totalWithCoupon);
}
