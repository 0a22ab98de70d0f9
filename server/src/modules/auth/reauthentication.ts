import { timingSafeEqual } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { Config } from '../../config.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Identifier, IdentifierKind } from '../users/identifier.ts';
import type { User } from '../users/tables.ts';
import { hashWithSecret } from './codeHashes.ts';
import { consumeCode } from './consumeCode.ts';
import { requestCode } from './requestCode.ts';
import type { CodeDelivery, Verification } from './schemas.ts';

/** A session alone can add an identifier, so the owner has this long to react before it can replace the other one. */
export const ADDED_IDENTIFIER_DELAY_DAYS = 7;
const TOKEN_LIFETIME_MINUTES = 30;

/** Throws unless a code sent to `identifier` can authorize the replacement of the user's `replacedKind`. */
function assertCanAuthorize(user: User, replacedKind: IdentifierKind, { kind, value }: Identifier, now: Date): void {
  if (user[kind] !== value) throw new ApiError(409, 'identifier_not_current', `${kind} differs from the user's`);
  const addedAt = user[`${kind}AddedAt`];
  if (kind === replacedKind || !addedAt) return;

  const delayEnd = addHours(addedAt, ADDED_IDENTIFIER_DELAY_DAYS * 24);
  if (now >= delayEnd) return;
  const remainingDayCount = Math.ceil(differenceInHours(delayEnd, now, { roundingMethod: 'ceil' }) / 24);
  const message = `${kind} was added less than ${ADDED_IDENTIFIER_DELAY_DAYS} days ago`;
  throw new ApiError(409, 'identifier_too_new', message, { remainingDayCount });
}

/** The signature covers both identifiers, so any change to them invalidates the token. */
function createToken(config: Config, user: User, replacedKind: IdentifierKind, expiresAtMs: number): string {
  const parts = ['reauthentication', user.id, user.email ?? '', user.phone ?? '', replacedKind, String(expiresAtMs)];
  return `${expiresAtMs}.${hashWithSecret(config, parts)}`;
}

export async function requestReauthenticationCode(
  dependencies: ServerDependencies,
  user: User,
  request: { replacedKind: IdentifierKind; identifier: Identifier; ipAddress: string | undefined },
): Promise<CodeDelivery> {
  const { replacedKind, identifier, ipAddress } = request;
  assertCanAuthorize(user, replacedKind, identifier, dependencies.clock.now());
  return requestCode(dependencies, { identifier, purpose: 'reauthenticate', language: user.language, ipAddress });
}

/** Exchanges a code sent to a current identifier for the token that `replaceIdentifier` requires. */
export async function reauthenticateUser(
  dependencies: ServerDependencies,
  user: User,
  replacedKind: IdentifierKind,
  verification: Verification,
): Promise<{ reauthenticationToken: string }> {
  const now = dependencies.clock.now();
  assertCanAuthorize(user, replacedKind, verification.identifier, now);
  await consumeCode(dependencies, verification, 'reauthenticate');
  const expiresAtMs = addMinutes(now, TOKEN_LIFETIME_MINUTES).getTime();
  return { reauthenticationToken: createToken(dependencies.config, user, replacedKind, expiresAtMs) };
}

export function assertReauthenticated(
  { config, clock }: ServerDependencies,
  user: User,
  replacedKind: IdentifierKind,
  token: string,
): void {
  const expiresAtMs = Number.parseInt(token, 10);
  const received = Buffer.from(token);
  const expected = Buffer.from(createToken(config, user, replacedKind, expiresAtMs));
  const isAuthentic = received.length === expected.length && timingSafeEqual(received, expected);
  if (!isAuthentic || expiresAtMs <= clock.now().getTime()) {
    throw new ApiError(403, 'reauthentication_required', 'reauthenticationToken is invalid or has expired');
  }
}
