import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { lockUser } from '../users/lockUser.ts';
import type { VideoLike } from './schemas.ts';
import { videoLikes, videos } from './tables.ts';
import { isVideoPublic } from './videoSelection.ts';

/** Idempotent: `likeCount` changes only together with a like row. */
export function setVideoLike(
  { database, clock }: ServerDependencies,
  userId: string,
  videoId: string,
  isLiked: boolean,
): Promise<VideoLike> {
  return database.transaction(async (transaction) => {
    // Without this lock, a concurrent account deletion could remove the new like and leave it counted.
    await lockUser(transaction, userId);
    const [video] = await transaction
      .select({ likeCount: videos.likeCount })
      .from(videos)
      .where(and(eq(videos.id, videoId), isVideoPublic))
      .for('no key update');
    if (!video) throw createNotFoundError('video', videoId);

    const { rowCount } = isLiked
      ? await transaction.insert(videoLikes).values({ userId, videoId, createdAt: clock.now() }).onConflictDoNothing()
      : await transaction.delete(videoLikes).where(and(eq(videoLikes.userId, userId), eq(videoLikes.videoId, videoId)));
    if (!rowCount) return { isLiked, likeCount: video.likeCount };

    const likeCount = video.likeCount + (isLiked ? 1 : -1);
    await transaction.update(videos).set({ likeCount }).where(eq(videos.id, videoId));
    return { isLiked, likeCount };
  });
}
