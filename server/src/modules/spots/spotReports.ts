import { and, asc, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { createPage, isAfterCursor, PAGE_SIZE } from '../../http/pagination.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { lockUser } from '../users/lockUser.ts';
import { users } from '../users/tables.ts';
import { lockSpot } from './lockSpot.ts';
import type { NewSpotReport } from './schemas.ts';
import { notifyStaffOfReport } from './spotNotifications.ts';
import { spotSummaryColumns } from './spotSummaries.ts';
import { spotReports, spots } from './tables.ts';

const REPORT_RATE_LIMIT = { name: 'spot_reports', maxCount: 20, windowSeconds: 3600 };

/** A user has one open report per spot; a second one replaces it. */
export async function reportSpot(
  dependencies: ServerDependencies,
  reporterId: string,
  spotId: string,
  report: NewSpotReport,
): Promise<void> {
  await consumeRateLimit(dependencies, { ...REPORT_RATE_LIMIT, subject: reporterId });
  const now = dependencies.clock.now();
  await dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, reporterId);
    const spot = await lockSpot(transaction, spotId);
    if (spot.status !== 'approved') throw createNotFoundError('spot', spotId);
    const replacedRows = await transaction
      .update(spotReports)
      .set(report)
      .where(and(eq(spotReports.spotId, spotId), eq(spotReports.reporterId, reporterId)))
      .returning({ id: spotReports.id });
    if (replacedRows.length > 0) return;
    await transaction.insert(spotReports).values({ ...report, spotId, reporterId, createdAt: now });
    await notifyStaffOfReport(transaction, now);
  });
}

export async function listSpotReports({ database }: ServerDependencies, cursor?: string) {
  const { id, reason, note, createdAt } = spotReports;
  const rows = await database
    .select({ id, reason, note, createdAt, reporterName: users.displayName, spot: spotSummaryColumns })
    .from(spotReports)
    .innerJoin(spots, eq(spots.id, spotReports.spotId))
    .innerJoin(users, eq(users.id, spotReports.reporterId))
    .where(isAfterCursor(createdAt, id, cursor))
    .orderBy(asc(createdAt), asc(id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, (row) => [row.createdAt, row.id]);
}

export async function resolveSpotReport({ database }: ServerDependencies, reportId: string): Promise<void> {
  await database.delete(spotReports).where(eq(spotReports.id, reportId));
}
