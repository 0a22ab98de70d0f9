export interface Position {
  lat: number;
  lng: number;
}

export interface MapCamera {
  center: Position;
  /** Without it, the map keeps its zoom. */
  zoom?: number;
}

export const CITY_ZOOM = 10;
export const STREET_ZOOM = 15;

const EARTH_RADIUS_METERS = 6_371_000;
const TURKIYE_CENTER = { lat: 39, lng: 35.2 };
const TURKIYE_VIEW_WIDTH_DEGREES = 21.5;
const TILE_SIZE = 512;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine distance. It is computed on the phone, because the user's position is not sent to the server. */
export function calculateDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Shows all of Türkiye on a map that is `mapWidth` points wide. */
export function createOverviewCamera(mapWidth: number): MapCamera {
  const zoom = Math.log2((mapWidth / TILE_SIZE) * (360 / TURKIYE_VIEW_WIDTH_DEGREES));
  return { center: TURKIYE_CENTER, zoom };
}

export const formatPosition = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
