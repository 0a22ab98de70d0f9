import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.ts';
import { defineJob, enqueueJob, type BackgroundTasks, type Sweep } from '../../jobs/defineJob.ts';
import { processWaitingVideos } from './processWaitingVideos.ts';
import { videos } from './tables.ts';

const processVideosJob = defineJob({
  name: 'processVideos',
  payload: z.object({}),
  run: (_payload, dependencies) => processWaitingVideos(dependencies),
});

export function enqueueVideoProcessing(executor: QueryExecutor): Promise<void> {
  return enqueueJob(executor, processVideosJob, {}, { jobKey: processVideosJob.name });
}

/** The queue keeps a dead worker's job locked for 10 minutes, so a new job resumes the work once the lease expires. */
const resumeVideoProcessing: Sweep = async ({ database }) => {
  if ((await database.$count(videos, eq(videos.status, 'processing'))) > 0) await enqueueVideoProcessing(database);
};

export const videosTasks: BackgroundTasks = { jobs: [processVideosJob], sweeps: [resumeVideoProcessing] };
