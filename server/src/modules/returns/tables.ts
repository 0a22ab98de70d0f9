import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { orderLines, orders } from '../orders/tables.ts';

export const RETURN_STATUSES = ['requested', 'accepted', 'refused'] as const;
export const RETURN_REASONS = ['changed_mind', 'wrong_size', 'damaged', 'wrong_item', 'other'] as const;

export const returns = pgTable(
  'returns',
  {
    id: createIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text({ enum: RETURN_STATUSES }).notNull().default('requested'),
    reason: text({ enum: RETURN_REASONS }).notNull(),
    comment: text(),
    /** Where the refund of a transfer or cash order goes. */
    iban: text(),
    /** Set on acceptance. */
    refundKurus: integer(),
    isRestocked: boolean().notNull().default(false),
    refusalReason: text(),
    createdAt: createTimestampColumn().notNull(),
    resolvedAt: createTimestampColumn(),
  },
  (table) => [
    check('returns_status_check', isOneOf(table.status, RETURN_STATUSES)),
    index().on(table.orderId),
    index('returns_requested_index')
      .on(table.orderId)
      .where(sql`${table.status} = 'requested'`),
  ],
);

export const returnLines = pgTable(
  'return_lines',
  {
    returnId: uuid()
      .notNull()
      .references(() => returns.id),
    orderLineId: uuid()
      .notNull()
      .references(() => orderLines.id),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.returnId, table.orderLineId] }),
    check('return_lines_qty_check', sql`${table.qty} > 0`),
  ],
);

export type Return = typeof returns.$inferSelect;
