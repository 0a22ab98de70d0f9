import { Logger, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies.ts';
import { jobs, sweeps } from './registry.ts';

/** Runs every sweep; a failing sweep does not stop the others. */
export async function runSweeps(dependencies: ServerDependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const sweep of sweeps) {
    await sweep(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error, sweep: sweep.name }, 'sweep failed');
      errors.push(error);
    });
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${sweeps.length} sweeps failed`);
}

function createTaskList(dependencies: ServerDependencies): TaskList {
  const taskList: TaskList = { runSweeps: () => runSweeps(dependencies) };
  for (const job of jobs) {
    taskList[job.name] = async (payload, helpers) => {
      try {
        await job.run(job.payload.parse(payload), dependencies);
      } catch (error) {
        dependencies.logger.error({ err: error, job: job.name, jobId: helpers.job.id }, 'job failed');
        // The queue stores the thrown message in its table, and the original can hold personal data.
        throw new Error(`Job ${job.name} failed; see the log entry with jobId ${helpers.job.id}`, { cause: error });
      }
    };
  }
  return taskList;
}

export function createWorkerOptions(dependencies: ServerDependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    taskList: createTaskList(dependencies),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') dependencies.logger.warn(message);
    }),
  };
}
