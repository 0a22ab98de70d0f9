import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { sessions } from '../auth/tables.ts';
import { users } from '../users/tables.ts';
import { MARKETING_TOPICS, TOPICS } from './topics.ts';

export const PLATFORMS = ['ios', 'android'] as const;

export const INBOX_RETENTION = sql.raw(`interval '${SHOP_RULES.inboxRetentionDays} days'`);

/** A session has at most one device, which is deleted with the session. */
export const devices = pgTable(
  'devices',
  {
    id: createIdColumn(),
    token: text().notNull().unique(),
    platform: text({ enum: PLATFORMS }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    registeredAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('devices_platform_check', isOneOf(table.platform, PLATFORMS)),
    index().on(table.userId),
    index().on(table.sessionId),
  ],
);

/** One message to every subscriber of a topic, written to their inboxes in batches. */
export const broadcasts = pgTable(
  'broadcasts',
  {
    id: createIdColumn(),
    topic: text({ enum: MARKETING_TOPICS }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    deepLink: text(),
    /** The highest user id of the committed batches; the next batch starts after it. */
    lastUserId: uuid(),
    recipientCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
    completedAt: createTimestampColumn(),
  },
  (table) => [
    check('broadcasts_topic_check', isOneOf(table.topic, MARKETING_TOPICS)),
    index().on(table.createdAt, table.id),
    index('broadcasts_incomplete_index')
      .on(table.id)
      .where(sql`${table.completedAt} is null`),
  ],
);

/** The inbox. */
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    broadcastId: uuid().references(() => broadcasts.id),
    topic: text({ enum: TOPICS }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    deepLink: text(),
    sentAt: createTimestampColumn().notNull(),
    read: boolean().notNull().default(false),
    /** The default gives the entries that predate this column a full retention period. */
    expiresAt: createTimestampColumn()
      .notNull()
      .default(sql`now() + ${INBOX_RETENTION}`),
  },
  (table) => [
    check('notifications_topic_check', isOneOf(table.topic, TOPICS)),
    index().on(table.userId, table.sentAt, table.id),
    index().on(table.expiresAt),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    uniqueIndex('notifications_broadcast_user_index')
      .on(table.broadcastId, table.userId)
      .where(sql`${table.broadcastId} is not null`),
  ],
);

/** Inbox entries that have yet to be pushed. Keeping this state outside the job queue lets it survive a killed worker. */
export const pendingPushes = pgTable(
  'pending_pushes',
  {
    notificationId: uuid()
      .primaryKey()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    isBroadcast: boolean().notNull(),
    dueAt: createTimestampColumn().notNull(),
    attemptCount: integer().notNull().default(0),
    /** The devices that a retry skips. */
    completedDeviceIds: uuid().array().notNull().default([]),
  },
  (table) => [index().on(table.isBroadcast, table.dueAt)],
);

export type Device = typeof devices.$inferSelect;
export type Broadcast = typeof broadcasts.$inferSelect;
