import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, QueryExecutor, Transaction } from './database.ts';

const connectionsByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
const connectionsByTransaction = new WeakMap<QueryExecutor, NodePgDatabase>();

/**
 * As `database.transaction`, on a Drizzle instance that lasts as long as the pooled connection. Drizzle binds a
 * prepared statement to its instance, so later transactions on that connection reuse the statements of this one.
 */
export async function runPreparedTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const connection = connectionsByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  connectionsByClient.set(client, connection);
  try {
    return await connection.transaction((transaction) => {
      connectionsByTransaction.set(transaction, connection);
      return run(transaction);
    });
  } finally {
    client.release();
  }
}

/** Builds a statement once per Database, and once per connection within `runPreparedTransaction`. */
export function definePreparedStatement<Statement>(prepare: (database: NodePgDatabase) => Statement) {
  const statements = new WeakMap<NodePgDatabase, Statement>();
  return (executor: QueryExecutor): Statement => {
    const database = connectionsByTransaction.get(executor) ?? executor;
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement;
  };
}
