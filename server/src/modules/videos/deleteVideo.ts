import { eq, inArray } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { expireMedia } from '../media/deleteMedia.ts';
import { media } from '../media/tables.ts';
import { lockVideoLinks } from './lockVideoLinks.ts';
import { videos } from './tables.ts';

/** The next sweep of unattached media removes the files. */
export function deleteVideo({ database }: ServerDependencies, videoId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockVideoLinks(transaction);
    const [video] = await transaction.delete(videos).where(eq(videos.id, videoId)).returning();
    if (!video) throw createNotFoundError('video', videoId);
    const mediaIds = video.posterId ? [video.mediaId, video.posterId] : [video.mediaId];
    await expireMedia(transaction, inArray(media.id, mediaIds));
  });
}
