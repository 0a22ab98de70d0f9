import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Logger } from 'pino';
import { IdempotentReleasePool } from './IdempotentReleasePool.ts';
import { createTransactionRunner } from './transactions.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new IdempotentReleasePool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The default word_similarity_threshold of 0.6 rejects a one-letter typo in a short word.
    // JIT compilation takes longer than any query of this server.
    options: '-c pg_trgm.word_similarity_threshold=0.5 -c jit=off',
  });
  // An unhandled 'error' event, from an idle or a checked-out client, would terminate the process.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return Object.assign(drizzle(pool, { casing: 'snake_case' }), { transaction: createTransactionRunner(pool) });
}

/** Returns the row of a query that always yields one, such as `insert ... returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least 1 row; received 0');
  return row;
}
