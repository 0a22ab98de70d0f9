import { z } from 'zod';
import { idField, timestampField } from '../../http/fields.ts';
import { pageQuery } from '../../http/pagination.ts';
import { addressSchema } from '../addresses/schemas.ts';
import { cartLineSchema, MAX_LINE_COUNT, totalsFields } from '../cart/schemas.ts';
import { imageSchema } from '../media/schemas.ts';
import { paymentAttemptSchema, refundSchema } from '../payments/schemas.ts';
import { idempotencyKeyField } from '../points/schemas.ts';
import { returnSchema } from '../returns/schemas.ts';
import { bankAccountSchema, ibanField } from '../settings/schemas.ts';
import {
  CANCELLATION_REASONS,
  ORDER_EVENT_TYPES,
  ORDER_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
} from './tables.ts';

/** ₺10.000.000, which keeps every amount within a PostgreSQL integer. */
const MAX_TOTAL_KURUS = 1_000_000_000;
const amountField = z.int().min(0).max(MAX_TOTAL_KURUS);

export const documentsRequestSchema = z.object({
  lines: z.array(cartLineSchema).min(1).max(MAX_LINE_COUNT),
  addressId: idField,
  paymentMethod: z.enum(PAYMENT_METHODS),
  couponId: idField.nullish(),
});

export const orderRequestSchema = documentsRequestSchema.extend({
  lines: z
    .array(cartLineSchema.extend({ unitPriceKurus: amountField }))
    .min(1)
    .max(MAX_LINE_COUNT),
  expectedTotalKurus: amountField,
  termsAccepted: z.literal(true),
  idempotencyKey: idempotencyKeyField,
});

export const ownOrdersQuery = pageQuery.extend({
  idempotencyKey: idempotencyKeyField
    .optional()
    .meta({ description: 'Finds the order of a request whose response was lost' }),
});

export const cancellationSchema = z.object({ refundIban: ibanField.optional() });

export const orderDocumentsSchema = z
  .object({ preInformationForm: z.string(), distanceSalesContract: z.string() })
  .meta({
    id: 'OrderDocuments',
    description: 'Plain text. Blank lines separate sections; the first line of each is its heading.',
  });

export const orderSummarySchema = z
  .object({
    id: z.string(),
    reference: z.string(),
    status: z.enum(ORDER_STATUSES),
    paymentMethod: z.enum(PAYMENT_METHODS),
    paymentStatus: z.enum(PAYMENT_STATUSES),
    totalKurus: z.int(),
    itemCount: z.int(),
    firstLineTitle: z.string(),
    images: z.array(imageSchema).meta({ description: 'Of the first 3 lines' }),
    paymentDeadline: timestampField.nullable().meta({ description: 'When an unpaid order is cancelled' }),
    createdAt: timestampField,
  })
  .meta({ id: 'OrderSummary' });

const orderLineSchema = z
  .object({
    id: z.string(),
    variantId: z.string(),
    productId: z.string(),
    titleSnapshot: z.string(),
    variantLabel: z.string(),
    image: z.union([imageSchema, z.null()]),
    unitPriceKurus: z.int(),
    qty: z.int(),
    lineTotalKurus: z.int(),
    returnedQty: z.int(),
    returnableQty: z.int().meta({ description: 'Neither returned nor part of an open return request' }),
  })
  .meta({ id: 'OrderLine' });

export const orderEventSchema = z
  .object({
    id: z.int(),
    type: z.enum(ORDER_EVENT_TYPES),
    status: z.enum(ORDER_STATUSES),
    note: z.string().nullable(),
    at: timestampField,
  })
  .meta({ id: 'OrderEvent' });

const addressSnapshotSchema = addressSchema.omit({ id: true }).meta({ id: 'AddressSnapshot' });

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    ...totalsFields,
    refundedKurus: z.int(),
    cancellationReason: z.enum(CANCELLATION_REASONS).nullable(),
    couponId: z.string().nullable(),
    addressSnapshot: addressSnapshotSchema,
    lines: z.array(orderLineSchema),
    timeline: z.array(orderEventSchema).meta({ description: 'Oldest first' }),
    carrier: z.string().nullable(),
    carrierName: z.string().nullable(),
    trackingNo: z.string().nullable(),
    trackingUrl: z.string().nullable(),
    earnedPoints: z.int().meta({ description: 'For the goods that are not returned; granted on delivery' }),
    pointsAwarded: z.boolean(),
    bankAccount: z.union([bankAccountSchema, z.null()]).meta({ description: 'Set while a transfer is awaited' }),
    lastPayment: z.union([paymentAttemptSchema, z.null()]),
    returnDeadline: timestampField.nullable(),
    isRefundIbanRequired: z.boolean().meta({ description: 'A refund of this order is sent to an IBAN' }),
    returns: z.array(returnSchema),
    refunds: z.array(refundSchema),
    allowedActions: z.array(z.enum(['pay', 'cancel', 'request_return', 'provide_iban'])),
  })
  .meta({ id: 'Order' });

export type DocumentsRequest = z.output<typeof documentsRequestSchema>;
export type OwnOrdersQuery = z.output<typeof ownOrdersQuery>;
export type OrderRequest = z.output<typeof orderRequestSchema>;
export type OrderDocuments = z.output<typeof orderDocumentsSchema>;
export type OrderSummary = z.output<typeof orderSummarySchema>;
export type OrderDetail = z.output<typeof orderSchema>;
