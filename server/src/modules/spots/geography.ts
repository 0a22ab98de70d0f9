import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { ApiError } from '../../http/ApiError.ts';
import borderJson from './border.geo.json' with { type: 'json' };
import provinceLineTowns from './provinceLineTowns.json' with { type: 'json' };
import provincesJson from './provinces.geo.json' with { type: 'json' };

export interface Position {
  lat: number;
  lng: number;
}

const BOUNDING_BOX = { south: 35.8, north: 42.2, west: 25.6, east: 44.9 };
const METERS_PER_LATITUDE_DEGREE = 111_195;
const TOWN_RADIUS_METERS = 3000;

// The border includes coastal water, because a simplified coastline cuts off seafronts.
const border = borderJson as MultiPolygon;
const provinces = (provincesJson as FeatureCollection<MultiPolygon, { name: string }>).features;
const provinceVertices = provinces.flatMap(({ geometry, properties }) =>
  geometry.coordinates.flat(2).map(([lng = 0, lat = 0]) => ({ lat, lng, name: properties.name })),
);

const getMetersPerLongitudeDegree = (lat: number) => METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);

/** An equirectangular approximation, accurate to a millimeter over 25 m. */
export function calculateDistanceMeters(from: Position, to: Position): number {
  return Math.hypot(
    (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
    (to.lng - from.lng) * getMetersPerLongitudeDegree(from.lat),
  );
}

export function calculateBoundingBox({ lat, lng }: Position, radiusMeters: number) {
  const latDelta = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lngDelta = radiusMeters / getMetersPerLongitudeDegree(lat);
  return { south: lat - latDelta, north: lat + latDelta, west: lng - lngDelta, east: lng + lngDelta };
}

function isInsideTurkiye({ lat, lng }: Position): boolean {
  const { south, north, west, east } = BOUNDING_BOX;
  return lat >= south && lat <= north && lng >= west && lng <= east && booleanPointInPolygon([lng, lat], border);
}

function findNearestProvince(position: Position): string {
  const nearestVertex = provinceVertices.reduce((nearest, vertex) =>
    calculateDistanceMeters(position, vertex) < calculateDistanceMeters(position, nearest) ? vertex : nearest,
  );
  return nearestVertex.name;
}

/** Returns the province that contains `position`, or the nearest one for a seafront. Throws 400 outside Türkiye. */
export function resolveProvince(position: Position): string {
  const { lat, lng } = position;
  if (!isInsideTurkiye(position)) {
    throw new ApiError(400, 'outside_turkiye', `The position must be inside Türkiye; received lat ${lat}, lng ${lng}`);
  }
  // The simplified province lines pass on the wrong side of these towns.
  const town = provinceLineTowns.find(
    (candidate) => calculateDistanceMeters(position, candidate) <= TOWN_RADIUS_METERS,
  );
  if (town) return town.province;
  const province = provinces.find((feature) => booleanPointInPolygon([lng, lat], feature));
  return province?.properties.name ?? findNearestProvince(position);
}
