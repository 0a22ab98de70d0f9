import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  },
  (table) => [index().on(table.userId)],
);
