import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { QueryExecutor } from '../db/database.ts';
import type { ServerDependencies } from '../dependencies.ts';

const DEFAULT_MAX_ATTEMPT_COUNT = 10;

/** Runs every minute and acts on the rows that are due by the Clock. It must be idempotent and safe to run concurrently. */
export type Sweep = (dependencies: ServerDependencies) => Promise<void>;

/** Background work that runs at least once, and is retried with exponential backoff when `run` throws. */
export interface Job<Payload = unknown> {
  name: string;
  /** Payloads hold ids only: the queue's table outlives account deletion. */
  payload: z.ZodType<Payload>;
  maxAttemptCount?: number;
  run(payload: Payload, dependencies: ServerDependencies, attempt: { isLastAttempt: boolean }): Promise<void>;
}

export interface BackgroundTasks {
  jobs?: Job[];
  sweeps?: Sweep[];
}

export const defineJob = <Payload>(job: Job<Payload>) => job;

interface EnqueueOptions {
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  delaySeconds?: number;
}

/** Within a transaction, the job commits or rolls back together with the change that causes it. */
export async function enqueueJob<Payload>(
  executor: QueryExecutor,
  job: Job<Payload>,
  payload: Payload,
  { jobKey, delaySeconds = 0 }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select 1 from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${job.maxAttemptCount ?? DEFAULT_MAX_ATTEMPT_COUNT}::int,
      job_key => ${jobKey ?? null}::text
    )`);
}
