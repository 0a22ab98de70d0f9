import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { spots, type SpotRow } from './tables.ts';

/** With `submitterId`, a spot of another user is a 404. */
export async function lockSpot(transaction: Transaction, spotId: string, submitterId?: string): Promise<SpotRow> {
  const [spot] = await transaction
    .select()
    .from(spots)
    .where(and(eq(spots.id, spotId), submitterId ? eq(spots.submitterId, submitterId) : undefined))
    .for('no key update');
  if (!spot) throw createNotFoundError('spot', spotId);
  return spot;
}

export async function lockSpotByIdempotencyKey(transaction: Transaction, submitterId: string | null, key?: string) {
  if (!key) return undefined;
  const isSubmitter = submitterId ? eq(spots.submitterId, submitterId) : isNull(spots.submitterId);
  const [spot] = await transaction
    .select()
    .from(spots)
    .where(and(eq(spots.idempotencyKey, key), isSubmitter))
    .for('no key update');
  return spot;
}
