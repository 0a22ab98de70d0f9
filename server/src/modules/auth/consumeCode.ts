import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { hashCode, hashRecipient, type CodePurpose } from './codeHashes.ts';
import type { Verification } from './schemas.ts';
import { verificationCodes } from './tables.ts';

const MAX_ATTEMPT_COUNT = 5;

/** Counts an attempt, then deletes the code if it matches or throws. Call it outside a transaction: a rollback would undo the count. */
export async function consumeCode(
  { database, config, clock }: ServerDependencies,
  { identifier, code }: Verification,
  purpose: CodePurpose,
): Promise<void> {
  const isRecipientCode = eq(verificationCodes.recipientHash, hashRecipient(config, identifier));
  const [attempt] = await database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(and(isRecipientCode, gt(verificationCodes.expiresAt, clock.now())))
    .returning({ count: verificationCodes.attemptCount });
  if (!attempt) throw new ApiError(400, 'code_expired', 'This recipient has no unexpired, unused code');
  if (attempt.count > MAX_ATTEMPT_COUNT) {
    throw new ApiError(429, 'too_many_attempts', `A code allows ${MAX_ATTEMPT_COUNT} attempts; request a new one`);
  }

  const { rowCount } = await database
    .delete(verificationCodes)
    .where(and(isRecipientCode, eq(verificationCodes.codeHash, hashCode(config, identifier, purpose, code))));
  if (!rowCount) {
    throw new ApiError(400, 'code_incorrect', 'code differs from the newest code of this recipient', {
      remainingAttemptCount: MAX_ATTEMPT_COUNT - attempt.count,
    });
  }
}
