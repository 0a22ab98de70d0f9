import { createDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/lib/logger.ts';
import { runEntryPoint, serveUntilSignal } from '../src/serve.ts';
import { createDevApp } from './createDevApp.ts';
import { createDevDependencies } from './createDevDependencies.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { loadDevConfig } from './devConfig.ts';
import { Outbox } from './fakes/Outbox.ts';
import { seedEmptyDatabase } from './seed/seedDatabase.ts';

await runEntryPoint(async () => {
  const config = loadDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, config.databasePoolSize, logger);
  await seedEmptyDatabase(createDevDependencies(config, database, logger, new Outbox()));

  const outbox = new Outbox(({ channel, recipient, text }) => {
    console.log(`${channel} to ${recipient}: ${text.split('\n')[0]}`);
  });
  const dependencies = createDevDependencies(config, database, logger, outbox);
  console.log(`API: ${config.publicUrl}`);
  await serveUntilSignal(createDevApp(dependencies), dependencies);
});
