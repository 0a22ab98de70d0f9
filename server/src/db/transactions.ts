import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

type Connection = NodePgDatabase & { $client: Pick<pg.ClientBase, 'query'> };

const connectionsByClient = new WeakMap<pg.PoolClient, Connection>();
const connectionsByTransaction = new WeakMap<NodePgDatabase, Connection>();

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

/** The Drizzle instance that outlives `executor`: a transaction's connection, or the pooled instance itself. */
export function getConnection(executor: NodePgDatabase | Connection): Connection {
  const connection = '$client' in executor ? executor : connectionsByTransaction.get(executor);
  if (!connection) throw new Error('executor must be the database or a top-level transaction of it');
  return connection;
}
