import type { ServerDependencies } from '../../dependencies.ts';
import { holdLease, isStillLeased, leaseNextVideo } from './processingLease.ts';
import { processVideo } from './processVideo.ts';
import { videos, type VideoRow } from './tables.ts';

const MAX_ATTEMPT_COUNT = 3;

async function runAttempt(dependencies: ServerDependencies, video: VideoRow): Promise<void> {
  const { database, logger } = dependencies;
  // Checking before the attempt also counts the attempts that ended with the process.
  if (video.processingAttemptCount > MAX_ATTEMPT_COUNT) {
    await database.update(videos).set({ status: 'failed', leaseExpiresAt: null }).where(isStillLeased(video));
    return;
  }
  try {
    await holdLease(dependencies, video, () => processVideo(dependencies, video));
  } catch (error) {
    logger.error({ err: error, videoId: video.id }, 'video processing failed');
    await database.update(videos).set({ leaseExpiresAt: null }).where(isStillLeased(video));
  }
}

export async function processWaitingVideos(dependencies: ServerDependencies): Promise<void> {
  for (let video = await leaseNextVideo(dependencies); video; video = await leaseNextVideo(dependencies)) {
    await runAttempt(dependencies, video);
  }
}
