import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { LANGUAGES } from '../../lib/language.ts';

export const CONSENT_TOPICS = ['products', 'discounts', 'campaigns', 'orders'] as const;
export type NotificationPreferences = Record<(typeof CONSENT_TOPICS)[number], boolean>;

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** Empty until the user enters one after the first sign-in. */
    displayName: text().notNull().default(''),
    email: text().unique(),
    phone: text().unique(),
    // Null for the identifier that created the account. A replacement keeps the value.
    emailAddedAt: createTimestampColumn(),
    phoneAddedAt: createTimestampColumn(),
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
    index()
      .on(table.deletionRequestedAt)
      .where(sql`${table.deletionRequestedAt} is not null`),
  ],
);

export type User = typeof users.$inferSelect;

/** The record of each change to `notifPrefs`, which proves a user's consent to marketing messages. */
export const consentChanges = pgTable(
  'consent_changes',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topic: text({ enum: CONSENT_TOPICS }).notNull(),
    isEnabled: boolean().notNull(),
    textVersion: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [check('consent_changes_topic_check', isOneOf(table.topic, CONSENT_TOPICS)), index().on(table.userId)],
);
