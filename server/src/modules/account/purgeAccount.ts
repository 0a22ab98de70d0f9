import { subHours } from 'date-fns/subHours';
import { eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Sweep } from '../../jobs/defineJob.ts';
import { processRows } from '../../lib/processRows.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { anonymizeOrders, hasOpenOrders } from '../orders/orderUserData.ts';
import { deleteUserSpots } from '../spots/spotUserData.ts';
import { lockUserRow } from '../users/lockUser.ts';
import { users } from '../users/tables.ts';
import { deleteUserLikes } from '../videos/userLikes.ts';
import { sendDeletionConfirmation } from './sendDeletionConfirmation.ts';

// One hour short of the promised period, so that a delayed sweep still meets it.
const MAX_PENDING_HOURS = SHOP_RULES.maxDeletionDays * 24 - 1;

/** Requires the user's row lock. Foreign keys cascade to the tables that are not named here. */
export async function purgeAccount(transaction: Transaction, userId: string): Promise<void> {
  await anonymizeOrders(transaction, userId);
  await deleteUserLikes(transaction, userId);
  await deleteUserSpots(transaction, userId);
  await transaction.delete(users).where(eq(users.id, userId));
}

async function purgeAccountIfDue(dependencies: ServerDependencies, userId: string): Promise<void> {
  const overdueBefore = subHours(dependencies.clock.now(), MAX_PENDING_HOURS);
  const purgedUser = await dependencies.database.transaction(async (transaction) => {
    const user = await lockUserRow(transaction, userId);
    if (!user?.deletionRequestedAt) return null;
    if (user.deletionRequestedAt > overdueBefore && (await hasOpenOrders(transaction, userId))) return null;
    await purgeAccount(transaction, userId);
    return user;
  });
  if (purgedUser) await sendDeletionConfirmation(dependencies, purgedUser);
}

export const purgeDueAccounts: Sweep = async (dependencies) => {
  const { database, logger } = dependencies;
  const pendingUsers = await database.select({ id: users.id }).from(users).where(isNotNull(users.deletionRequestedAt));
  await processRows(logger, pendingUsers, ({ id }) => purgeAccountIfDue(dependencies, id));
};
