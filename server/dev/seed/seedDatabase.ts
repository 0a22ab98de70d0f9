import { runOnce } from 'graphile-worker';
import { connectClient } from '../../src/db/connect.ts';
import { createWorkerOptions } from '../../src/jobs/worker.ts';
import { users } from '../../src/modules/users/tables.ts';
import type { DevDependencies } from '../createDevDependencies.ts';
import { deleteAllRows } from '../databases.ts';
import { seedCatalog } from './seedCatalog.ts';
import { seedNotifications } from './seedNotifications.ts';
import { seedOrders } from './seedOrders.ts';
import { seedSettings } from './seedSettings.ts';
import { seedSpots } from './seedSpots.ts';
import { seedUsers } from './seedUsers.ts';
import { seedVideos } from './seedVideos.ts';

const SEED_STEPS = [seedSettings, seedCatalog, seedSpots, seedVideos, seedOrders, seedNotifications];

/** This empty schema exists while the seed runs, so that the next start detects an interrupted seed. */
const MARKER_SCHEMA_NAME = 'seed_in_progress';

async function runSeedSteps(dependencies: DevDependencies): Promise<void> {
  console.log('Loading the demo shop');
  const context = { dependencies, ...(await seedUsers(dependencies)) };
  for (const seedStep of SEED_STEPS) {
    await seedStep(context);
    dependencies.clock.reset();
  }
  // Draining the queue here keeps the seed's emails and pushes out of the dev outbox.
  await runOnce(createWorkerOptions(dependencies));
}

/** Loads the demo shop into a database that has no user. Concurrent callers are serialized by an advisory lock. */
export async function seedEmptyDatabase(dependencies: DevDependencies): Promise<void> {
  const client = await connectClient(dependencies.config.databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('rampa.seed'))");
    const marker = await client.query('select from pg_namespace where nspname = $1', [MARKER_SCHEMA_NAME]);
    if (marker.rowCount) await deleteAllRows(client);
    if ((await dependencies.database.$count(users)) > 0) return;

    await client.query(`create schema if not exists ${MARKER_SCHEMA_NAME}`);
    await runSeedSteps(dependencies);
    await client.query(`drop schema ${MARKER_SCHEMA_NAME}`);
  } finally {
    await client.end();
  }
}
