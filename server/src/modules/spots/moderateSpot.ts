import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { lockUser } from '../users/lockUser.ts';
import type { User } from '../users/tables.ts';
import { loadStaffSpot } from './loadSpot.ts';
import { lockSpot, lockSpotByIdempotencyKey } from './lockSpot.ts';
import type { NewSpot, SpotEdit, SpotReview, StaffSpot } from './schemas.ts';
import { notifySubmitterOfReview } from './spotNotifications.ts';
import { FIRST_REVISION, spotReports, spots } from './tables.ts';
import { assertRevision, insertSpot, updateSpotContent } from './writeSpot.ts';

/** Rejecting an approved spot unpublishes it and resolves its reports. Repeating a review notifies nobody. */
export async function reviewSpot(
  dependencies: ServerDependencies,
  staff: User,
  spotId: string,
  review: SpotReview,
): Promise<StaffSpot> {
  await dependencies.database.transaction(async (transaction) => {
    const spot = await lockSpot(transaction, spotId);
    const rejectReason = review.status === 'rejected' ? review.rejectReason : null;
    if (spot.status === review.status && spot.rejectReason === rejectReason) return;

    if (review.status === 'approved') assertRevision(spot, review.revision ?? FIRST_REVISION);
    else await transaction.delete(spotReports).where(eq(spotReports.spotId, spotId));
    await transaction.update(spots).set({ status: review.status, rejectReason }).where(eq(spots.id, spotId));
    await notifySubmitterOfReview(transaction, spot, review, dependencies.clock.now());
  });
  return loadStaffSpot(dependencies, spotId, staff);
}

/** The spot is published at once and belongs to the shop, so it outlives the staff member's account. */
export async function addShopSpot(dependencies: ServerDependencies, staff: User, newSpot: NewSpot): Promise<StaffSpot> {
  const { idempotencyKey } = newSpot;
  const now = dependencies.clock.now();
  const spotId = await dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, staff.id);
    const existingSpot = await lockSpotByIdempotencyKey(transaction, null, idempotencyKey);
    if (!existingSpot) {
      return insertSpot(transaction, staff, newSpot, { submitterId: null, status: 'approved', idempotencyKey }, now);
    }
    await updateSpotContent(transaction, staff, existingSpot, newSpot, now);
    return existingSpot.id;
  });
  return loadStaffSpot(dependencies, spotId, staff);
}

/** Keeps the status. */
export async function editSpotAsStaff(
  dependencies: ServerDependencies,
  staff: User,
  spotId: string,
  edit: SpotEdit,
): Promise<StaffSpot> {
  await dependencies.database.transaction(async (transaction) => {
    const spot = await lockSpot(transaction, spotId);
    assertRevision(spot, edit.revision);
    await updateSpotContent(transaction, staff, spot, edit, dependencies.clock.now());
  });
  return loadStaffSpot(dependencies, spotId, staff);
}
