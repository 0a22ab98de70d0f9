import { and, eq } from 'drizzle-orm';
import type { Response } from 'express';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { sendMediaFile } from '../media/sendMediaFile.ts';
import { videos } from './tables.ts';
import { PLAYABLE_FILE_NAME } from './videoFiles.ts';
import { isVideoPublic } from './videoSelection.ts';

export async function sendVideoFile(
  { database, mediaStorage }: ServerDependencies,
  response: Response,
  mediaId: string,
): Promise<void> {
  const publicVideoCount = await database.$count(videos, and(eq(videos.mediaId, mediaId), isVideoPublic));
  if (publicVideoCount === 0) throw createNotFoundError('published video media', mediaId);
  await sendMediaFile(response, mediaStorage, mediaId, PLAYABLE_FILE_NAME);
}
