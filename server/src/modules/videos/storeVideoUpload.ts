import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { media } from '../media/tables.ts';
import { getVideoUrl, MAX_VIDEO_DURATION_MS, SOURCE_FILE_NAME } from './videoFiles.ts';

/**
 * Validates the upload at `uploadPath` and copies it to media storage, unattached. The caller enforces
 * MAX_VIDEO_BYTES and deletes `uploadPath`. The returned `url` answers once a video of this upload is published.
 */
export async function storeVideoUpload(
  { database, mediaStorage, videoTranscoder, clock, logger }: ServerDependencies,
  uploadPath: string,
  uploaderId: string,
): Promise<{ id: string; url: string }> {
  const metadata = await videoTranscoder.probeFile(uploadPath).catch((error: unknown) => {
    logger.error({ err: error }, 'probing a video upload failed');
    throw new ApiError(503, 'video_tools_unavailable', 'ffprobe is not on PATH, or it timed out');
  });
  if (!metadata) throw new ApiError(415, 'video_unreadable', 'file is not a readable MP4 or MOV with a video stream');
  if (metadata.durationMs > MAX_VIDEO_DURATION_MS) {
    const message = `Video duration must be at most ${MAX_VIDEO_DURATION_MS} ms; received ${metadata.durationMs} ms`;
    throw new ApiError(400, 'video_too_long', message, { maxDurationMs: MAX_VIDEO_DURATION_MS });
  }

  // The row precedes the file, so the sweep of unattached media removes the file of an interrupted copy.
  const id = randomUUID();
  const now = clock.now();
  await database.insert(media).values({ id, kind: 'video', uploaderId, createdAt: now, unattachedSince: now });
  await mediaStorage.createDirectory(id);
  await copyFile(uploadPath, mediaStorage.getFilePath(id, SOURCE_FILE_NAME));
  return { id, url: getVideoUrl(id) };
}
