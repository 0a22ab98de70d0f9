import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { consumeCode } from '../auth/consumeCode.ts';
import type { Verification } from '../auth/schemas.ts';
import { sessions } from '../auth/tables.ts';
import { hasOpenOrders } from '../orders/orderUserData.ts';
import { findUserByIdentifier } from '../users/identifier.ts';
import { lockUser } from '../users/lockUser.ts';
import { revokeStaffRole } from '../users/manageStaff.ts';
import { users, type User } from '../users/tables.ts';
import { purgeAccount } from './purgeAccount.ts';
import { sendDeletionConfirmation } from './sendDeletionConfirmation.ts';

export const DELETION_STATUSES = ['deleted', 'pending'] as const;
export type DeletionStatus = (typeof DELETION_STATUSES)[number];

/** Signs out every device. Purges at once, or leaves that to purgeDueAccounts while an order or refund is open. */
export async function deleteAccount(dependencies: ServerDependencies, user: User): Promise<DeletionStatus> {
  const status = await dependencies.database.transaction(async (transaction): Promise<DeletionStatus> => {
    await revokeStaffRole(transaction, user.id);
    await lockUser(transaction, user.id);
    if (!(await hasOpenOrders(transaction, user.id))) {
      await purgeAccount(transaction, user.id);
      return 'deleted';
    }
    await transaction
      .update(users)
      .set({ deletionRequestedAt: dependencies.clock.now(), isStaff: false })
      .where(eq(users.id, user.id));
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    return 'pending';
  });
  if (status === 'deleted') await sendDeletionConfirmation(dependencies, user);
  return status;
}

export async function deleteAccountWithCode(
  dependencies: ServerDependencies,
  verification: Verification,
): Promise<DeletionStatus | 'not_found'> {
  await consumeCode(dependencies, verification, 'deleteAccount');
  const user = await findUserByIdentifier(dependencies.database, verification.identifier);
  if (!user) return 'not_found';
  return user.deletionRequestedAt ? 'pending' : deleteAccount(dependencies, user);
}
