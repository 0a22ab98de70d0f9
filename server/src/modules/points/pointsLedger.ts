import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import { users } from '../users/tables.ts';
import { pointsEntries } from './tables.ts';

const selectBalanceForUpdate = definePreparedStatement((database) =>
  database
    .select({ pointsBalance: users.pointsBalance })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_order_owner'),
);

/**
 * Serializes every change to one user's orders, coupons and points, and returns the points balance. To prevent
 * deadlocks, a transaction locks the user first, then the order, then the variants.
 */
export async function lockOrderOwner(transaction: Transaction, userId: string): Promise<{ pointsBalance: number }> {
  const [user] = await selectBalanceForUpdate(transaction).execute({ userId });
  return user ?? { pointsBalance: 0 };
}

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
