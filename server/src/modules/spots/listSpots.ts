import { and, asc, desc, eq } from 'drizzle-orm';
import { containsEveryTerm } from '../../db/textSearch.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, isAfterCursor, isBeforeCursor, PAGE_SIZE } from '../../http/pagination.ts';
import { splitSearchTerms } from '../catalog/search.ts';
import { addDuplicates } from './findDuplicates.ts';
import { selectSpots, toSpot } from './selectSpots.ts';
import { isSpotVisibleTo, spotSummaryColumns } from './spotSummaries.ts';
import { spotReports, spots, type SpotStatus, type SpotType } from './tables.ts';

interface SpotFilter {
  query?: string;
  cursor?: string;
}

const NEWEST_FIRST = [desc(spots.createdAt), desc(spots.id)];
const OLDEST_FIRST = [asc(spots.createdAt), asc(spots.id)];

const getSortKey = (spot: { createdAt: Date; id: string }) => [spot.createdAt, spot.id];
const isOlderThanCursor = (cursor?: string) => isBeforeCursor(spots.createdAt, spots.id, cursor);

const matchesQuery = (query?: string) => containsEveryTerm(spots.searchText, splitSearchTerms(query));

export async function listApprovedSpots(
  { database }: ServerDependencies,
  viewerId: string | undefined,
  { query, type, cursor }: SpotFilter & { type?: SpotType },
) {
  const rows = await database
    .select({ ...spotSummaryColumns, createdAt: spots.createdAt })
    .from(spots)
    .where(and(isSpotVisibleTo(viewerId), type && eq(spots.type, type), matchesQuery(query), isOlderThanCursor(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  return createPage(rows, getSortKey);
}

export async function listOwnSpots({ database, config }: ServerDependencies, userId: string, cursor?: string) {
  const rows = await selectSpots(database)
    .where(and(eq(spots.submitterId, userId), isOlderThanCursor(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  return createPage(
    rows.map((row) => toSpot(row, config)),
    getSortKey,
  );
}

/** The review queue (`pending`) is ordered oldest first; the other statuses newest first. */
export async function listStaffSpots(
  { database, config }: ServerDependencies,
  { status, query, cursor }: SpotFilter & { status: SpotStatus },
) {
  const isQueue = status === 'pending';
  const isOnPage = isQueue ? isAfterCursor(spots.createdAt, spots.id, cursor) : isOlderThanCursor(cursor);
  const rows = await selectSpots(database)
    .where(and(eq(spots.status, status), matchesQuery(query), isOnPage))
    .orderBy(...(isQueue ? OLDEST_FIRST : NEWEST_FIRST))
    .limit(PAGE_SIZE + 1);
  const pageSpots = rows.map((row) => toSpot(row, config));
  return createPage(await addDuplicates(database, pageSpots), getSortKey);
}

export async function countModerationTasks({ database }: ServerDependencies) {
  const [pendingCount, reportCount] = await Promise.all([
    database.$count(spots, eq(spots.status, 'pending')),
    database.$count(spotReports),
  ]);
  return { pendingCount, reportCount };
}
