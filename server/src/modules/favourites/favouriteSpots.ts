import { and, desc, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import type { SpotSummary } from '../spots/schemas.ts';
import { isSpotVisibleTo, spotSummaryColumns } from '../spots/spotSummaries.ts';
import { spots } from '../spots/tables.ts';
import { lockUser } from '../users/lockUser.ts';
import { assertListHasCapacity } from './favouriteIds.ts';
import { favouriteSpots } from './tables.ts';

export async function listFavouriteSpots(
  { database }: ServerDependencies,
  userId: string,
  cursor?: string,
): Promise<Page<SpotSummary>> {
  const { spotId, createdAt } = favouriteSpots;
  const rows = await database
    .select({ ...spotSummaryColumns, savedAt: createdAt })
    .from(favouriteSpots)
    .innerJoin(spots, eq(spots.id, spotId))
    .where(and(eq(favouriteSpots.userId, userId), isSpotVisibleTo(userId), isBeforeCursor(createdAt, spotId, cursor)))
    .orderBy(desc(createdAt), desc(spotId))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.savedAt, row.id]);
}

export async function addFavouriteSpot({ database, clock }: ServerDependencies, userId: string, spotId: string) {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    // The lock keeps the spot from being deleted before the insert.
    const [spot] = await transaction
      .select({ id: spots.id })
      .from(spots)
      .where(and(eq(spots.id, spotId), isSpotVisibleTo(userId)))
      .for('key share');
    if (!spot) throw createNotFoundError('spot', spotId);
    await assertListHasCapacity(transaction, userId, 'spotIds', spotId);
    await transaction.insert(favouriteSpots).values({ userId, spotId, createdAt: clock.now() }).onConflictDoNothing();
  });
}

export async function removeFavouriteSpot({ database }: ServerDependencies, userId: string, spotId: string) {
  await database
    .delete(favouriteSpots)
    .where(and(eq(favouriteSpots.userId, userId), eq(favouriteSpots.spotId, spotId)));
}
