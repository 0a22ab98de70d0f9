import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { attachMedia, detachMedia } from '../media/attachMedia.ts';
import type { User } from '../users/tables.ts';
import { resolveProvince } from './geography.ts';
import type { SpotContent } from './schemas.ts';
import { spotPhotos, spots, type SpotRow } from './tables.ts';

/** Returns the ids of the removed photos. */
export async function removeSpotPhotos(transaction: Transaction, spotId: string): Promise<string[]> {
  const rows = await transaction
    .delete(spotPhotos)
    .where(eq(spotPhotos.spotId, spotId))
    .returning({ mediaId: spotPhotos.mediaId });
  return rows.map((row) => row.mediaId);
}

async function replaceSpotPhotos(
  transaction: Transaction,
  editor: User,
  spotId: string,
  photoIds: string[],
  now: Date,
) {
  const previousIds = await removeSpotPhotos(transaction, spotId);
  // A photo that stays needs no ownership check: staff may have added it to a user's spot.
  const addedIds = photoIds.filter((id) => !previousIds.includes(id));
  const removedIds = previousIds.filter((id) => !photoIds.includes(id));
  await attachMedia(transaction, editor, 'image', addedIds);
  await detachMedia(transaction, removedIds, now);
  await transaction.insert(spotPhotos).values(photoIds.map((mediaId, sortIndex) => ({ spotId, sortIndex, mediaId })));
}

function toSpotColumns({ name, type, description, surfaceNotes, roughness, lat, lng }: SpotContent) {
  return { name, type, description, surfaceNotes, roughness, lat, lng, province: resolveProvince({ lat, lng }) };
}

export async function insertSpot(
  transaction: Transaction,
  editor: User,
  content: SpotContent,
  state: Pick<typeof spots.$inferInsert, 'submitterId' | 'status' | 'idempotencyKey'>,
  now: Date,
): Promise<string> {
  const rows = await transaction
    .insert(spots)
    .values({ ...toSpotColumns(content), ...state, createdAt: now })
    .returning({ id: spots.id });
  const { id } = getFirstRow(rows);
  await replaceSpotPhotos(transaction, editor, id, content.photoIds, now);
  return id;
}

/** The caller holds the lock of `spot`. */
export async function updateSpotContent(
  transaction: Transaction,
  editor: User,
  spot: SpotRow,
  content: SpotContent,
  now: Date,
): Promise<void> {
  await transaction
    .update(spots)
    .set({ ...toSpotColumns(content), revision: spot.revision + 1 })
    .where(eq(spots.id, spot.id));
  await replaceSpotPhotos(transaction, editor, spot.id, content.photoIds, now);
}

export function assertRevision(spot: SpotRow, expectedRevision = spot.revision): void {
  if (spot.revision === expectedRevision) return;
  const message = `The spot was edited: its revision is ${spot.revision}; received revision ${expectedRevision}`;
  throw new ApiError(409, 'spot_changed', message, { revision: spot.revision });
}
