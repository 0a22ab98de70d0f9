import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { selectImage } from '../media/images.ts';
import type { SpotSummary } from './schemas.ts';
import { spots } from './tables.ts';

/** The select list of a SpotSummary, for a query that includes `spots`. */
export const spotSummaryColumns = {
  id: spots.id,
  name: spots.name,
  type: spots.type,
  province: spots.province,
  lat: spots.lat,
  lng: spots.lng,
  roughness: spots.roughness,
  coverImage: selectImage(sql`(select media_id from spot_photos where spot_id = spots.id and sort_index = 0)`),
};

/** The condition that a spot is approved, and that `viewerId` has not blocked its submitter. */
export function isSpotVisibleTo(viewerId?: string): SQL | undefined {
  const isNotBlocked = viewerId
    ? sql`not exists (select from user_blocks where blocker_id = ${viewerId} and blocked_id = spots.submitter_id)`
    : undefined;
  return and(eq(spots.status, 'approved'), isNotBlocked);
}

/** Returns the visible spots among `spotIds`, in the order of `spotIds`. */
export async function loadSpotSummaries(
  executor: QueryExecutor,
  spotIds: string[],
  viewerId?: string,
): Promise<SpotSummary[]> {
  if (spotIds.length === 0) return [];
  const summaries = await executor
    .select(spotSummaryColumns)
    .from(spots)
    .where(and(inArray(spots.id, spotIds), isSpotVisibleTo(viewerId)));
  return summaries.sort((first, second) => spotIds.indexOf(first.id) - spotIds.indexOf(second.id));
}
