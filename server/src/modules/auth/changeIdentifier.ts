import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/database.ts';
import { isConstraintViolation } from '../../db/errors.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueJob } from '../../jobs/defineJob.ts';
import type { Identifier } from '../users/identifier.ts';
import { lockUser } from '../users/lockUser.ts';
import { users, type User } from '../users/tables.ts';
import { consumeCode } from './consumeCode.ts';
import { sendAdditionNoticeJob, sendReplacementNotice } from './identifierNotices.ts';
import { assertReauthenticated } from './reauthentication.ts';
import { requestCode } from './requestCode.ts';
import type { CodeDelivery, Replacement, Verification } from './schemas.ts';
import { revokeOtherSessions } from './sessions.ts';

const hasIdentifier = (user: User, { kind, value }: Identifier) => user[kind] === value;

async function saveIdentifier(transaction: Transaction, userId: string, { kind, value }: Identifier): Promise<User> {
  const rows = await transaction
    .update(users)
    .set({ [kind]: value })
    .where(eq(users.id, userId))
    .returning()
    .catch((error: unknown) => {
      if (!isConstraintViolation(error, `users_${kind}_unique`)) throw error;
      throw new ApiError(409, 'identifier_in_use', `Another account has this ${kind}`);
    });
  return getFirstRow(rows);
}

export async function requestNewIdentifierCode(
  dependencies: ServerDependencies,
  user: User,
  identifier: Identifier,
  ipAddress: string | undefined,
): Promise<CodeDelivery> {
  if (hasIdentifier(user, identifier)) {
    throw new ApiError(409, 'identifier_unchanged', `${identifier.kind} equals the user's current one`);
  }
  return requestCode(dependencies, { identifier, purpose: 'addIdentifier', language: user.language, ipAddress });
}

/** Sets the identifier that the user lacks. A retry after a lost response returns the user unchanged. */
export async function addIdentifier(
  dependencies: ServerDependencies,
  user: User,
  verification: Verification,
): Promise<User> {
  const { identifier } = verification;
  const { kind } = identifier;
  if (hasIdentifier(user, identifier)) return user;
  await consumeCode(dependencies, verification, 'addIdentifier');

  return dependencies.database.transaction(async (transaction) => {
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser[kind]) throw new ApiError(409, 'identifier_already_set', `The user's ${kind} is already set`);
    await transaction
      .update(users)
      .set({ [`${kind}AddedAt`]: dependencies.clock.now() })
      .where(eq(users.id, user.id));
    await enqueueJob(transaction, sendAdditionNoticeJob, { userId: user.id, addedKind: kind });
    return saveIdentifier(transaction, user.id, identifier);
  });
}

/** Signs out every session but that of `bearerToken`. A retry after a lost response returns the user unchanged. */
export async function replaceIdentifier(
  dependencies: ServerDependencies,
  user: User,
  replacement: Replacement,
  bearerToken: string,
): Promise<User> {
  const { identifier, reauthenticationToken } = replacement;
  if (hasIdentifier(user, identifier)) return user;
  assertReauthenticated(dependencies, user, identifier.kind, reauthenticationToken);
  await consumeCode(dependencies, replacement, 'addIdentifier');

  const updatedUser = await dependencies.database.transaction(async (transaction) => {
    // A concurrent replacement invalidates the token, so it is checked again under the lock.
    assertReauthenticated(dependencies, await lockUser(transaction, user.id), identifier.kind, reauthenticationToken);
    await revokeOtherSessions(transaction, user.id, bearerToken);
    return saveIdentifier(transaction, user.id, identifier);
  });
  await sendReplacementNotice(dependencies, user, identifier.kind);
  return updatedUser;
}
