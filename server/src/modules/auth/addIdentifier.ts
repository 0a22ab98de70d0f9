import { and, eq, isNull } from 'drizzle-orm';
import { isConstraintViolation } from '../../db/errors.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { users, type User } from '../users/tables.ts';
import { consumeCode } from './consumeCode.ts';
import type { Verification } from './schemas.ts';

/** Never replaces an identifier: otherwise a stolen token could take the account from its owner. */
export async function addIdentifier(
  dependencies: ServerDependencies,
  userId: string,
  verification: Verification,
): Promise<User> {
  await consumeCode(dependencies, verification, 'addIdentifier');
  const { kind, value } = verification.identifier;
  const [user] = await dependencies.database
    .update(users)
    .set({ [kind]: value })
    .where(and(eq(users.id, userId), isNull(users[kind])))
    .returning()
    .catch((error: unknown) => {
      if (!isConstraintViolation(error, `users_${kind}_unique`)) throw error;
      throw new ApiError(409, 'identifier_in_use', `Another account has this ${kind}`);
    });
  if (!user) throw new ApiError(409, 'identifier_already_set', `The user's ${kind} is already set`);
  return user;
}
