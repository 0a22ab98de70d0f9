import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databases.ts';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { connectClient } from '../../src/db/connect.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

/** The number of migrations in version 1.0.0. */
const RELEASED_MIGRATION_COUNT = 2;

async function applyReleasedMigrations(client) {
  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'rampa-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  const journalFile = path.join(migrationsDirectory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, RELEASED_MIGRATION_COUNT) }));
  await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  await rm(migrationsDirectory, { recursive: true });
}

/** Creates a database with the schema of version 1.0.0 for the current test; `upgrade` applies the later migrations. */
export async function createReleasedDatabase() {
  const url = replaceDatabaseName(loadDevConfig().databaseUrl, `rampa_test_${randomBytes(4).toString('hex')}`);
  await createDatabaseIfMissing(url);
  const client = await connectClient(url);
  onTestFinished(async () => {
    await client.end();
    await dropDatabase(url);
  });
  await applyReleasedMigrations(client);
  return { client, upgrade: () => migrateDatabase(url) };
}
