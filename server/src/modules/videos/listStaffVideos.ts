import { desc, eq, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { products } from '../catalog/tables.ts';
import { spots } from '../spots/tables.ts';
import type { StaffVideo } from './schemas.ts';
import { videoProducts, videos } from './tables.ts';
import { selectVideoSummary } from './videoSelection.ts';

/** Includes links to unpublished spots and products, so that saving the form keeps them. */
function selectStaffVideos({ database, config }: ServerDependencies) {
  const linkedProducts = sql<StaffVideo['products']>`(
    select coalesce(json_agg(json_build_object('id', ${products.id}, 'title', ${products.title}) order by ${videoProducts.position}), '[]')
    from ${videoProducts} join ${products} on ${products.id} = ${videoProducts.productId}
    where ${videoProducts.videoId} = ${videos.id}
  )`;
  return database
    .select({
      ...selectVideoSummary(config, null),
      status: videos.status,
      published: videos.published,
      spot: { id: spots.id, name: spots.name },
      products: linkedProducts,
    })
    .from(videos)
    .leftJoin(spots, eq(spots.id, videos.spotId));
}

export async function listStaffVideos(dependencies: ServerDependencies, cursor?: string): Promise<Page<StaffVideo>> {
  const rows = await selectStaffVideos(dependencies)
    .where(isBeforeCursor(videos.createdAt, videos.id, cursor))
    .orderBy(desc(videos.createdAt), desc(videos.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (video) => [video.createdAt, video.id]);
}

export async function loadStaffVideo(dependencies: ServerDependencies, videoId: string): Promise<StaffVideo> {
  const [video] = await selectStaffVideos(dependencies).where(eq(videos.id, videoId));
  if (!video) throw createNotFoundError('video', videoId);
  return video;
}
