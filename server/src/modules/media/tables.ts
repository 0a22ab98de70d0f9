import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { users } from '../users/tables.ts';

const MEDIA_KINDS = ['image', 'video'] as const;

export const media = pgTable(
  'media',
  {
    id: createIdColumn(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    width: integer(),
    height: integer(),
    /** A base64 ThumbHash; null for a video. */
    placeholder: text(),
    createdAt: createTimestampColumn().notNull(),
    /** Since when no row refers to this one; null while attached. */
    unattachedSince: createTimestampColumn(),
  },
  (table) => [
    check('media_kind_check', isOneOf(table.kind, MEDIA_KINDS)),
    index().on(table.uploaderId),
    index()
      .on(table.unattachedSince)
      .where(sql`${table.unattachedSince} is not null`),
  ],
);
