import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { expireMedia } from '../media/deleteMedia.ts';
import { media } from '../media/tables.ts';
import { selectSpots } from './selectSpots.ts';
import { spotPhotos, spotReports, spots, userBlocks } from './tables.ts';

/** Deletes a user's spots, reports and blocks. The next sweep deletes their photos and unattached uploads. */
export async function deleteSpotData(transaction: Transaction, userId: string): Promise<void> {
  const photoIds = transaction
    .select({ id: spotPhotos.mediaId })
    .from(spotPhotos)
    .innerJoin(spots, eq(spots.id, spotPhotos.spotId))
    .where(eq(spots.submitterId, userId));
  await expireMedia(transaction, inArray(media.id, photoIds));
  await expireMedia(transaction, and(eq(media.uploaderId, userId), isNotNull(media.unattachedSince)));
  await transaction.delete(spots).where(eq(spots.submitterId, userId));
  await transaction.delete(spotReports).where(eq(spotReports.reporterId, userId));
  await transaction.delete(userBlocks).where(or(eq(userBlocks.blockerId, userId), eq(userBlocks.blockedId, userId)));
}

export async function exportSpotData({ database, config }: ServerDependencies, userId: string) {
  const ownSpots = await selectSpots(database).where(eq(spots.submitterId, userId)).orderBy(spots.createdAt);
  const reports = await database
    .select({
      spotId: spotReports.spotId,
      reason: spotReports.reason,
      note: spotReports.note,
      createdAt: spotReports.createdAt,
    })
    .from(spotReports)
    .where(eq(spotReports.reporterId, userId));
  const blocks = await database
    .select({ userId: userBlocks.blockedId, createdAt: userBlocks.createdAt })
    .from(userBlocks)
    .where(eq(userBlocks.blockerId, userId));
  return {
    spots: ownSpots.map(({ photos, submitter, ...spot }) => ({
      ...spot,
      photoUrls: photos.map((photo) => config.publicUrl + photo.url),
    })),
    spotReports: reports,
    blockedUsers: blocks,
  };
}
