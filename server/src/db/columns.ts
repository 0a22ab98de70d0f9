import { sql, type SQL } from 'drizzle-orm';
import { timestamp, uuid, type PgColumn } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision equals a JavaScript Date's, so keyset cursors round-trip. Values come from the Clock. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** The condition of a check constraint on a text column. Unlike an enum type, a migration can change it. */
export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
