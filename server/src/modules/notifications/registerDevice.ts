import { eq } from 'drizzle-orm';
import { isConstraintViolation } from '../../db/errors.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { hashSha256 } from '../../lib/hash.ts';
import { sessions } from '../auth/tables.ts';
import type { NewDevice } from './schemas.ts';

const createRevokedSessionError = () => new ApiError(401, 'unauthenticated', 'The session was revoked');

/** Ties the device to the session of `bearerToken`. A concurrent sign-out can revoke that session at any step. */
export async function registerDevice(
  { database, pushGateway }: ServerDependencies,
  bearerToken: string,
  device: NewDevice,
): Promise<void> {
  const [session] = await database
    .select({ sessionId: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashSha256(bearerToken)));
  if (!session) throw createRevokedSessionError();

  try {
    await pushGateway.register({ ...device, ...session });
  } catch (error) {
    throw isConstraintViolation(error, 'devices_session_id_sessions_id_fk') ? createRevokedSessionError() : error;
  }
}
