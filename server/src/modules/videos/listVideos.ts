import { and, arrayContains, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { products } from '../catalog/tables.ts';
import { spots } from '../spots/tables.ts';
import type { VideoListQuery, VideoSummary } from './schemas.ts';
import { videoProducts, videos } from './tables.ts';
import { isVideoPublic, selectVideoSummary } from './videoSelection.ts';

export function listLatestVideos(
  { database, config }: ServerDependencies,
  userId: string | null,
  limit: number,
  filter?: SQL,
): Promise<VideoSummary[]> {
  return database
    .select(selectVideoSummary(config, userId))
    .from(videos)
    .where(and(isVideoPublic, filter))
    .orderBy(desc(videos.createdAt), desc(videos.id))
    .limit(limit);
}

function isFilmedAtSpot(database: Database, spotId: string): SQL {
  const approvedSpotIds = database
    .select({ id: spots.id })
    .from(spots)
    .where(and(eq(spots.id, spotId), eq(spots.status, 'approved')));
  return inArray(videos.spotId, approvedSpotIds);
}

function isLinkedToProduct(database: Database, productId: string): SQL {
  const videoIds = database
    .select({ id: videoProducts.videoId })
    .from(videoProducts)
    .innerJoin(products, eq(products.id, videoProducts.productId))
    .where(and(eq(products.id, productId), eq(products.active, true)));
  return inArray(videos.id, videoIds);
}

export async function listVideos(
  dependencies: ServerDependencies,
  userId: string | null,
  { cursor, tag, spotId, productId }: VideoListQuery,
): Promise<Page<VideoSummary>> {
  const { database } = dependencies;
  const filter = and(
    isBeforeCursor(videos.createdAt, videos.id, cursor),
    tag ? arrayContains(videos.tags, [tag]) : undefined,
    spotId ? isFilmedAtSpot(database, spotId) : undefined,
    productId ? isLinkedToProduct(database, productId) : undefined,
  );
  const rows = await listLatestVideos(dependencies, userId, PAGE_SIZE + 1, filter);
  return createPage(rows, (video) => [video.createdAt, video.id]);
}
