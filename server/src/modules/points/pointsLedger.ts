import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { users } from '../users/tables.ts';
import { pointsEntries } from './tables.ts';

/** The only writer of `pointsBalance`, so the history always sums to it. A `delta` of 0 writes nothing. */
export async function addPointsEntry(
  transaction: Transaction,
  entry: typeof pointsEntries.$inferInsert,
): Promise<void> {
  if (entry.delta === 0) return;
  await transaction.insert(pointsEntries).values(entry);
  await transaction
    .update(users)
    .set({ pointsBalance: sql`${users.pointsBalance} + ${entry.delta}` })
    .where(eq(users.id, entry.userId));
}
