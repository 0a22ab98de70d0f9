import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { orders } from '../orders/tables.ts';
import { users } from '../users/tables.ts';

export const COUPON_KINDS = ['amount', 'free_shipping'] as const;
export const POINTS_REASONS = ['order', 'redeem', 'reversal'] as const;

export type CouponKind = (typeof COUPON_KINDS)[number];

export const coupons = pgTable(
  'coupons',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: COUPON_KINDS }).notNull(),
    amountKurus: integer(),
    code: text().notNull(),
    usedOrderId: uuid().references(() => orders.id),
    idempotencyKey: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('coupons_kind_check', isOneOf(table.kind, COUPON_KINDS)),
    check('coupons_amount_check', sql`(${table.kind} = 'amount') = (${table.amountKurus} is not null)`),
    uniqueIndex().on(table.userId, table.idempotencyKey),
  ],
);

export const pointsEntries = pgTable(
  'points_entries',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    delta: integer().notNull(),
    reason: text({ enum: POINTS_REASONS }).notNull(),
    orderId: uuid().references(() => orders.id),
    /** The reward of a `redeem` entry. */
    couponKind: text({ enum: COUPON_KINDS }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('points_entries_reason_check', isOneOf(table.reason, POINTS_REASONS)),
    index().on(table.userId, table.createdAt, table.id),
    uniqueIndex('points_entries_award_index')
      .on(table.orderId)
      .where(sql`${table.reason} = 'order'`),
  ],
);

export type Coupon = typeof coupons.$inferSelect;
