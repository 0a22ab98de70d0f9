import { and, asc, eq, lte, type SQL } from 'drizzle-orm';
import { subHours } from 'date-fns/subHours';
import pg from 'pg';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Sweep } from '../../jobs/defineJob.ts';
import { processRows } from '../../lib/processRows.ts';
import { media } from './tables.ts';

const UNATTACHED_RETENTION_HOURS = 24;
const SWEEP_BATCH_SIZE = 200;
const FOREIGN_KEY_VIOLATION = '23503';

const isForeignKeyViolation = (error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION;

/** Deletes the row and files of `mediaId` if `condition` holds. Media that a foreign key refers to is kept. */
async function deleteMedia(
  { database, mediaStorage }: ServerDependencies,
  mediaId: string,
  condition: SQL,
): Promise<void> {
  const isSelected = and(eq(media.id, mediaId), condition);
  try {
    // The row is restored when deleting the files fails, so that a later sweep retries.
    await database.transaction(async (transaction) => {
      const rows = await transaction.delete(media).where(isSelected).returning({ id: media.id });
      if (rows.length > 0) await mediaStorage.deleteFiles(mediaId);
    });
  } catch (error) {
    if (!isForeignKeyViolation(error)) throw error;
    await database.update(media).set({ unattachedSince: null }).where(isSelected);
  }
}

/** Makes the media that match `condition` due for the next sweep. */
export async function expireMedia(executor: QueryExecutor, condition: SQL | undefined): Promise<void> {
  await executor
    .update(media)
    .set({ unattachedSince: new Date(0) })
    .where(condition);
}

export const deleteUnattachedMedia: Sweep = async (dependencies) => {
  const isDue = lte(media.unattachedSince, subHours(dependencies.clock.now(), UNATTACHED_RETENTION_HOURS));
  const rows = await dependencies.database
    .select({ id: media.id })
    .from(media)
    .where(isDue)
    .orderBy(asc(media.unattachedSince))
    .limit(SWEEP_BATCH_SIZE);
  // `isDue` is evaluated again under the row lock, because a request may attach the media meanwhile.
  await processRows(dependencies.logger, rows, ({ id }) => deleteMedia(dependencies, id, isDue));
};
