import { desc, sql } from 'drizzle-orm';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { SpotPin } from './schemas.ts';
import { isSpotVisibleTo } from './spotSummaries.ts';
import { spots } from './tables.ts';

/** Changes whenever a visible spot is added, removed or edited, and costs far less than `listSpotPins`. */
export async function calculatePinsChecksum({ database }: ServerDependencies, viewerId?: string): Promise<string> {
  const rows = await database
    .select({ checksum: sql<string>`coalesce(sum(uuid_hash_extended(${spots.id}, ${spots.revision})), 0)` })
    .from(spots)
    .where(isSpotVisibleTo(viewerId));
  return getFirstRow(rows).checksum;
}

// Five decimals locate a pin to about one meter.
const roundCoordinate = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

export async function listSpotPins({ database }: ServerDependencies, viewerId?: string): Promise<SpotPin[]> {
  const { id, type, lat, lng, name, province, revision } = spots;
  const rows = await database
    .select({ id, type, lat, lng, name, province, revision })
    .from(spots)
    .where(isSpotVisibleTo(viewerId))
    .orderBy(desc(spots.createdAt), desc(spots.id));
  return rows.map((row) => [
    row.id,
    row.type,
    roundCoordinate(row.lat),
    roundCoordinate(row.lng),
    row.name,
    row.province,
    row.revision,
  ]);
}
