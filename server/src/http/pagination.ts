import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createValidationError } from './ApiError.ts';
import { idField, timestampInputField } from './fields.ts';

export const PAGE_SIZE = 20;

export const pageQuery = z.object({ cursor: z.string().max(300).optional() });

export const createPageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type SortKey = (string | number | Date)[];

/** Builds a page from the rows of a query with `limit(PAGE_SIZE + 1)`; the extra row shows that more exist. */
export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => SortKey): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') : null,
  };
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError([
      { path: 'cursor', reason: 'invalid_format', message: 'is not a cursor of this list' },
    ]);
  }
}

const timestampKeySchema = z.tuple([timestampInputField, idField]);

function decodeTimestampCursor(cursor: string): SQL {
  const [timestamp, id] = decodeCursor(cursor, timestampKeySchema);
  return sql`(${timestamp.toISOString()}::timestamptz, ${id}::uuid)`;
}

/** The keyset condition of a list ordered by `timestampColumn desc, idColumn desc`; index both columns ascending. */
export function isBeforeCursor(timestampColumn: PgColumn, idColumn: PgColumn, cursor?: string): SQL | undefined {
  return cursor ? sql`(${timestampColumn}, ${idColumn}) < ${decodeTimestampCursor(cursor)}` : undefined;
}

/** As `isBeforeCursor`, for a list in ascending order. */
export function isAfterCursor(timestampColumn: PgColumn, idColumn: PgColumn, cursor?: string): SQL | undefined {
  return cursor ? sql`(${timestampColumn}, ${idColumn}) > ${decodeTimestampCursor(cursor)}` : undefined;
}
