import type { FeatureCollection, MultiPolygon, Point } from 'geojson';
import { SPOT_TYPES } from '../../constants/spotTypes';
import { colors } from '../../constants/theme';
import type { Position } from '../../lib/geography';
import type { MapPin } from '../MapServices';
import neighboursJson from './neighbours.geo.json';
import turkiyeJson from './turkiye.geo.json';

export const CLUSTER_RADIUS = 34;
export const CLUSTER_MAX_ZOOM = 14;
export const MIN_ZOOM = 3;
export const CAMERA_ANIMATION_MS = 600;
export const MARKER_SIZE = { width: 52, height: 80 };
export const MARKER_ANCHOR = { x: 0.5, y: 0.8 };

export const TURKIYE_OUTLINE = turkiyeJson as MultiPolygon;

export const toCoordinates = ({ lat, lng }: Position): [number, number] => [lng, lat];
export const toPosition = ([lng = 0, lat = 0]: number[]): Position => ({ lat, lng });

export function toFeatureCollection(pins: MapPin[]): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: pins.map((pin) => ({
      type: 'Feature',
      properties: { id: pin.id, type: pin.type },
      geometry: { type: 'Point', coordinates: toCoordinates(pin) },
    })),
  };
}

/** Gives each cluster one property per spot type: the count of its pins of that type. */
export const CLUSTER_PROPERTIES = Object.fromEntries(
  SPOT_TYPES.map((type) => [
    type,
    [
      ['+', ['accumulated'], ['get', type]],
      ['case', ['==', ['get', 'type'], type], 1, 0],
    ],
  ]),
);

/** A base map that needs no network: it has no tiles, sprites or glyphs. */
export const OUTLINE_STYLE = {
  version: 8 as const,
  sources: {
    neighbours: { type: 'geojson' as const, data: neighboursJson as MultiPolygon },
    turkiye: { type: 'geojson' as const, data: TURKIYE_OUTLINE },
  },
  layers: [
    { id: 'water', type: 'background' as const, paint: { 'background-color': colors.mapWater } },
    { id: 'neighbours', type: 'fill' as const, source: 'neighbours', paint: { 'fill-color': colors.mapLandForeign } },
    { id: 'turkiye', type: 'fill' as const, source: 'turkiye', paint: { 'fill-color': colors.mapLand } },
  ],
};
