import { Images, ShapeSource, SymbolLayer, type SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { createContext, memo, use, useRef } from 'react';
import { SPOT_TYPES } from '../../constants/spotTypes';
import { colors, MIN_TOUCH_SIZE } from '../../constants/theme';
import type { MapCamera } from '../../lib/geography';
import { CLUSTER_MAX_ZOOM, CLUSTER_PROPERTIES, CLUSTER_RADIUS, toFeatureCollection, toPosition } from '../map/mapData';
import { PIN_IMAGE_SCALE, PIN_IMAGES } from '../map/pinImages';
import type { MapPin } from '../MapServices';

const IS_CLUSTER = ['has', 'point_count'] as const;

const PIN_STYLE: SymbolLayerStyle = { iconImage: ['get', 'type'], iconSize: PIN_IMAGE_SCALE, iconAllowOverlap: true };

const CLUSTER_STYLE: SymbolLayerStyle = {
  iconImage: [
    'concat',
    'cluster',
    ...SPOT_TYPES.map((type) => ['case', ['>', ['get', type], 0], `-${type}`, ''] as const),
  ],
  iconSize: ['step', ['get', 'point_count'], 0.82 * PIN_IMAGE_SCALE, 10, PIN_IMAGE_SCALE, 100, 1.15 * PIN_IMAGE_SCALE],
  iconAllowOverlap: true,
};

const CLUSTER_WITH_COUNT_STYLE: SymbolLayerStyle = {
  ...CLUSTER_STYLE,
  textField: ['get', 'point_count_abbreviated'],
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textSize: 14,
  textColor: colors.textPrimary,
  textAllowOverlap: true,
};

/** A context, so that selecting a pin renders only its layer again, and not the source. */
export const HiddenPinIdContext = createContext('');

/** The enclosing ShapeSource supplies `sourceID`. */
function SinglePinLayer({ sourceID }: { sourceID?: string }) {
  const isShown = ['!=', ['get', 'id'], use(HiddenPinIdContext)] as const;
  return (
    <SymbolLayer id="spot-pins" sourceID={sourceID} filter={['all', ['!', IS_CLUSTER], isShown]} style={PIN_STYLE} />
  );
}

interface MapboxPinsProps {
  pins: MapPin[];
  /** Text needs glyphs from the network; a layer whose glyphs are missing is not drawn at all. */
  canDrawText: boolean;
  onPinPress?: (pinId: string) => void;
  onClusterPress: (camera: MapCamera) => void;
}

/** Memoized, because each render of a ShapeSource serializes every pin. */
export const MapboxPins = memo(function MapboxPins({ pins, canDrawText, onPinPress, onClusterPress }: MapboxPinsProps) {
  const sourceRef = useRef<ShapeSource>(null);

  async function handlePress([feature]: Feature[]) {
    if (!feature?.properties) return;
    if (!feature.properties.cluster) return onPinPress?.(String(feature.properties.id));
    const zoom = await sourceRef.current?.getClusterExpansionZoom(feature);
    onClusterPress({ center: toPosition((feature.geometry as Point).coordinates), zoom });
  }

  return (
    <>
      <Images images={PIN_IMAGES} />
      <ShapeSource
        ref={sourceRef}
        id="spots"
        shape={toFeatureCollection(pins)}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
        clusterProperties={CLUSTER_PROPERTIES}
        hitbox={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE }}
        onPress={({ features }) => void handlePress(features)}
      >
        <SinglePinLayer />
        <SymbolLayer
          id="spot-clusters"
          filter={IS_CLUSTER}
          style={canDrawText ? CLUSTER_WITH_COUNT_STYLE : CLUSTER_STYLE}
        />
      </ShapeSource>
    </>
  );
});
