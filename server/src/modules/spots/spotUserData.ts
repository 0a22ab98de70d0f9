import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { expireMedia } from '../media/deleteMedia.ts';
import { media } from '../media/tables.ts';
import { lockVideoLinks } from '../videos/lockVideoLinks.ts';
import { selectSpots } from './selectSpots.ts';
import { spotPhotos, spotReports, spots, userBlocks } from './tables.ts';

/**
 * The next sweep deletes the spots' photos and the user's unattached uploads. Call it before deleting the user: the
 * cascade would deadlock with a request that has locked one of these spots and then refers to its submitter.
 */
export async function deleteUserSpots(transaction: Transaction, userId: string): Promise<void> {
  await lockVideoLinks(transaction);
  // Staff lock a spot before its photos, so the same order here prevents a deadlock with their edit.
  await transaction.select({ id: spots.id }).from(spots).where(eq(spots.submitterId, userId)).for('no key update');
  const photoIds = transaction
    .select({ id: spotPhotos.mediaId })
    .from(spotPhotos)
    .innerJoin(spots, eq(spots.id, spotPhotos.spotId))
    .where(eq(spots.submitterId, userId));
  await expireMedia(transaction, inArray(media.id, photoIds));
  await expireMedia(transaction, and(eq(media.uploaderId, userId), isNotNull(media.unattachedSince)));
  await transaction.delete(spots).where(eq(spots.submitterId, userId));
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
