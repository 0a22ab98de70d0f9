import { z } from 'zod';
import { createTextField, timestampField } from '../../http/fields.ts';
import { COUPON_KINDS, POINTS_REASONS } from './tables.ts';

export const idempotencyKeyField = createTextField(1, 100);

export const couponSchema = z
  .object({
    id: z.string(),
    kind: z.enum(COUPON_KINDS),
    amountKurus: z.int().nullable(),
    code: z.string(),
    expiresAt: timestampField,
  })
  .meta({ id: 'Coupon' });

export const redemptionSchema = z.object({ kind: z.enum(COUPON_KINDS), idempotencyKey: idempotencyKeyField });

const rewardSchema = z
  .object({
    kind: z.enum(COUPON_KINDS),
    amountKurus: z.int().nullable(),
    costPoints: z.int(),
    missingPoints: z.int().meta({ description: '0 when the balance covers the cost' }),
    validityDays: z.int(),
  })
  .meta({ id: 'Reward' });

export const pointsSummarySchema = z
  .object({
    balance: z.int(),
    pendingPoints: z.int().meta({ description: 'The points of orders that are being prepared or shipped' }),
    kurusPerPoint: z.int(),
    rewards: z.array(rewardSchema),
    coupons: z.array(couponSchema).meta({ description: 'Unused and unexpired, soonest expiry first' }),
  })
  .meta({ id: 'PointsSummary' });

export const pointsEntrySchema = z
  .object({
    id: z.string(),
    delta: z.int(),
    reason: z.enum(POINTS_REASONS),
    orderId: z.string().nullable(),
    orderReference: z.string().nullable(),
    couponKind: z.enum(COUPON_KINDS).nullable(),
    createdAt: timestampField,
  })
  .meta({ id: 'PointsEntry' });

export type Redemption = z.output<typeof redemptionSchema>;
export type PointsSummary = z.output<typeof pointsSummarySchema>;
export type PointsEntry = z.output<typeof pointsEntrySchema>;
