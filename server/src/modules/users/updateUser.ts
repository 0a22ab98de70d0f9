import { eq, sql } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { UserChanges } from './schemas.ts';
import { users, type User } from './tables.ts';

export async function updateUser(
  { database }: ServerDependencies,
  userId: string,
  { notifPrefs = {}, ...changes }: UserChanges,
): Promise<User> {
  const rows = await database
    .update(users)
    // Merging in SQL keeps concurrent changes to different topics.
    .set({ ...changes, notifPrefs: sql`${users.notifPrefs} || ${JSON.stringify(notifPrefs)}::jsonb` })
    .where(eq(users.id, userId))
    .returning();
  return getFirstRow(rows);
}
