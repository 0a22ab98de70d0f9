import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';

/**
 * Serializes the transactions that save or delete a video, delete a spot or delete an account. Saving a video locks
 * it before its spot, and deleting a spot locks it before its videos, so together they would deadlock. Take this lock
 * after the user's and before that of any spot, video or media row.
 */
export async function lockVideoLinks(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rampa.videoLinks'))`);
}
