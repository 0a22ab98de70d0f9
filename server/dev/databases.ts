import pg from 'pg';
import { connectClient } from '../src/db/connect.ts';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

const getDatabaseName = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

async function runMaintenanceQuery(databaseUrl: string, text: string, values?: string[]) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select 1 from pg_database where datname = $1', [name]);
  if (rowCount) return;
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}

/** Empties the job queue and every table of the server. */
export async function deleteAllRows(client: pg.Client | pg.Pool): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
  );
  // One statement, so that foreign keys are checked at its end. TRUNCATE is far slower on many small tables.
  const deletions = rows.map((row, index) => `deletion_${index} as (delete from ${row.name})`);
  await client.query(`with ${deletions.join(', ')} delete from graphile_worker._private_jobs`);
}
