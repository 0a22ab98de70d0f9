import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { DECLINE_REASONS } from '../../adapters/payment/PaymentProvider.ts';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { orders } from '../orders/tables.ts';

/** `authorizing`: the charge was requested and its result is not stored yet. */
export const ATTEMPT_STATUSES = ['awaiting_bank', 'authorizing', 'succeeded', 'failed'] as const;
export const PAYMENT_FAILURE_REASONS = [...DECLINE_REASONS, 'cart_changed', 'order_not_payable'] as const;

/** `submitted`: the card refund was requested and its result is not stored yet. */
export const REFUND_STATUSES = ['pending', 'submitted', 'succeeded', 'failed'] as const;
export const REFUND_METHODS = ['card', 'bank_transfer'] as const;
export const REFUND_REASONS = ['cancellation', 'return', 'duplicate_payment', 'late_transfer'] as const;

export type PaymentFailureReason = (typeof PAYMENT_FAILURE_REASONS)[number];

/** One try at paying an order by card. It holds no card field. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: createIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text({ enum: ATTEMPT_STATUSES }).notNull(),
    providerPaymentId: text(),
    failureReason: text({ enum: PAYMENT_FAILURE_REASONS }),
    createdAt: createTimestampColumn().notNull(),
    /** When a sweep next reads this payment from the provider: an unknown or unverified result, or a fraud review. */
    reconcileAt: createTimestampColumn(),
    /** Whether staff were notified that the result of this charge is unknown. */
    isReportedToStaff: boolean().notNull().default(false),
    /** Whether `status` is what staff read in the provider's panel, which its API has not answered about yet. */
    isUnverified: boolean().notNull().default(false),
  },
  (table) => [
    check('payment_attempts_status_check', isOneOf(table.status, ATTEMPT_STATUSES)),
    index().on(table.orderId, table.createdAt),
    uniqueIndex('payment_attempts_authorizing_index')
      .on(table.orderId)
      .where(sql`${table.status} = 'authorizing'`),
    index()
      .on(table.reconcileAt)
      .where(sql`${table.reconcileAt} is not null`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: createIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** The charge that a card refund reverses. */
    paymentAttemptId: uuid().references(() => paymentAttempts.id),
    method: text({ enum: REFUND_METHODS }).notNull(),
    reason: text({ enum: REFUND_REASONS }).notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull().default('pending'),
    amountKurus: integer().notNull(),
    iban: text(),
    /** The provider's error code, or `result_unknown`. */
    failureCode: text(),
    createdAt: createTimestampColumn().notNull(),
    /** When a sweep next submits or reconciles this card refund. */
    processAt: createTimestampColumn(),
    completedAt: createTimestampColumn(),
  },
  (table) => [
    check('refunds_status_check', isOneOf(table.status, REFUND_STATUSES)),
    check('refunds_amount_check', sql`${table.amountKurus} > 0`),
    index().on(table.orderId),
    uniqueIndex('refunds_submitted_index')
      .on(table.paymentAttemptId)
      .where(sql`${table.status} = 'submitted'`),
    index('refunds_open_index')
      .on(table.orderId)
      .where(sql`${table.status} <> 'succeeded'`),
    index()
      .on(table.processAt)
      .where(sql`${table.processAt} is not null`),
  ],
);

export type PaymentAttempt = typeof paymentAttempts.$inferSelect;
export type Refund = typeof refunds.$inferSelect;
