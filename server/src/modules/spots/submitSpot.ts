import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { detachMedia } from '../media/attachMedia.ts';
import { lockUser } from '../users/lockUser.ts';
import type { User } from '../users/tables.ts';
import { lockVideoLinks } from '../videos/lockVideoLinks.ts';
import { loadSpot } from './loadSpot.ts';
import { lockSpot, lockSpotByIdempotencyKey } from './lockSpot.ts';
import type { NewSpot, Spot, SpotEdit } from './schemas.ts';
import { notifyStaffOfSubmission } from './spotNotifications.ts';
import { spots, type SpotRow } from './tables.ts';
import { assertRevision, insertSpot, removeSpotPhotos, updateSpotContent } from './writeSpot.ts';

const MAX_PENDING_SPOT_COUNT = 5;
// Each submission notifies staff, and deleting a pending spot frees its slot.
const SUBMISSION_RATE_LIMIT = { name: 'spot_submissions', maxCount: 60, windowSeconds: 3600 };

/** The caller holds the lock of `user`, so the count holds under concurrent submissions. */
async function assertBelowPendingLimit(transaction: Transaction, user: User): Promise<void> {
  const pendingCount = await transaction.$count(
    spots,
    and(eq(spots.submitterId, user.id), eq(spots.status, 'pending')),
  );
  if (pendingCount < MAX_PENDING_SPOT_COUNT) return;
  const message = `A user can have at most ${MAX_PENDING_SPOT_COUNT} pending spots`;
  throw new ApiError(409, 'too_many_pending_spots', message, { maxCount: MAX_PENDING_SPOT_COUNT });
}

async function reviseOwnSpot(transaction: Transaction, user: User, spot: SpotRow, edit: SpotEdit, now: Date) {
  if (spot.status === 'approved') {
    throw new ApiError(409, 'spot_already_approved', 'Only a pending or rejected spot can be edited by its submitter');
  }
  assertRevision(spot, edit.revision);
  await updateSpotContent(transaction, user, spot, edit, now);
  if (spot.status === 'pending') return;

  await assertBelowPendingLimit(transaction, user);
  await transaction.update(spots).set({ status: 'pending', rejectReason: null }).where(eq(spots.id, spot.id));
  await notifyStaffOfSubmission(transaction, now);
}

/** A repeated `idempotencyKey` updates the first spot, because the draft may have changed since the lost response. */
export async function submitSpot(dependencies: ServerDependencies, user: User, newSpot: NewSpot): Promise<Spot> {
  await consumeRateLimit(dependencies, { ...SUBMISSION_RATE_LIMIT, subject: user.id });
  const { idempotencyKey } = newSpot;
  const now = dependencies.clock.now();
  const spotId = await dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const existingSpot = await lockSpotByIdempotencyKey(transaction, user.id, idempotencyKey);
    if (existingSpot) {
      if (existingSpot.status !== 'approved') await reviseOwnSpot(transaction, user, existingSpot, newSpot, now);
      return existingSpot.id;
    }
    await assertBelowPendingLimit(transaction, user);
    await notifyStaffOfSubmission(transaction, now);
    return insertSpot(transaction, user, newSpot, { submitterId: user.id, status: 'pending', idempotencyKey }, now);
  });
  return loadSpot(dependencies, spotId, user);
}

/** Editing a rejected spot resubmits it. */
export async function editOwnSpot(
  dependencies: ServerDependencies,
  user: User,
  spotId: string,
  edit: SpotEdit,
): Promise<Spot> {
  await dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const spot = await lockSpot(transaction, spotId, user.id);
    await reviseOwnSpot(transaction, user, spot, edit, dependencies.clock.now());
  });
  return loadSpot(dependencies, spotId, user);
}

export async function deleteOwnSpot({ database, clock }: ServerDependencies, user: User, spotId: string) {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    await lockVideoLinks(transaction);
    await lockSpot(transaction, spotId, user.id);
    await detachMedia(transaction, await removeSpotPhotos(transaction, spotId), clock.now());
    await transaction.delete(spots).where(eq(spots.id, spotId));
  });
}
