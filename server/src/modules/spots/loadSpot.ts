import { and, eq, or } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { User } from '../users/tables.ts';
import { addDuplicates } from './findDuplicates.ts';
import type { Spot, StaffSpot } from './schemas.ts';
import { selectSpots, toSpot } from './selectSpots.ts';
import { isSpotVisibleTo } from './spotSummaries.ts';
import { spotPhotos, spots } from './tables.ts';

function isReadableBy(viewer: User | null) {
  if (viewer?.isStaff) return undefined;
  return viewer ? or(isSpotVisibleTo(viewer.id), eq(spots.submitterId, viewer.id)) : isSpotVisibleTo();
}

/** A pending or rejected spot is a 404 for everybody except its submitter and staff. */
export async function loadSpot(
  { database, config }: ServerDependencies,
  spotId: string,
  viewer: User | null,
): Promise<Spot> {
  const [row] = await selectSpots(database).where(and(eq(spots.id, spotId), isReadableBy(viewer)));
  if (!row) throw createNotFoundError('spot', spotId);
  return toSpot(row, config);
}

export async function loadStaffSpot(dependencies: ServerDependencies, spotId: string, staff: User): Promise<StaffSpot> {
  return getFirstRow(await addDuplicates(dependencies.database, [await loadSpot(dependencies, spotId, staff)]));
}

export async function loadCoverImageId({ database }: ServerDependencies, spotId: string): Promise<string> {
  const [cover] = await database
    .select({ mediaId: spotPhotos.mediaId })
    .from(spotPhotos)
    .innerJoin(spots, eq(spots.id, spotPhotos.spotId))
    .where(and(eq(spots.id, spotId), eq(spotPhotos.sortIndex, 0), isSpotVisibleTo()));
  if (!cover) throw createNotFoundError('spot', spotId);
  return cover.mediaId;
}
