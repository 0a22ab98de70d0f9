import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { QueryExecutor } from './database.ts';
import { getConnection } from './transactions.ts';

/** Builds a statement once per pool and once per transaction connection. For hot paths, where building SQL dominates. */
export function definePreparedStatement<Statement>(prepare: (database: NodePgDatabase) => Statement) {
  const statements = new WeakMap<NodePgDatabase, Statement>();
  return (executor: QueryExecutor): Statement => {
    const connection = getConnection(executor);
    const statement = statements.get(connection) ?? prepare(connection);
    statements.set(connection, statement);
    return statement;
  };
}
