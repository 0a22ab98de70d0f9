import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databases.ts';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

/** Migrates one template database, which each test file clones. The database named by DATABASE_URL is not touched. */
export default async function createTemplateDatabase(project) {
  const templateName = `rampa_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(loadDevConfig().databaseUrl, templateName);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateUrl);
}
