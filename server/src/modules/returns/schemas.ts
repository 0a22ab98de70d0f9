import { z } from 'zod';
import { createTextField, idField, timestampField } from '../../http/fields.ts';
import { MAX_LINE_COUNT, MAX_LINE_QTY } from '../cart/schemas.ts';
import { ibanField } from '../settings/schemas.ts';
import { RETURN_REASONS, RETURN_STATUSES } from './tables.ts';

const returnLineSchema = z.object({ orderLineId: idField, qty: z.int().min(1).max(MAX_LINE_QTY) });

export const returnQuoteRequestSchema = z.object({
  lines: z
    .array(returnLineSchema)
    .min(1)
    .max(MAX_LINE_COUNT)
    .refine((lines) => new Set(lines.map((line) => line.orderLineId)).size === lines.length, {
      error: 'must name each orderLineId once',
    }),
});

export const returnQuoteSchema = z
  .object({ refundKurus: z.int(), reversedPoints: z.int() })
  .meta({ id: 'ReturnQuote' });

export const returnRequestSchema = returnQuoteRequestSchema.extend({
  reason: z.enum(RETURN_REASONS),
  comment: createTextField(0, 500).optional(),
  iban: ibanField.optional().meta({ description: 'For an order with isRefundIbanRequired' }),
});

export const returnDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), restock: z.boolean() }),
  z.object({ status: z.literal('refused'), refusalReason: createTextField(3, 300) }),
]);

export const returnSchema = z
  .object({
    id: z.string(),
    status: z.enum(RETURN_STATUSES),
    reason: z.enum(RETURN_REASONS),
    comment: z.string().nullable(),
    lines: z.array(z.object({ orderLineId: z.string(), qty: z.int() })),
    refundKurus: z.int().meta({ description: 'While requested, the amount that accepting it now would refund' }),
    refusalReason: z.string().nullable(),
    createdAt: timestampField,
    resolvedAt: timestampField.nullable(),
  })
  .meta({ id: 'Return' });

export type ReturnLine = z.output<typeof returnLineSchema>;
export type ReturnQuote = z.output<typeof returnQuoteSchema>;
export type ReturnRequest = z.output<typeof returnRequestSchema>;
export type ReturnDecision = z.output<typeof returnDecisionSchema>;
