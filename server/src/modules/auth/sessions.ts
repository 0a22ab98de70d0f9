import { randomBytes } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { hashSha256 } from '../../lib/hash.ts';
import { users, type User } from '../users/tables.ts';
import { sessions } from './tables.ts';

const selectSessionUser = definePreparedStatement((database) =>
  database
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session_user'),
);

/** Returns the bearer token; only its hash is stored. */
export async function createSession(executor: QueryExecutor, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({ tokenHash: hashSha256(token), userId, createdAt: now });
  return token;
}

export async function findSessionUser({ database }: ServerDependencies, token: string): Promise<User | undefined> {
  const [user] = await selectSessionUser(database).execute({ tokenHash: hashSha256(token) });
  return user;
}

export async function revokeSession({ database }: ServerDependencies, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSha256(token)));
}
