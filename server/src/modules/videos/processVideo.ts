import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { ServerDependencies } from '../../dependencies.ts';
import { storeImage } from '../media/storeImage.ts';
import { media } from '../media/tables.ts';
import { isStillLeased } from './processingLease.ts';
import { videos, type VideoRow } from './tables.ts';
import { MAX_VIDEO_DURATION_MS, PLAYABLE_FILE_NAME, SOURCE_FILE_NAME } from './videoFiles.ts';

const ATTEMPTS_DIRECTORY_NAME = 'attempts';

/** Each attempt has its own directory, because the ffmpeg process of a killed server can outlive it. */
async function createAttemptDirectory(attemptsDirectory: string): Promise<string> {
  await mkdir(attemptsDirectory, { recursive: true });
  return mkdtemp(attemptsDirectory + path.sep);
}

/** Makes the playable copy and the poster of a leased video, and marks it `ready`. */
export async function processVideo(dependencies: ServerDependencies, video: VideoRow): Promise<void> {
  const { database, mediaStorage, videoTranscoder } = dependencies;
  const sourcePath = mediaStorage.getFilePath(video.mediaId, SOURCE_FILE_NAME);
  const playablePath = mediaStorage.getFilePath(video.mediaId, PLAYABLE_FILE_NAME);
  const attemptsDirectory = mediaStorage.getFilePath(video.mediaId, ATTEMPTS_DIRECTORY_NAME);

  const outputPath = path.join(await createAttemptDirectory(attemptsDirectory), PLAYABLE_FILE_NAME);
  await videoTranscoder.transcodeFile(sourcePath, outputPath, MAX_VIDEO_DURATION_MS);
  const metadata = await videoTranscoder.probeFile(outputPath);
  if (!metadata) throw new Error(`The transcoded copy of video ${video.id} has no video stream`);
  const frame = await videoTranscoder.extractFrame(outputPath);
  const poster = await storeImage(dependencies, sharp(frame), null);
  await rename(outputPath, playablePath);

  const isMarkedReady = await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(videos)
      .set({ ...metadata, posterId: poster.id, status: 'ready', leaseExpiresAt: null })
      .where(isStillLeased(video));
    if (rowCount) await transaction.update(media).set({ unattachedSince: null }).where(eq(media.id, poster.id));
    return Boolean(rowCount);
  });
  if (isMarkedReady) await Promise.all([rm(sourcePath), rm(attemptsDirectory, { recursive: true })]);
}
