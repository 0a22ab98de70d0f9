import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../db/columns.ts';
import { users } from '../users/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
    /** The default gives the sessions that predate this column a full idle period. */
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** One row per recipient, so only the newest code is valid. */
export const verificationCodes = pgTable('verification_codes', {
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  resendAt: createTimestampColumn().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
