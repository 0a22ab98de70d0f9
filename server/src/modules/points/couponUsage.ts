import { addHours } from 'date-fns/addHours';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { coupons } from './tables.ts';

const MIN_RESTORED_VALIDITY_DAYS = 7;

export async function markCouponUsed(transaction: Transaction, couponId: string, orderId: string): Promise<void> {
  await transaction.update(coupons).set({ usedOrderId: orderId }).where(eq(coupons.id, couponId));
}

export async function restoreCoupon(transaction: Transaction, couponId: string, now: Date): Promise<void> {
  const expiresAt = sql`greatest(${coupons.expiresAt}, ${addHours(now, MIN_RESTORED_VALIDITY_DAYS * 24)})`;
  await transaction.update(coupons).set({ usedOrderId: null, expiresAt }).where(eq(coupons.id, couponId));
}
