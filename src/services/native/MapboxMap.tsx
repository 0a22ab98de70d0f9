import { Camera, CircleLayer, LineLayer, MapView, PointAnnotation, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Point } from 'geojson';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import type { MapCamera, Position } from '../../lib/geography';
import {
  CAMERA_ANIMATION_MS,
  MARKER_ANCHOR,
  MARKER_SIZE,
  MIN_ZOOM,
  OUTLINE_STYLE,
  toCoordinates,
  toPosition,
  TURKIYE_OUTLINE,
} from '../map/mapData';
import { PIN_IMAGE_SCALE, PIN_IMAGES } from '../map/pinImages';
import type { MapViewProps } from '../MapServices';
import { HiddenPinIdContext, MapboxPins } from './MapboxPins';

const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const OUTLINE_STYLE_JSON = JSON.stringify(OUTLINE_STYLE);
// Beyond this zoom the simplified outline departs visibly from the coastline of the tiles.
const OUTLINE_MAX_ZOOM = 8;

type Marker = NonNullable<MapViewProps['marker']>;

const toPoint = (position: Position): Point => ({ type: 'Point', coordinates: toCoordinates(position) });
const toCameraStop = ({ center, zoom }: MapCamera) => ({ centerCoordinate: toCoordinates(center), zoomLevel: zoom });

/** Drawn over every style, so that the country stays recognizable when the style loads and its tiles do not. */
const turkiyeBorder = (
  <ShapeSource id="border" shape={TURKIYE_OUTLINE}>
    <LineLayer id="border" maxZoomLevel={OUTLINE_MAX_ZOOM} style={{ lineColor: colors.mapOutline, lineWidth: 1 }} />
  </ShapeSource>
);

function UserDot({ position }: { position: Position }) {
  const style = {
    circleRadius: 7,
    circleColor: colors.accentBlue,
    circleStrokeWidth: 3,
    circleStrokeColor: colors.textPrimary,
  };
  return (
    <ShapeSource id="user" shape={toPoint(position)}>
      <CircleLayer id="user" style={style} />
    </ShapeSource>
  );
}

function FixedMarker({ marker }: { marker: Marker }) {
  const iconOffset = [0, (MARKER_SIZE.height * (0.5 - MARKER_ANCHOR.y)) / PIN_IMAGE_SCALE];
  return (
    <ShapeSource id="marker" shape={toPoint(marker)}>
      <SymbolLayer
        id="marker"
        style={{ iconImage: `${marker.type}-selected`, iconSize: PIN_IMAGE_SCALE, iconOffset, iconAllowOverlap: true }}
      />
    </ShapeSource>
  );
}

function DraggableMarker({ marker, onDrag }: { marker: Marker; onDrag: (position: Position) => void }) {
  const annotationRef = useRef<PointAnnotation>(null);
  return (
    <PointAnnotation
      ref={annotationRef}
      id="draggable-marker"
      coordinate={toCoordinates(marker)}
      anchor={MARKER_ANCHOR}
      draggable
      onDragEnd={({ geometry }) => onDrag(toPosition(geometry.coordinates))}
    >
      {/* The annotation is a bitmap of this view, so it is redrawn once the image has loaded. */}
      <Image
        source={PIN_IMAGES[`${marker.type}-selected`]}
        fadeDuration={0}
        onLoad={() => annotationRef.current?.refresh()}
        style={MARKER_SIZE}
      />
    </PointAnnotation>
  );
}

/** Falls back to the bundled outline when the Mapbox style fails, and retries when the connection returns. */
function useBaseStyle(isOffline = false) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline && status === 'failed') setStatus('loading');
  }
  // Loading errors also fire for single tiles after the style has loaded, so only the first outcome counts.
  const recordOutcome = (outcome: typeof status) => setStatus((current) => (current === 'loading' ? outcome : current));
  return {
    hasFailed: status === 'failed',
    onDidFinishLoadingStyle: () => recordOutcome('loaded'),
    onMapLoadingError: () => recordOutcome('failed'),
  };
}

export function MapboxMap(props: MapViewProps) {
  const { label, camera, pins, marker, userPosition, bottomInset = 0, onLongPress, onMarkerDrag } = props;
  const { hasFailed, ...styleHandlers } = useBaseStyle(props.isOffline);
  const cameraRef = useRef<Camera>(null);
  // The Camera mounts only after the first layout, so it starts from the latest `camera` rather than the first.
  const defaultStop = useMemo(() => toCameraStop(camera), [camera]);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  const moveCamera = useCallback(
    (target: MapCamera) => {
      cameraRef.current?.setCamera({ ...toCameraStop(target), animationDuration });
    },
    [animationDuration],
  );
  useEffect(() => moveCamera(camera), [camera, moveCamera]);

  return (
    <MapView
      aria-label={label}
      {...(hasFailed ? { styleJSON: OUTLINE_STYLE_JSON } : { styleURL: DARK_STYLE_URL })}
      {...styleHandlers}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
      logoPosition={{ bottom: bottomInset + 6, left: 12 }}
      attributionPosition={{ bottom: bottomInset + 6, left: 104 }}
      onPress={() => props.onPress?.()}
      onLongPress={({ geometry }) => onLongPress?.(toPosition(geometry.coordinates))}
      style={StyleSheet.absoluteFill}
    >
      <Camera ref={cameraRef} defaultSettings={defaultStop} minZoomLevel={MIN_ZOOM} />
      {turkiyeBorder}
      <HiddenPinIdContext value={marker?.id ?? ''}>
        <MapboxPins
          // A layer keeps a style property that a later render omits, so it is recreated with the base style.
          key={String(hasFailed)}
          pins={pins}
          canDrawText={!hasFailed}
          onPinPress={props.onPinPress}
          onClusterPress={moveCamera}
        />
      </HiddenPinIdContext>
      {userPosition && <UserDot position={userPosition} />}
      {marker &&
        (onMarkerDrag ? <DraggableMarker marker={marker} onDrag={onMarkerDrag} /> : <FixedMarker marker={marker} />)}
    </MapView>
  );
}
