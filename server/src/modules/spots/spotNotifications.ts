import type { Transaction } from '../../db/database.ts';
import { notifyStaff, notifyUser } from '../notifications/notify.ts';
import type { SpotReview } from './schemas.ts';
import type { SpotRow } from './tables.ts';

// Staff notifications quote no user text, because they outlive the deletion of that user's account.
const STAFF_DEEP_LINK = 'rampa://staff/spots';

export function notifyStaffOfSubmission(transaction: Transaction, now: Date): Promise<void> {
  const title = { tr: 'Yeni spot geldi', en: 'New spot submitted' };
  const body = { tr: 'Bir spot incelenmeyi bekliyor.', en: 'A spot is waiting for review.' };
  return notifyStaff(transaction, { title, body, deepLink: STAFF_DEEP_LINK }, now);
}

export function notifyStaffOfReport(transaction: Transaction, now: Date): Promise<void> {
  const title = { tr: 'Bir spot şikâyet edildi', en: 'A spot was reported' };
  const body = { tr: 'Şikâyeti 24 saat içinde incele.', en: 'Review the report within 24 hours.' };
  return notifyStaff(transaction, { title, body, deepLink: `${STAFF_DEEP_LINK}?filter=reports` }, now);
}

function describeReview({ id, name, status: previousStatus }: SpotRow, review: SpotReview) {
  if (review.status === 'approved') {
    return {
      title: { tr: 'Spotun haritada', en: 'Your spot is on the map' },
      body: { tr: `“${name}” onaylandı. Paylaştığın için sağ ol!`, en: `“${name}” was approved. Thanks for sharing!` },
      deepLink: `rampa://spots/${id}`,
    };
  }
  const body = `“${name}”: ${review.rejectReason}`;
  return {
    title:
      previousStatus === 'approved'
        ? { tr: 'Spotun haritadan kaldırıldı', en: 'Your spot was taken off the map' }
        : { tr: 'Spotun onaylanmadı', en: 'Your spot was not approved' },
    body: { tr: body, en: body },
    deepLink: 'rampa://my-spots',
  };
}

/** `spot` is the row before the review. */
export async function notifySubmitterOfReview(transaction: Transaction, spot: SpotRow, review: SpotReview, now: Date) {
  if (!spot.submitterId) return;
  await notifyUser(transaction, { userId: spot.submitterId, topic: 'spots', ...describeReview(spot, review) }, now);
}
