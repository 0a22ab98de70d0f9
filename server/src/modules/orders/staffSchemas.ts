import { z } from 'zod';
import { createTextField } from '../../http/fields.ts';
import { pageQuery } from '../../http/pagination.ts';
import { staffRefundSchema, unknownChargeSchema } from '../payments/schemas.ts';
import { carrierIdField } from '../settings/schemas.ts';
import { orderEventSchema, orderSchema, orderSummarySchema } from './schemas.ts';
import { ACTOR_ROLES, ORDER_STATUSES } from './tables.ts';

/** `returns`: a return request awaits a decision. `refunds`: a refund is not completed. */
const BOARD_FILTERS = ['open', ...ORDER_STATUSES, 'returns', 'refunds', 'all'] as const;

export const boardQuery = pageQuery.extend({
  filter: z.enum(BOARD_FILTERS).default('all'),
  query: createTextField(0, 80).optional().meta({ description: 'Part of a reference, name or phone number' }),
});

export const boardCountsSchema = z
  .object({
    open: z.int(),
    pending_payment: z.int(),
    preparing: z.int(),
    shipped: z.int(),
    returns: z.int(),
    refunds: z.int(),
  })
  .meta({ id: 'OrderBoardCounts', description: 'Each count stops at 1000' });

const trackingNoField = z
  .string()
  .max(80)
  .transform((value) => value.replaceAll(/\s/g, ''))
  .refine((value) => /^[A-Za-z0-9-]{1,40}$/.test(value), {
    error: 'must have 1 to 40 letters, digits or hyphens',
    params: { reason: 'tracking_number_invalid' },
  });

export const shipmentSchema = z.object({ carrier: carrierIdField, trackingNo: trackingNoField });

export const transitionSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  ...shipmentSchema.partial().shape,
  restock: z.boolean().default(false).meta({ description: 'For `returned`: whether the goods go back into stock' }),
  note: createTextField(0, 300).optional().meta({ description: 'Shown to the shopper' }),
});

const staffFields = {
  customerName: z.string(),
  isUnderFraudReview: z.boolean(),
  hasOpenReturn: z.boolean(),
  hasOpenRefund: z.boolean(),
  hasUnknownCharge: z.boolean(),
  allowedActions: z.array(
    z.enum(['confirm_transfer', 'ship', 'deliver', 'correct_tracking', 'cancel', 'return_parcel', 'refund']),
  ),
};

export const staffOrderSummarySchema = z
  .object({ ...orderSummarySchema.shape, ...staffFields })
  .meta({ id: 'StaffOrderSummary' });

const staffOrderEventSchema = z
  .object({ ...orderEventSchema.shape, actorRole: z.enum(ACTOR_ROLES), actorName: z.string().nullable() })
  .meta({ id: 'StaffOrderEvent' });

export const staffOrderSchema = z
  .object({
    ...orderSchema.shape,
    ...staffFields,
    timeline: z.array(staffOrderEventSchema),
    refunds: z.array(staffRefundSchema),
    unknownCharge: z.union([unknownChargeSchema, z.null()]),
    canRecordLateTransfer: z.boolean(),
    refundableKurus: z.int().meta({ description: 'What cancelling or returning the whole order would refund' }),
  })
  .meta({ id: 'StaffOrder' });

export type BoardQuery = z.output<typeof boardQuery>;
export type BoardCounts = z.output<typeof boardCountsSchema>;
export type Shipment = z.output<typeof shipmentSchema>;
export type Transition = z.output<typeof transitionSchema>;
export type StaffOrderSummary = z.output<typeof staffOrderSummarySchema>;
export type StaffOrderDetail = z.output<typeof staffOrderSchema>;
