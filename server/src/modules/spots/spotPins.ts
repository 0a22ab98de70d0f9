import { sql, type SQLWrapper } from 'drizzle-orm';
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
const roundCoordinate = (degrees: SQLWrapper) => sql`round(${degrees} * 1e5) / 1e5`;

/** PostgreSQL builds the array, because mapping 10,000 rows in Node.js takes three times the processor time. */
export async function listSpotPins({ database }: ServerDependencies, viewerId?: string): Promise<SpotPin[]> {
  const { id, type, lat, lng, name, province, revision, createdAt } = spots;
  const pin = sql`json_build_array(
    ${id}, ${type}, ${roundCoordinate(lat)}, ${roundCoordinate(lng)}, ${name}, ${province}, ${revision}
  )`;
  const rows = await database
    .select({ pins: sql<SpotPin[]>`coalesce(json_agg(${pin} order by ${createdAt} desc, ${id} desc), '[]')` })
    .from(spots)
    .where(isSpotVisibleTo(viewerId));
  return getFirstRow(rows).pins;
}
