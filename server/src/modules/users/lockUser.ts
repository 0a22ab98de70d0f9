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

/** Locks the signed-in user's row. Throws 401 if the account was deleted after the request was authenticated. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const [user] = await selectLockedUser(transaction).execute({ userId });
  if (!user || user.deletionRequestedAt) throw new ApiError(401, 'unauthenticated', `User ${userId} is deleted`);
  return user;
}
