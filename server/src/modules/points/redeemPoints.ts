import { randomInt } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { createKeyReuseError } from '../orders/orderErrors.ts';
import { lockUser } from '../users/lockUser.ts';
import { addPointsEntry } from './pointsLedger.ts';
import { COUPON_VALIDITY_DAYS, REWARDS } from './pointsRules.ts';
import type { Redemption } from './schemas.ts';
import { coupons, type Coupon } from './tables.ts';

const CODE_ALPHABET = 'ABCDEFGHJKLMNPRSTUVYZ23456789';
const CODE_LENGTH = 8;

/** The code only labels a coupon for people; requests name a coupon by its id. */
function generateCouponCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function redeemPoints(
  { database, clock }: ServerDependencies,
  userId: string,
  { kind, idempotencyKey }: Redemption,
): Promise<Coupon> {
  return database.transaction(async (transaction) => {
    const { pointsBalance } = await lockUser(transaction, userId);
    const [existingCoupon] = await transaction
      .select()
      .from(coupons)
      .where(and(eq(coupons.userId, userId), eq(coupons.idempotencyKey, idempotencyKey)));
    if (existingCoupon && existingCoupon.kind !== kind) throw createKeyReuseError();
    if (existingCoupon) return existingCoupon;

    const { costPoints, amountKurus } = REWARDS[kind];
    if (pointsBalance < costPoints) {
      throw new ApiError(400, 'insufficient_points', `kind ${kind} costs ${costPoints}; balance is ${pointsBalance}`);
    }
    const createdAt = clock.now();
    const expiresAt = addHours(createdAt, COUPON_VALIDITY_DAYS * 24);
    await addPointsEntry(transaction, { userId, delta: -costPoints, reason: 'redeem', couponKind: kind, createdAt });
    const rows = await transaction
      .insert(coupons)
      .values({ userId, kind, amountKurus, code: generateCouponCode(), idempotencyKey, createdAt, expiresAt })
      .returning();
    return getFirstRow(rows);
  });
}
