import { eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { lockVideoLinks } from './lockVideoLinks.ts';
import { videoLikes, videos } from './tables.ts';

/** Call it under the user's lock, before deleting the user: the cascade would leave `likeCount` too high. */
export async function deleteUserLikes(transaction: Transaction, userId: string): Promise<void> {
  await lockVideoLinks(transaction);
  const deletedLikes = await transaction.delete(videoLikes).where(eq(videoLikes.userId, userId)).returning();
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
