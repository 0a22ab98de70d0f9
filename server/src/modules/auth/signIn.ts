import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Language } from '../../lib/language.ts';
import { users, type User } from '../users/tables.ts';
import { consumeCode } from './consumeCode.ts';
import type { Verification } from './schemas.ts';
import { createSession } from './sessions.ts';

/** Creates the account, in `language`, on the first sign-in. */
export async function signIn(
  dependencies: ServerDependencies,
  verification: Verification,
  language: Language,
): Promise<{ token: string; user: User }> {
  await consumeCode(dependencies, verification, 'signIn');
  const { kind, value } = verification.identifier;
  const now = dependencies.clock.now();

  return dependencies.database.transaction(async (transaction) => {
    const user = getFirstRow(
      await transaction
        .insert(users)
        .values({ [kind]: value, language, createdAt: now })
        // The no-op update returns an existing row and locks it against a concurrent deletion request.
        .onConflictDoUpdate({ target: users[kind], set: { [kind]: value } })
        .returning(),
    );
    if (user.deletionRequestedAt) {
      throw new ApiError(409, 'account_deletion_pending', 'This account is deleted once its open orders are closed');
    }
    return { token: await createSession(transaction, user.id, now), user };
  });
}
