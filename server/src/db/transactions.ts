import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

const connectionsByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
const connectionsByTransaction = new WeakMap<NodePgDatabase, NodePgDatabase>();

/**
 * Replaces the `transaction` of a pooled Drizzle instance, which never releases its client when BEGIN fails, so that
 * each outage would shrink the pool. Each client keeps one Drizzle instance, to which prepared statements are bound.
 */
export function createTransactionRunner(pool: pg.Pool): NodePgDatabase['transaction'] {
  return async (run, config) => {
    const client = await pool.connect();
    const connection = connectionsByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
    connectionsByClient.set(client, connection);
    try {
      return await connection.transaction((transaction) => {
        connectionsByTransaction.set(transaction, connection);
        return run(transaction);
      }, config);
    } finally {
      client.release();
    }
  };
}

/** The Drizzle instance that outlives `executor`: a transaction's connection, or the executor itself. */
export const getConnection = (executor: NodePgDatabase) => connectionsByTransaction.get(executor) ?? executor;
