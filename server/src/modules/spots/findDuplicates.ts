import { and, between, eq, or } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { calculateBoundingBox, calculateDistanceMeters, resolveProvince, type Position } from './geography.ts';
import type { DuplicateSpot, PinCheckInput, SpotSummary } from './schemas.ts';
import { isSpotVisibleTo, spotSummaryColumns } from './spotSummaries.ts';
import { spots, type SpotType } from './tables.ts';

type Pin = Position & { id?: string; type: SpotType };

function isNearPin(pin: Pin) {
  const { south, north, west, east } = calculateBoundingBox(pin, SHOP_RULES.duplicateSpotMeters);
  return and(eq(spots.type, pin.type), between(spots.lat, south, north), between(spots.lng, west, east));
}

function selectDuplicates(pin: Pin, candidates: SpotSummary[]): DuplicateSpot[] {
  return candidates
    .filter((spot) => spot.type === pin.type && spot.id !== pin.id)
    .map((spot) => ({ spot, distanceMeters: calculateDistanceMeters(pin, spot) }))
    .filter(({ distanceMeters }) => distanceMeters <= SHOP_RULES.duplicateSpotMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ spot, distanceMeters }) => ({ spot, distanceMeters: Math.round(distanceMeters) }));
}

/** Adds to each pin the approved spots of its type within 25 m, nearest first, in one query. */
export async function addDuplicates<Item extends Pin>(executor: QueryExecutor, pins: Item[], viewerId?: string) {
  if (pins.length === 0) return [];
  const candidates = await executor
    .select(spotSummaryColumns)
    .from(spots)
    .where(and(isSpotVisibleTo(viewerId), or(...pins.map(isNearPin))));
  return pins.map((pin) => ({ ...pin, duplicates: selectDuplicates(pin, candidates) }));
}

export async function checkPin(executor: QueryExecutor, viewerId: string, { spotId, type, lat, lng }: PinCheckInput) {
  const province = resolveProvince({ lat, lng });
  const [pin] = await addDuplicates(executor, type ? [{ id: spotId, type, lat, lng }] : [], viewerId);
  return { province, duplicates: pin?.duplicates ?? [] };
}
