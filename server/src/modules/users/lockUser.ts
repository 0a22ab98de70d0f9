import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import { ApiError } from '../../http/ApiError.ts';
import { users, type User } from './tables.ts';

const selectLockedUser = definePreparedStatement((database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Serializes the changes to one user's data with each other and with the account's deletion. To prevent deadlocks, a
 * transaction locks the user first, then an order, spot or video, then variants. Returns undefined for a purged user.
 */
export async function lockUserRow(transaction: Transaction, userId: string): Promise<User | undefined> {
  const [user] = await selectLockedUser(transaction).execute({ userId });
  return user;
}

/** Locks the signed-in user's row. Throws 401 if the account was deleted after the request was authenticated. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const user = await lockUserRow(transaction, userId);
  if (!user || user.deletionRequestedAt) throw new ApiError(401, 'unauthenticated', `User ${userId} is deleted`);
  return user;
}
