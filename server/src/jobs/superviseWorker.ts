import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies.ts';
import { createWorkerOptions } from './worker.ts';

const RUNNER_OPTIONS = {
  concurrency: 4,
  crontab: '* * * * * runSweeps ?max=1',
  // In batch mode a failure to record a job's result emits pool:fatalError; otherwise it is an unhandled rejection.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
};
const RESTART_DELAY_MS = 2000;

/** Starts a runner and waits for its first failure or for `signal`. Returns the promise of its graceful stop. */
async function runUntilFailure(dependencies: ServerDependencies, signal: AbortSignal) {
  const events = new EventEmitter();
  const fatalError = once(events, 'pool:fatalError');
  const failure = Promise.race([once(events, 'worker:getJob:error'), fatalError, once(events, 'aborted')]);
  const jobsFinished = Promise.race([
    once(events, 'pool:gracefulShutdown:complete'),
    once(events, 'pool:gracefulShutdown:error'),
  ]);
  const handleAbort = () => events.emit('aborted');
  signal.addEventListener('abort', handleAbort);
  try {
    const runner = await run({ ...createWorkerOptions(dependencies), ...RUNNER_OPTIONS, events });
    await Promise.race([failure, runner.promise]);
    const runnerStopped = Promise.allSettled([runner.stop(), runner.promise]);
    // After it fails to record several results, a runner finishes its jobs but `runnerStopped` can stay pending.
    return { stopped: Promise.race([runnerStopped, Promise.all([fatalError, jobsFinished])]) };
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}

/**
 * Runs jobs and sweeps until `signal` aborts, then waits for the jobs in flight. graphile-worker does not outlast a
 * database outage (it stops when it cannot record a result, and a failed task lookup stays cached), so a runner
 * that fails is replaced while its remaining jobs finish.
 */
export async function superviseWorker(dependencies: ServerDependencies, signal: AbortSignal): Promise<void> {
  const stoppingRunners: Promise<unknown>[] = [];
  while (!signal.aborted) {
    try {
      stoppingRunners.push((await runUntilFailure(dependencies, signal)).stopped);
    } catch (error) {
      dependencies.logger.warn({ err: error }, 'job runner failed');
    }
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
  await Promise.all(stoppingRunners);
}
