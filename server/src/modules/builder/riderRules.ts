import type { SpotSummary } from '../spots/schemas.ts';
import type { Terrain } from './schemas.ts';

/** Both ends are inclusive. */
export type Range = [min: number, max: number];

interface WheelProfile {
  diameterMm: Range;
  hardnessA: Range;
}

export const WHEEL_PROFILES: Record<Terrain, WheelProfile> = {
  street: { diameterMm: [50, 54], hardnessA: [99, 104] },
  park: { diameterMm: [55, 60], hardnessA: [95, 104] },
  mixed: { diameterMm: [53, 56], hardnessA: [88, 98] },
  rough: { diameterMm: [55, 60], hardnessA: [77, 92] },
};

/** `shoeSize` is an EU size. */
export function getDeckWidthRangeMils(shoeSize: number): Range {
  if (shoeSize <= 29) return [6500, 6750];
  if (shoeSize <= 34) return [7000, 7250];
  if (shoeSize <= 38) return [7250, 7750];
  if (shoeSize <= 42) return [7750, 8250];
  return [8250, 8500];
}

/** The surface decides first, because hard wheels stop on rough ground whatever the obstacle is. */
export function getSpotTerrain({ type, roughness }: Pick<SpotSummary, 'type' | 'roughness'>): Terrain {
  if (roughness === 'rough') return 'rough';
  if (roughness === 'medium') return 'mixed';
  return type === 'park' ? 'park' : 'street';
}

/** 0 when `value` is inside the range. */
export function getDistanceFromRange(value: number, [min, max]: Range): number {
  return Math.max(min - value, value - max, 0);
}
