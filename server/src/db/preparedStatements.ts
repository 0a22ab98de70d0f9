import { fillPlaceholders, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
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

/** As `definePreparedStatement`, for SQL that the query builder cannot express. Rows are as pg parses them. */
export function defineRawStatement<Row extends pg.QueryResultRow>(name: string, query: SQL) {
  const { sql: text, params } = new PgDialect({ casing: 'snake_case' }).sqlToQuery(query);
  return async (executor: QueryExecutor, values: Record<string, unknown>): Promise<Row[]> => {
    const result = await getConnection(executor).$client.query<Row>({ name, text }, fillPlaceholders(params, values));
    return result.rows;
  };
}
