import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export const escapeLikePattern = (text: string) => text.replaceAll(/[\\%_]/g, '\\$&');

/** The condition that each term occurs in `searchColumn`, which holds the result of `normalize_search_text`. */
export function containsEveryTerm(searchColumn: PgColumn, terms: string[]): SQL | undefined {
  const patterns = terms.map((term) => `%${escapeLikePattern(term)}%`);
  return and(...patterns.map((pattern) => sql`${searchColumn} like normalize_search_text(${pattern})`));
}
