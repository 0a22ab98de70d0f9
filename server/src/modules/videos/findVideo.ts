import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { loadProductSummaries } from '../catalog/productSummaries.ts';
import { loadSpotSummaries } from '../spots/spotSummaries.ts';
import type { Video } from './schemas.ts';
import { videoProducts, videos } from './tables.ts';
import { isVideoPublic, selectVideoSummary } from './videoSelection.ts';

/** Returns a published video with those of its spot and products that `userId` may see. */
export async function findVideo(
  { database, clock, config }: ServerDependencies,
  userId: string | null,
  videoId: string,
): Promise<Video | null> {
  const [video] = await database
    .select({ ...selectVideoSummary(config, userId), spotId: videos.spotId })
    .from(videos)
    .where(and(eq(videos.id, videoId), isVideoPublic));
  if (!video) return null;

  const links = await database
    .select()
    .from(videoProducts)
    .where(eq(videoProducts.videoId, videoId))
    .orderBy(videoProducts.position);
  const productIds = links.map((link) => link.productId);
  const [products, [spot = null]] = await Promise.all([
    loadProductSummaries(database, productIds, clock.now()),
    loadSpotSummaries(database, video.spotId ? [video.spotId] : [], userId ?? undefined),
  ]);
  return { ...video, spot, products };
}
