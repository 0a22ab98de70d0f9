import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { videos, type VideoRow } from './tables.ts';

const LEASE_SECONDS = 30;
const LEASE_RENEWAL_INTERVAL_MS = 10_000;

const isProcessing = eq(videos.status, 'processing');

/** Matches the row until the video is deleted, finished, or leased by another worker. */
export const isStillLeased = (video: VideoRow) =>
  and(eq(videos.id, video.id), isProcessing, eq(videos.processingAttemptCount, video.processingAttemptCount));

/**
 * Leases the oldest waiting video, unless a lease is active. With one video at a time across all instances,
 * ffmpeg never occupies the workers that send emails and settle payments.
 */
export function leaseNextVideo({ database, clock }: ServerDependencies): Promise<VideoRow | undefined> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rampa.videoProcessing'))`);
    const now = clock.now();
    if ((await transaction.$count(videos, and(isProcessing, gt(videos.leaseExpiresAt, now)))) > 0) return undefined;

    const oldestVideoId = transaction
      .select({ id: videos.id })
      .from(videos)
      .where(isProcessing)
      .orderBy(videos.createdAt)
      .limit(1);
    const [video] = await transaction
      .update(videos)
      .set({
        leaseExpiresAt: addSeconds(now, LEASE_SECONDS),
        processingAttemptCount: sql`${videos.processingAttemptCount} + 1`,
      })
      .where(and(eq(videos.id, oldestVideoId), isProcessing))
      .returning();
    return video;
  });
}

/** Renews the lease of `video` until `work` settles. */
export async function holdLease(
  { database, clock, logger }: ServerDependencies,
  video: VideoRow,
  work: () => Promise<void>,
): Promise<void> {
  const renewalTimer = setInterval(() => {
    database
      .update(videos)
      .set({ leaseExpiresAt: addSeconds(clock.now(), LEASE_SECONDS) })
      .where(isStillLeased(video))
      .catch((error: unknown) => logger.warn({ err: error, videoId: video.id }, 'video lease renewal failed'));
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    await work();
  } finally {
    clearInterval(renewalTimer);
  }
}
