import { and, eq, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import { selectImage } from '../media/images.ts';
import { getShareUrl } from '../pages/shareUrl.ts';
import { videoLikes, videos } from './tables.ts';
import { getVideoUrl } from './videoFiles.ts';

export const isVideoPublic = and(eq(videos.published, true), eq(videos.status, 'ready'));

/** The columns of a VideoSummary as `userId` sees it; null is a guest. */
export function selectVideoSummary(config: Config, userId: string | null) {
  const isOwnLike = and(eq(videoLikes.videoId, videos.id), sql`${videoLikes.userId} = ${userId}`);
  return {
    id: videos.id,
    title: videos.title,
    tags: videos.tags,
    poster: selectImage(videos.posterId),
    videoUrl: sql`${videos.mediaId}`.mapWith(getVideoUrl),
    shareUrl: sql`${videos.id}`.mapWith((id: string) => getShareUrl(config, 'videos', id)),
    durationMs: videos.durationMs,
    width: videos.width,
    height: videos.height,
    likeCount: videos.likeCount,
    isLiked: sql<boolean>`exists (select from ${videoLikes} where ${isOwnLike})`,
    createdAt: videos.createdAt,
  };
}
