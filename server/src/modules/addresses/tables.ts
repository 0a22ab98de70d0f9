import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../db/columns.ts';
import { users } from '../users/tables.ts';

export const addresses = pgTable(
  'addresses',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    fullName: text().notNull(),
    phone: text().notNull(),
    city: text().notNull(),
    district: text().notNull(),
    line: text().notNull(),
    postalCode: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type Address = typeof addresses.$inferSelect;
