import { randomBytes } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Sweep } from '../../jobs/defineJob.ts';
import { hashSha256 } from '../../lib/hash.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { users, type User } from '../users/tables.ts';
import { sessions } from './tables.ts';

const LAST_USE_PRECISION_HOURS = 24;

const selectSession = definePreparedStatement((database) =>
  database
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session_user'),
);

/** Returns the bearer token; only its hash is stored. */
export async function createSession(executor: QueryExecutor, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({ tokenHash: hashSha256(token), userId, createdAt: now, lastUsedAt: now });
  return token;
}

/** Also records the session's use, at most once per LAST_USE_PRECISION_HOURS, so that other requests only read. */
export async function findSessionUser(
  { database, clock }: ServerDependencies,
  token: string,
): Promise<User | undefined> {
  const tokenHash = hashSha256(token);
  const [session] = await selectSession(database).execute({ tokenHash });
  const now = clock.now();
  if (session && session.lastUsedAt < subHours(now, LAST_USE_PRECISION_HOURS)) {
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session?.user;
}

export async function revokeSession({ database }: ServerDependencies, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSha256(token)));
}

export async function revokeOtherSessions(executor: QueryExecutor, userId: string, keptToken: string): Promise<void> {
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, hashSha256(keptToken))));
}

export const deleteIdleSessions: Sweep = async ({ database, clock }) => {
  await database
    .delete(sessions)
    .where(lt(sessions.lastUsedAt, subHours(clock.now(), SHOP_RULES.maxSessionIdleDays * 24)));
};
