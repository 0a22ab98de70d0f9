import { jobs } from '../../src/jobs/registry.ts';
import { ALL_TOPICS_ENABLED } from '../builders/notifications.ts';

/** Inserts users who have every topic on, each with a session and, by default, a device. */
export async function createSubscribers(server, userCount, { hasDevice = true } = {}) {
  await server.database.$client.query(
    `with new_users as (
       insert into users (notif_prefs, created_at) select $1, now() from generate_series(1, $2) returning id
     ), new_sessions as (
       insert into sessions (token_hash, user_id, created_at) select id, id, now() from new_users returning id, user_id
     )
     insert into devices (token, platform, user_id, session_id, registered_at)
     select id, 'ios', user_id, id, now() from new_sessions where $3`,
    [ALL_TOPICS_ENABLED, userCount, hasDevice],
  );
}

/** Runs only the oldest queued job. */
export async function runNextJob(server) {
  const { rows } = await server.database.$client.query(
    `delete from graphile_worker._private_jobs jobs using graphile_worker._private_tasks tasks
     where tasks.id = jobs.task_id and jobs.id = (select min(id) from graphile_worker._private_jobs)
     returning tasks.identifier, jobs.payload`,
  );
  await jobs.find((job) => job.name === rows[0].identifier).run(rows[0].payload, server.dependencies);
}

/** Leaves the queue as a killed worker does: its jobs stay locked. */
export function lockQueuedJobs(server) {
  return server.database.$client.query(
    "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed-worker', attempts = 1",
  );
}
