import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';
import { idField } from '../../http/fields.ts';
import { imageSchema } from '../media/schemas.ts';

const MAX_EXPORT_DAY_COUNT = 366;

export const overviewSchema = z
  .object({
    setupSteps: z.array(
      z.object({
        id: z.enum(['seller', 'product', 'bankAccount', 'cardPayment']),
        isRequired: z.boolean(),
        isDone: z.boolean(),
      }),
    ),
    taskCounts: z.object({
      ordersToShip: z.int(),
      awaitedTransfers: z.int(),
      unknownCharges: z.int().meta({ description: 'Card orders whose charge iyzico has not answered about' }),
      requestedReturns: z.int(),
      failedRefunds: z.int(),
      manualRefunds: z.int(),
      pendingSpots: z.int(),
      spotReports: z.int(),
      lowStockProducts: z.int(),
    }),
  })
  .meta({ id: 'StaffOverview' });

export const salesQuery = z.object({ dayCount: z.enum(['7', '30']).default('7').transform(Number) });

const salesTotalsSchema = z.object({ salesKurus: z.int(), orderCount: z.int() });

export const salesReportSchema = salesTotalsSchema
  .extend({
    averageOrderKurus: z.int(),
    days: z.array(salesTotalsSchema.extend({ date: z.iso.date() })),
    bestSellers: z.array(
      z.object({
        productId: idField,
        title: z.string(),
        brand: z.string(),
        image: z.union([imageSchema, z.null()]),
        soldQty: z.int(),
        salesKurus: z.int(),
      }),
    ),
  })
  .meta({ id: 'SalesReport' });

const dateField = z.iso.date().regex(/^2[01]/, 'year must be 2000 to 2199');

/** Both days are included, and begin at midnight in the shop's time zone. */
export const dateRangeQuery = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before from',
    params: { reason: 'range_reversed' },
  })
  .refine(({ from, to }) => differenceInCalendarDays(to, from) < MAX_EXPORT_DAY_COUNT, {
    path: ['to'],
    error: `must be within ${MAX_EXPORT_DAY_COUNT} days of from`,
    params: { reason: 'range_too_long' },
  });

export type Overview = z.output<typeof overviewSchema>;
export type SalesReport = z.output<typeof salesReportSchema>;
export type DateRange = z.output<typeof dateRangeQuery>;
