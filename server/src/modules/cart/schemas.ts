import { z } from 'zod';
import { idField } from '../../http/fields.ts';
import { imageSchema } from '../media/schemas.ts';
import { PAYMENT_METHODS } from '../orders/tables.ts';
import { couponSchema } from '../points/schemas.ts';

export const MAX_LINE_QTY = 10;
export const MAX_LINE_COUNT = 50;

export const cartLineSchema = z.object({ variantId: idField, qty: z.int().min(1).max(MAX_LINE_QTY) });

export const totalsFields = {
  subtotalKurus: z.int(),
  discountKurus: z.int(),
  shippingKurus: z.int(),
  codFeeKurus: z.int(),
  totalKurus: z.int(),
};

export const quoteRequestSchema = z.object({
  lines: z.array(cartLineSchema).max(MAX_LINE_COUNT),
  couponId: idField.nullish(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
});

const quoteLineSchema = z
  .object({
    variantId: z.string(),
    productId: z.string().nullable().meta({ description: 'Null for an unknown variant' }),
    title: z.string(),
    variantLabel: z.string(),
    image: z.union([imageSchema, z.null()]),
    qty: z.int(),
    unitPriceKurus: z.int(),
    lineTotalKurus: z.int(),
    stock: z.int(),
    maxQty: z.int().meta({ description: 'The largest qty that can be ordered' }),
    problem: z
      .enum(['unavailable', 'out_of_stock', 'insufficient_stock'])
      .nullable()
      .meta({ description: 'An unavailable or out_of_stock line is left out of the totals' }),
  })
  .meta({ id: 'QuoteLine' });

const couponProblemField = z.enum(['unavailable', 'shipping_already_free', 'would_lose_free_shipping']).nullable();

const quoteCouponSchema = z
  .object({
    ...couponSchema.shape,
    savingKurus: z.int().meta({ description: 'By how much this coupon lowers the total of this cart' }),
    problem: couponProblemField,
  })
  .meta({ id: 'QuoteCoupon' });

export const quoteSchema = z
  .object({
    ...totalsFields,
    lines: z.array(quoteLineSchema),
    isOrderable: z.boolean().meta({ description: 'The cart has lines, and none has a problem' }),
    earnedPoints: z.int(),
    freeShipping: z.object({ thresholdKurus: z.int(), remainingKurus: z.int() }),
    codFeeOptionKurus: z.int().meta({ description: 'The fee that choosing cash on delivery adds' }),
    coupons: z.array(quoteCouponSchema).meta({ description: "The user's usable coupons, soonest expiry first" }),
    appliedCouponId: z.string().nullable(),
    couponProblem: couponProblemField.meta({ description: 'Why the requested coupon is not applied' }),
  })
  .meta({ id: 'Quote' });

export type CartLine = z.output<typeof cartLineSchema>;
export type QuoteRequest = z.output<typeof quoteRequestSchema>;
export type Quote = z.output<typeof quoteSchema>;
export type QuoteLine = Quote['lines'][number];
export type QuoteCoupon = Quote['coupons'][number];
