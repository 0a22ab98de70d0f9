import type { FeatureCollection, MultiLineString } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import { colors } from '../../../src/constants/theme';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_PROPERTIES,
  CLUSTER_RADIUS,
  OUTLINE_STYLE,
  toFeatureCollection,
} from '../../../src/services/map/mapData';
import provinceBordersJson from './provinceBorders.geo.json';

export const PIN_SOURCE_ID = 'pins';

type Label = [name: string, lng: number, lat: number];

const SEA_LABELS: Label[] = [
  ['KARADENİZ', 34.2, 43.2],
  ['AKDENİZ', 29.6, 34.6],
];

const CITY_LABELS: Label[] = [
  ['İstanbul', 28.98, 41.02],
  ['Ankara', 32.85, 39.93],
  ['İzmir', 27.14, 38.43],
  ['Antalya', 30.7, 36.89],
  ['Bursa', 29.06, 40.19],
  ['Eskişehir', 30.52, 39.78],
  ['Konya', 32.48, 37.87],
  ['Adana', 35.33, 37],
  ['Samsun', 36.33, 41.29],
  ['Trabzon', 39.72, 41],
  ['Diyarbakır', 40.23, 37.91],
  ['Van', 43.38, 38.5],
];

function createLabelSource(labels: Label[]) {
  const data: FeatureCollection = {
    type: 'FeatureCollection',
    features: labels.map(([name, ...coordinates]) => ({
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Point', coordinates },
    })),
  };
  return { type: 'geojson' as const, data };
}

/** The phone's offline style with province borders and labels. Without a glyph URL, maplibre uses the page's fonts. */
export const PREVIEW_MAP_STYLE: StyleSpecification = {
  ...OUTLINE_STYLE,
  sources: {
    ...OUTLINE_STYLE.sources,
    provinces: { type: 'geojson', data: provinceBordersJson as MultiLineString },
    seas: createLabelSource(SEA_LABELS),
    cities: createLabelSource(CITY_LABELS),
    [PIN_SOURCE_ID]: {
      type: 'geojson',
      data: toFeatureCollection([]),
      cluster: true,
      clusterRadius: CLUSTER_RADIUS,
      clusterMaxZoom: CLUSTER_MAX_ZOOM,
      clusterProperties: CLUSTER_PROPERTIES,
    },
  },
  layers: [
    ...OUTLINE_STYLE.layers,
    { id: 'provinces', type: 'line', source: 'provinces', paint: { 'line-color': colors.mapRoad, 'line-width': 0.6 } },
    { id: 'border', type: 'line', source: 'turkiye', paint: { 'line-color': colors.mapOutline, 'line-width': 1 } },
    // The outlines are off by up to a kilometer, so at street level they give way to plain land.
    { id: 'land', type: 'background', minzoom: 13, paint: { 'background-color': colors.mapLand } },
    {
      id: 'seas',
      type: 'symbol',
      source: 'seas',
      layout: { 'text-field': '{name}', 'text-font': ['Manrope_700Bold'], 'text-size': 11, 'text-letter-spacing': 0.3 },
      paint: { 'text-color': colors.mapWaterLabel },
    },
    {
      id: 'cities',
      type: 'symbol',
      source: 'cities',
      minzoom: 4.4,
      layout: { 'text-field': '{name}', 'text-font': ['Manrope_700Bold'], 'text-size': 12, 'text-offset': [0, 2.7] },
      paint: { 'text-color': colors.textSecondary },
    },
    // Invisible: it only positions the pins, which are buttons so that the Chromium flows can find them by name.
    { id: PIN_SOURCE_ID, type: 'circle', source: PIN_SOURCE_ID, paint: { 'circle-opacity': 0, 'circle-radius': 24 } },
  ],
};
