import { eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { videoLikes, videos } from './tables.ts';

/** Call it under the user's lock, before deleting the user: the cascade would leave `likeCount` too high. */
export async function deleteUserLikes(transaction: Transaction, userId: string): Promise<void> {
  const isOwnLike = eq(videoLikes.userId, userId);
  // Lock the videos in id order to prevent deadlocks between concurrent deletions.
  await transaction
    .select({ id: videos.id })
    .from(videos)
    .where(inArray(videos.id, transaction.select({ id: videoLikes.videoId }).from(videoLikes).where(isOwnLike)))
    .orderBy(videos.id)
    .for('no key update');
  const deletedLikes = await transaction.delete(videoLikes).where(isOwnLike).returning();
  const videoIds = deletedLikes.map((like) => like.videoId);
  await transaction
    .update(videos)
    .set({ likeCount: sql`${videos.likeCount} - 1` })
    .where(inArray(videos.id, videoIds));
}

export function exportUserLikes(executor: QueryExecutor, userId: string) {
  return executor
    .select({ videoId: videos.id, title: videos.title, likedAt: videoLikes.createdAt })
    .from(videoLikes)
    .innerJoin(videos, eq(videos.id, videoLikes.videoId))
    .where(eq(videoLikes.userId, userId))
    .orderBy(videoLikes.createdAt);
}
