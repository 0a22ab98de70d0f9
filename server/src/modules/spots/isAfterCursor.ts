import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idField, timestampInputField } from '../../http/fields.ts';
import { decodeCursor } from '../../http/pagination.ts';

/** The keyset condition of a moderation queue, which is ordered by `timestampColumn asc, idColumn asc`. */
export function isAfterCursor(timestampColumn: PgColumn, idColumn: PgColumn, cursor?: string): SQL | undefined {
  if (!cursor) return undefined;
  const [timestamp, id] = decodeCursor(cursor, z.tuple([timestampInputField, idField]));
  return sql`(${timestampColumn}, ${idColumn}) > (${timestamp.toISOString()}::timestamptz, ${id}::uuid)`;
}
