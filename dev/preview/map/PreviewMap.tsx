import type { Point } from 'geojson';
import { Image } from 'expo-image';
import type { GeoJSONSource, Map as MaplibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type PointerEvent } from 'react';
import { StyleSheet } from 'react-native';
import { SPOT_TYPES, type SpotType } from '../../../src/constants/spotTypes';
import type { MapCamera, Position } from '../../../src/lib/geography';
import { CAMERA_ANIMATION_MS, toCoordinates, toFeatureCollection, toPosition } from '../../../src/services/map/mapData';
import { PIN_IMAGES } from '../../../src/services/map/pinImages';
import type { MapViewProps } from '../../../src/services/MapServices';
import './previewMap.css';
import { PIN_SOURCE_ID } from './previewMapStyle';
import { useMaplibre } from './useMaplibre';

type ImageName = keyof typeof PIN_IMAGES;
type Cluster = { cluster_id: number; point_count: number } & Record<SpotType, number>;
type FeatureProperties = Cluster | { id: string; type: SpotType };
type LayerProps = MapViewProps & { map: MaplibreMap };

const getPinSource = (map: MaplibreMap) => map.getSource<GeoJSONSource>(PIN_SOURCE_ID);

function moveCamera(map: MaplibreMap, { center, zoom = map.getZoom() }: MapCamera): void {
  map.easeTo({ center: toCoordinates(center), zoom, duration: CAMERA_ANIMATION_MS });
}

function getOffsetStyle(map: MaplibreMap, position: Position) {
  const { x, y } = map.project(toCoordinates(position));
  return { left: x, top: y };
}

function PinImage({ name }: { name: ImageName }) {
  return <Image source={PIN_IMAGES[name]} accessibilityLabel="" draggable={false} style={StyleSheet.absoluteFill} />;
}

function ClusterButton({ map, cluster, center }: { map: MaplibreMap; cluster: Cluster; center: Position }) {
  const imageName = ['cluster', ...SPOT_TYPES.filter((type) => cluster[type] > 0)].join('-') as ImageName;
  const size = cluster.point_count < 10 ? 40 : 48;
  const expandCluster = async () =>
    moveCamera(map, { center, zoom: await getPinSource(map)?.getClusterExpansionZoom(cluster.cluster_id) });
  return (
    <button
      className="map-pin"
      aria-label={`${cluster.point_count} spots`}
      style={{ ...getOffsetStyle(map, center), width: size, height: size }}
      onClick={() => void expandCluster()}
    >
      <PinImage name={imageName} />
      <span>{cluster.point_count}</span>
    </button>
  );
}

function Pins({ map, pins, marker, onPinPress }: LayerProps) {
  // A feature near a tile edge is reported once per tile.
  const features = new Map(
    map.queryRenderedFeatures({ layers: [PIN_SOURCE_ID] }).map((feature) => {
      const properties = feature.properties as FeatureProperties;
      const position = toPosition((feature.geometry as Point).coordinates);
      return ['id' in properties ? properties.id : properties.cluster_id, { properties, position }];
    }),
  );
  if (marker?.id) features.delete(marker.id);
  return [...features].map(([key, { properties, position }]) =>
    'id' in properties ? (
      <button
        key={key}
        className="map-pin"
        aria-label={pins.find((pin) => pin.id === key)?.name}
        style={getOffsetStyle(map, position)}
        onClick={() => onPinPress?.(properties.id)}
      >
        <PinImage name={properties.type} />
      </button>
    ) : (
      <ClusterButton key={key} map={map} cluster={properties} center={position} />
    ),
  );
}

function Marker({ map, marker, onMarkerDrag }: LayerProps) {
  const [dragPosition, setDragPosition] = useState<Position>();
  // From the pointer to the marker's tip, so that the marker does not jump when it is grabbed by its head.
  const grabOffsetRef = useRef({ x: 0, y: 0 });
  if (!marker) return null;
  const { left, top } = getOffsetStyle(map, dragPosition ?? marker);

  function grabMarker({ currentTarget, pointerId, clientX, clientY }: PointerEvent) {
    currentTarget.setPointerCapture(pointerId);
    grabOffsetRef.current = { x: left - clientX, y: top - clientY };
  }

  function followPointer({ currentTarget, pointerId, clientX, clientY }: PointerEvent) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { x, y } = grabOffsetRef.current;
    setDragPosition(toPosition(map.unproject([clientX + x, clientY + y]).toArray()));
  }

  function dropMarker() {
    if (dragPosition) onMarkerDrag?.(dragPosition);
    setDragPosition(undefined);
  }

  return (
    <div
      className="map-marker"
      style={{ left, top, pointerEvents: onMarkerDrag ? 'auto' : 'none' }}
      onPointerDown={grabMarker}
      onPointerMove={followPointer}
      onPointerUp={dropMarker}
    >
      <PinImage name={`${marker.type}-selected`} />
    </div>
  );
}

/** Stands in for Mapbox: the same clusters and pin images on bundled outlines, without streets. */
export function PreviewMap(props: MapViewProps) {
  const { label, camera, pins, userPosition } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMaplibre(containerRef, props);
  useEffect(() => map && moveCamera(map, camera), [map, camera]);
  useEffect(() => void (map && getPinSource(map)?.setData(toFeatureCollection(pins))), [map, pins]);

  const center = map?.getCenter();
  return (
    <div
      className="map"
      role="group"
      aria-label={label}
      aria-busy={!map?.loaded()}
      data-center={center && `${center.lat.toFixed(1)}, ${center.lng.toFixed(1)}`}
    >
      <div ref={containerRef} />
      {map && <Pins {...props} map={map} />}
      {map && userPosition && <div className="map-user" style={getOffsetStyle(map, userPosition)} />}
      {map && <Marker {...props} map={map} />}
    </div>
  );
}
