import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq, lte } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Language } from '../../lib/language.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { findUserByIdentifier, type Identifier } from '../users/identifier.ts';
import { sendMessage } from '../users/sendMessage.ts';
import { hashCode, hashRecipient, type CodePurpose } from './codeHashes.ts';
import { createCodeMessage } from './codeMessages.ts';
import type { CodeDelivery } from './schemas.ts';
import { verificationCodes } from './tables.ts';

const RESEND_INTERVAL_SECONDS = 60;

interface CodeRequest {
  identifier: Identifier;
  purpose: CodePurpose;
  /** Used when `identifier` has no account. */
  language: Language;
  ipAddress: string | undefined;
}

function createTooSoonError({ value: recipient }: Identifier, retryAfterSeconds: number): ApiError {
  const message = `A code was sent to this recipient less than ${RESEND_INTERVAL_SECONDS} s ago`;
  return new ApiError(429, 'code_requested_too_soon', message, { recipient, retryAfterSeconds });
}

/** The interval is checked before the recipient's hourly limit, so that repeated taps do not use that limit up. */
async function enforceLimits(dependencies: ServerDependencies, { identifier, ipAddress = '' }: CodeRequest) {
  const { database, config, clock } = dependencies;
  const consumeHourlyLimit = (name: string, subject: string, maxCount: number) =>
    consumeRateLimit(dependencies, { name, subject, maxCount, windowSeconds: 3600 });

  await consumeHourlyLimit('codes_per_ip', ipAddress, config.limits.codesPerIpPerHour);
  const [previous] = await database
    .select()
    .from(verificationCodes)
    .where(eq(verificationCodes.recipientHash, hashRecipient(config, identifier)));
  const remainingSeconds = previous
    ? differenceInSeconds(previous.resendAt, clock.now(), { roundingMethod: 'ceil' })
    : 0;
  if (remainingSeconds > 0) throw createTooSoonError(identifier, remainingSeconds);
  await consumeHourlyLimit('codes_per_recipient', identifier.value, config.limits.codesPerRecipientPerHour);
}

async function storeCodeHash(
  { database, config, clock }: ServerDependencies,
  identifier: Identifier,
  codeHash: string,
) {
  const now = clock.now();
  const values = {
    recipientHash: hashRecipient(config, identifier),
    codeHash,
    attemptCount: 0,
    resendAt: addSeconds(now, RESEND_INTERVAL_SECONDS),
    expiresAt: addMinutes(now, SHOP_RULES.codeLifetimeMinutes),
  };
  const { rowCount } = await database
    .insert(verificationCodes)
    .values(values)
    .onConflictDoUpdate({
      target: verificationCodes.recipientHash,
      set: values,
      setWhere: lte(verificationCodes.resendAt, now),
    });
  // No row changes when a concurrent request stored its code first.
  if (!rowCount) throw createTooSoonError(identifier, RESEND_INTERVAL_SECONDS);
}

/** Sends a code that replaces the recipient's previous one. The result does not disclose whether an account exists. */
export async function requestCode(dependencies: ServerDependencies, request: CodeRequest): Promise<CodeDelivery> {
  const { database, config, logger, smsSender } = dependencies;
  const { identifier, purpose } = request;
  if (identifier.kind === 'phone' && !smsSender) {
    throw new ApiError(400, 'phone_sign_in_unavailable', 'SMS delivery is not configured; use email');
  }
  await enforceLimits(dependencies, request);

  const language = (await findUserByIdentifier(database, identifier))?.language ?? request.language;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(config, identifier, purpose, code);
  await storeCodeHash(dependencies, identifier, codeHash);
  try {
    const message = createCodeMessage(purpose, language, code, SHOP_RULES.codeLifetimeMinutes);
    await sendMessage(dependencies, { [identifier.kind]: identifier.value }, message);
  } catch (error) {
    logger.warn({ err: error, channel: identifier.kind }, 'code delivery failed');
    // Deleting the undelivered code allows a retry before RESEND_INTERVAL_SECONDS has passed.
    await database.delete(verificationCodes).where(eq(verificationCodes.codeHash, codeHash));
    throw new ApiError(503, 'code_delivery_failed', `The ${identifier.kind} provider did not accept the code message`);
  }
  return { recipient: identifier.value, resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}
