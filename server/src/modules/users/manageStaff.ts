import { and, eq, isNull } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Identifier } from './identifier.ts';
import { users, type User } from './tables.ts';

export function listStaff({ database }: ServerDependencies): Promise<User[]> {
  return database.select().from(users).where(eq(users.isStaff, true)).orderBy(users.createdAt, users.id);
}

/** Requires an existing account, so that a mistyped identifier does not reserve staff rights for its owner. */
export async function addStaff({ database }: ServerDependencies, identifier: Identifier): Promise<User> {
  const [user] = await database
    .update(users)
    .set({ isStaff: true })
    .where(and(eq(users[identifier.kind], identifier.value), isNull(users.deletionRequestedAt)))
    .returning();
  if (!user) throw new ApiError(404, 'account_not_found', `No account has this ${identifier.kind}`);
  return user;
}

/** Creates the account if it is missing. Returns undefined if its deletion is pending. */
export async function upsertStaff(database: Database, email: string, now: Date): Promise<User | undefined> {
  const [user] = await database
    .insert(users)
    .values({ email, isStaff: true, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { isStaff: true }, setWhere: isNull(users.deletionRequestedAt) })
    .returning();
  return user;
}

/** Returns false if the user is not staff, and throws 409 if the user is the only one. */
export async function revokeStaffRole(transaction: Transaction, userId: string): Promise<boolean> {
  // Locking every staff row, in id order, serializes concurrent removals.
  const staff = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.isStaff, true))
    .orderBy(users.id)
    .for('no key update');
  if (!staff.some(({ id }) => id === userId)) return false;
  if (staff.length === 1) throw new ApiError(409, 'last_staff', `User ${userId} is the only staff user`);
  await transaction.update(users).set({ isStaff: false }).where(eq(users.id, userId));
  return true;
}

export async function removeStaff({ database }: ServerDependencies, userId: string): Promise<void> {
  const isRevoked = await database.transaction((transaction) => revokeStaffRole(transaction, userId));
  if (!isRevoked) throw createNotFoundError('staff user', userId);
}
