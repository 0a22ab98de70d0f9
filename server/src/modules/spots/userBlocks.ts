import { and, desc, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isBeforeCursor, PAGE_SIZE } from '../../http/pagination.ts';
import { lockUser } from '../users/lockUser.ts';
import { users } from '../users/tables.ts';
import { isSpotVisibleTo } from './spotSummaries.ts';
import { spots, userBlocks } from './tables.ts';

/** Only the submitter of an approved spot can be blocked, so the block list discloses no other user's name. */
export async function blockUser({ database, clock }: ServerDependencies, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw new ApiError(400, 'cannot_block_self', "id must not be the caller's own id");
  await database.transaction(async (transaction) => {
    await lockUser(transaction, blockerId);
    const [spot] = await transaction
      .select({ id: spots.id })
      .from(spots)
      .where(and(eq(spots.submitterId, blockedId), isSpotVisibleTo()))
      .limit(1)
      // The lock delays a concurrent deletion of that account until the block is stored.
      .for('key share');
    if (!spot) throw createNotFoundError('spot submitter', blockedId);
    await transaction.insert(userBlocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing();
  });
}

export async function unblockUser({ database }: ServerDependencies, blockerId: string, blockedId: string) {
  await database
    .delete(userBlocks)
    .where(and(eq(userBlocks.blockerId, blockerId), eq(userBlocks.blockedId, blockedId)));
}

export async function listBlockedUsers({ database }: ServerDependencies, blockerId: string, cursor?: string) {
  const rows = await database
    .select({ id: users.id, displayName: users.displayName, blockedAt: userBlocks.createdAt })
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedId))
    .where(and(eq(userBlocks.blockerId, blockerId), isBeforeCursor(userBlocks.createdAt, userBlocks.blockedId, cursor)))
    .orderBy(desc(userBlocks.createdAt), desc(userBlocks.blockedId))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.blockedAt, row.id]);
}
