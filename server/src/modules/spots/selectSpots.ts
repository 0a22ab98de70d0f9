import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { QueryExecutor } from '../../db/database.ts';
import { selectImage } from '../media/images.ts';
import type { Image } from '../media/schemas.ts';
import { getShareUrl } from '../pages/shareUrl.ts';
import { users } from '../users/tables.ts';
import type { Spot } from './schemas.ts';
import { spots } from './tables.ts';

const { idempotencyKey, submitterId, searchText, ...publicColumns } = getTableColumns(spots);

/** Starts a query of spots with their photos and submitter. The caller adds the visibility condition. */
export function selectSpots(executor: QueryExecutor) {
  return executor
    .select({
      ...publicColumns,
      submitter: { id: users.id, displayName: users.displayName },
      photos: sql<Image[]>`(
        select coalesce(json_agg(${selectImage(sql`photo.media_id`)} order by photo.sort_index), '[]')
        from spot_photos photo where photo.spot_id = spots.id
      )`,
    })
    .from(spots)
    .leftJoin(users, eq(users.id, spots.submitterId));
}

type SelectedSpot = Awaited<ReturnType<typeof selectSpots>>[number];

export const toSpot = (row: SelectedSpot, config: Config): Spot => ({
  ...row,
  photoIds: row.photos.map((photo) => photo.id),
  shareUrl: getShareUrl(config, 'spots', row.id),
});
