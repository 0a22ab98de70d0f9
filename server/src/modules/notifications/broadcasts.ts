import { and, eq, gt, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { getFirstRow, type QueryExecutor, type Transaction } from '../../db/database.ts';
import { idField } from '../../http/fields.ts';
import { defineJob, enqueueJob, type Job, type Sweep } from '../../jobs/defineJob.ts';
import { users } from '../users/tables.ts';
import { insertNotifications, type NotificationContent } from './insertNotifications.ts';
import { broadcasts, type Broadcast } from './tables.ts';
import type { MarketingTopic } from './topics.ts';

export const BROADCAST_BATCH_SIZE = 1000;

/** Notifies every subscriber of `topic` in the background, once `transaction` commits. */
export async function startBroadcast(
  transaction: Transaction,
  { topic, title, body, deepLink }: NotificationContent & { topic: MarketingTopic },
  now: Date,
): Promise<Broadcast> {
  const broadcast = getFirstRow(
    await transaction.insert(broadcasts).values({ topic, title, body, deepLink, createdAt: now }).returning(),
  );
  await enqueueBatch(transaction, broadcast.id);
  return broadcast;
}

function enqueueBatch(executor: QueryExecutor, broadcastId: string): Promise<void> {
  return enqueueJob(executor, sendBroadcastBatchJob, { broadcastId }, { jobKey: `broadcast:${broadcastId}` });
}

/** The inbox entries and `lastUserId` commit together under the broadcast's row lock, so no batch is written twice. */
async function sendBroadcastBatch(transaction: Transaction, broadcastId: string, now: Date): Promise<void> {
  const [broadcast] = await transaction
    .select()
    .from(broadcasts)
    .where(and(eq(broadcasts.id, broadcastId), isNull(broadcasts.completedAt)))
    .for('no key update');
  if (!broadcast) return;

  const batch = await transaction
    .select({ id: users.id })
    .from(users)
    .where(broadcast.lastUserId ? gt(users.id, broadcast.lastUserId) : undefined)
    .orderBy(users.id)
    .limit(BROADCAST_BATCH_SIZE);
  const userIds = batch.map((user) => user.id);
  const entryCount = await insertNotifications(transaction, userIds, { ...broadcast, broadcastId }, now);

  const isLastBatch = userIds.length < BROADCAST_BATCH_SIZE;
  await transaction
    .update(broadcasts)
    .set({
      lastUserId: userIds.at(-1),
      recipientCount: broadcast.recipientCount + entryCount,
      completedAt: isLastBatch ? now : null,
    })
    .where(eq(broadcasts.id, broadcastId));
  if (!isLastBatch) await enqueueBatch(transaction, broadcastId);
}

export const sendBroadcastBatchJob: Job<{ broadcastId: string }> = defineJob({
  name: 'sendBroadcastBatch',
  payload: z.object({ broadcastId: idField }),
  run: ({ broadcastId }, { database, clock }) =>
    database.transaction((transaction) => sendBroadcastBatch(transaction, broadcastId, clock.now())),
});

/** The queue keeps a killed worker's job locked for 10 minutes; enqueuing under the same key adds a runnable one. */
export const resumeBroadcasts: Sweep = async ({ database }) => {
  const rows = await database.select({ id: broadcasts.id }).from(broadcasts).where(isNull(broadcasts.completedAt));
  for (const { id } of rows) await enqueueBatch(database, id);
};
