import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { LANGUAGES } from '../../lib/language.ts';

export type NotificationPreferences = Record<'products' | 'discounts' | 'campaigns' | 'orders', boolean>;

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** Empty until the user enters one after the first sign-in. */
    displayName: text().notNull().default(''),
    email: text().unique(),
    phone: text().unique(),
    language: text({ enum: LANGUAGES }).notNull().default('tr'),
    isStaff: boolean().notNull().default(false),
    pointsBalance: integer().notNull().default(0),
    // Marketing topics require opt-in.
    notifPrefs: jsonb()
      .$type<NotificationPreferences>()
      .notNull()
      .default({ products: false, discounts: false, campaigns: false, orders: true }),
    createdAt: createTimestampColumn().notNull(),
    deletionRequestedAt: createTimestampColumn(),
  },
  (table) => [
    check('users_points_balance_check', sql`${table.pointsBalance} >= 0`),
    check('users_language_check', isOneOf(table.language, LANGUAGES)),
    index('users_staff_index')
      .on(table.id)
      .where(sql`${table.isStaff}`),
  ],
);

export type User = typeof users.$inferSelect;
