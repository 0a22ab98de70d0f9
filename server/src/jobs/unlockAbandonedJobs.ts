import { sql } from 'drizzle-orm';
import type { Sweep } from './defineJob.ts';

/**
 * The queue keeps the jobs of a killed server locked for 4 hours. A worker pool whose newest lock is 10 minutes old
 * counts as killed; if it is only slow, its job runs twice, which every Job allows. Locks use the database's time.
 */
export const unlockAbandonedJobs: Sweep = async ({ database }) => {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from (
      select locked_by from graphile_worker.jobs
      where locked_by is not null
      group by locked_by having max(locked_at) < now() - interval '10 minutes'
    ) abandoned`);
};
