import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { QueryExecutor } from '../db/database.ts';
import { defineRawStatement } from '../db/preparedStatements.ts';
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
  run(payload: Payload, dependencies: ServerDependencies): Promise<void>;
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

const addJob = defineRawStatement(
  'add_job',
  sql`
  select from graphile_worker.add_job(
    ${sql.placeholder('name')}, ${sql.placeholder('payload')}::json,
    run_at => now() + make_interval(secs => ${sql.placeholder('delaySeconds')}),
    max_attempts => ${sql.placeholder('maxAttemptCount')}::int,
    job_key => ${sql.placeholder('jobKey')}::text
  )`,
);

/** Within a transaction, the job commits or rolls back together with the change that causes it. */
export async function enqueueJob<Payload>(
  executor: QueryExecutor,
  job: Job<Payload>,
  payload: Payload,
  { jobKey, delaySeconds = 0 }: EnqueueOptions = {},
): Promise<void> {
  const { name, maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT } = job;
  await addJob(executor, { name, payload: JSON.stringify(payload), delaySeconds, maxAttemptCount, jobKey });
}
