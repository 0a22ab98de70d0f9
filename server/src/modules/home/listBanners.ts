import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { products } from '../catalog/tables.ts';
import { selectImage } from '../media/images.ts';
import type { Image } from '../media/schemas.ts';
import type { StaffBanner } from './schemas.ts';
import { banners } from './tables.ts';

/** Returns every banner in display order; there are at most MAX_BANNER_COUNT. */
export function listBanners(executor: QueryExecutor, now: Date): Promise<StaffBanner[]> {
  return executor
    .select({
      ...getTableColumns(banners),
      image: sql<Image>`${selectImage(banners.imageId)}`,
      targetProductTitle: products.title,
      status: sql<StaffBanner['status']>`case
        when ${banners.endsAt} <= ${now} then 'ended'
        when not ${products.active} then 'target_unpublished'
        when ${banners.startsAt} > ${now} then 'scheduled'
        else 'live' end`,
    })
    .from(banners)
    .leftJoin(products, eq(products.id, sql`(${banners.target} ->> 'productId')::uuid`))
    .orderBy(banners.position, banners.id);
}
