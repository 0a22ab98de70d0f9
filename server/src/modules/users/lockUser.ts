import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { users, type User } from './tables.ts';

/** Locks the signed-in user's row. Throws 401 if the account was deleted after the request was authenticated. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user || user.deletionRequestedAt) throw new ApiError(401, 'unauthenticated', `User ${userId} is deleted`);
  return user;
}
