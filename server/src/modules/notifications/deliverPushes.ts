import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, getTableColumns, inArray, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob, type Job, type Sweep } from '../../jobs/defineJob.ts';
import { localizedColumns } from './localizedColumns.ts';
import { notifications, pendingPushes } from './tables.ts';

export const PUSH_BATCH_SIZE = 100;
export const MAX_PUSH_ATTEMPT_COUNT = 8;
const SEND_CONCURRENCY = 25;
/** Longer than a batch in which every request times out. */
const LEASE_MINUTES = 2;
const FIRST_RETRY_DELAY_SECONDS = 60;

/** Leases the due pushes, personal ones first, by moving `dueAt`; if the worker dies, they become due again. */
function claimDuePushes({ database, clock }: ServerDependencies) {
  const now = clock.now();
  const duePushes = database
    .$with('due_pushes')
    .as(
      database
        .select({ id: pendingPushes.notificationId })
        .from(pendingPushes)
        .where(lte(pendingPushes.dueAt, now))
        .orderBy(pendingPushes.isBroadcast, pendingPushes.dueAt)
        .limit(PUSH_BATCH_SIZE)
        .for('update', { skipLocked: true }),
    );
  return database
    .with(duePushes)
    .update(pendingPushes)
    .set({ dueAt: addMinutes(now, LEASE_MINUTES), attemptCount: sql`${pendingPushes.attemptCount} + 1` })
    .from(notifications)
    .where(
      and(
        eq(notifications.id, pendingPushes.notificationId),
        inArray(pendingPushes.notificationId, database.select().from(duePushes)),
      ),
    )
    .returning({
      ...getTableColumns(pendingPushes),
      userId: notifications.userId,
      topic: notifications.topic,
      ...localizedColumns,
      deepLink: notifications.deepLink,
    });
}

type ClaimedPush = Awaited<ReturnType<typeof claimDuePushes>>[number];

async function deliverPush({ database, clock, logger, pushGateway }: ServerDependencies, push: ClaimedPush) {
  const { notificationId, attemptCount } = push;
  const isThisPush = eq(pendingPushes.notificationId, notificationId);
  const { completedDeviceIds, retryAfterSeconds } = await pushGateway.send(push, push.completedDeviceIds);

  if (retryAfterSeconds === null || attemptCount >= MAX_PUSH_ATTEMPT_COUNT) {
    if (retryAfterSeconds !== null) logger.warn({ notificationId, attemptCount }, 'push abandoned');
    await database.delete(pendingPushes).where(isThisPush);
    return;
  }
  const backoffSeconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attemptCount - 1);
  await database
    .update(pendingPushes)
    .set({
      dueAt: addSeconds(clock.now(), Math.max(backoffSeconds, retryAfterSeconds)),
      completedDeviceIds: [...push.completedDeviceIds, ...completedDeviceIds],
    })
    .where(isThisPush);
}

function enqueueDelivery(executor: QueryExecutor): Promise<void> {
  return enqueueJob(executor, deliverPushesJob, {}, { jobKey: deliverPushesJob.name });
}

/** Sends one batch, so that other jobs run between the batches of a broadcast. */
export const deliverPushesJob: Job<object> = defineJob({
  name: 'deliverPushes',
  payload: z.object({}),
  async run(_payload, dependencies) {
    const pushes = await claimDuePushes(dependencies);
    await pLimit(SEND_CONCURRENCY).map(pushes, (push) => deliverPush(dependencies, push));
    if (pushes.length === PUSH_BATCH_SIZE) await enqueueDelivery(dependencies.database);
  },
});

/** Starts the retries, and the pushes whose worker was killed. */
export const resumePushes: Sweep = async ({ database, clock }) => {
  const [duePush] = await database.select().from(pendingPushes).where(lte(pendingPushes.dueAt, clock.now())).limit(1);
  if (duePush) await enqueueDelivery(database);
};
