import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { User } from '../users/tables.ts';
import { media } from './tables.ts';

/**
 * Protects media from the sweep of unattached uploads. A user can attach only their own uploads; staff can also keep
 * media that is already attached. Throws 400 otherwise.
 */
export async function attachMedia(
  transaction: Transaction,
  user: User,
  kind: 'image' | 'video',
  mediaIds: string[],
): Promise<void> {
  const isAllowed = or(eq(media.uploaderId, user.id), user.isStaff ? isNull(media.unattachedSince) : undefined);
  const rows = await transaction
    .update(media)
    .set({ unattachedSince: null })
    .where(and(inArray(media.id, mediaIds), eq(media.kind, kind), isAllowed))
    .returning({ id: media.id });
  const missingIds = mediaIds.filter((id) => !rows.some((row) => row.id === id));
  if (missingIds.length > 0) {
    throw new ApiError(400, 'media_not_found', `No ${kind} upload of this user has id ${missingIds.join(', ')}`, {
      missingIds,
    });
  }
}

/** Hands media to the sweep, which deletes it unless a foreign key still refers to it. */
export async function detachMedia(executor: QueryExecutor, mediaIds: string[], now: Date): Promise<void> {
  await executor.update(media).set({ unattachedSince: now }).where(inArray(media.id, mediaIds));
}
