import { runOnce } from 'graphile-worker';
import { createWorkerOptions } from '../../src/jobs/worker.ts';
import { users } from '../../src/modules/users/tables.ts';
import type { DevDependencies } from '../createDevDependencies.ts';
import { seedCatalog } from './seedCatalog.ts';
import { seedNotifications } from './seedNotifications.ts';
import { seedOrders } from './seedOrders.ts';
import { seedSettings } from './seedSettings.ts';
import { seedSpots } from './seedSpots.ts';
import { seedUsers } from './seedUsers.ts';
import { seedVideos } from './seedVideos.ts';

const SEED_STEPS = [seedSettings, seedCatalog, seedSpots, seedVideos, seedOrders, seedNotifications];

/** Loads the demo shop into a database that has no user. */
export async function seedEmptyDatabase(dependencies: DevDependencies): Promise<void> {
  if ((await dependencies.database.$count(users)) > 0) return;
  console.log('Loading the demo shop');
  const context = { dependencies, ...(await seedUsers(dependencies)) };
  for (const seedStep of SEED_STEPS) {
    await seedStep(context);
    dependencies.clock.reset();
  }
  // Draining the queue here keeps the seed's emails and pushes out of the dev outbox.
  await runOnce(createWorkerOptions(dependencies));
}
