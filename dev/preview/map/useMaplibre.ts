import { Map as MaplibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useReducer, useState, type RefObject } from 'react';
import { STREET_ZOOM } from '../../../src/lib/geography';
import { MIN_ZOOM, toCoordinates } from '../../../src/services/map/mapData';
import type { MapViewProps } from '../../../src/services/MapServices';
import { PREVIEW_MAP_STYLE } from './previewMapStyle';

const LONG_PRESS_MS = 500;

function subscribeToLongPress(map: MaplibreMap, listener: NonNullable<MapViewProps['onLongPress']>): void {
  const canvas = map.getCanvas();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelLongPress = () => clearTimeout(timer);
  canvas.addEventListener('pointerdown', ({ offsetX, offsetY }) => {
    cancelLongPress();
    const { lat, lng } = map.unproject([offsetX, offsetY]);
    timer = setTimeout(() => listener({ lat, lng }), LONG_PRESS_MS);
  });
  canvas.addEventListener('pointerup', cancelLongPress);
  canvas.addEventListener('pointerleave', cancelLongPress);
  map.on('movestart', cancelLongPress);
  map.on('remove', cancelLongPress);
}

/** Returns the map once it has loaded, and renders the caller again after each frame of the map. */
export function useMaplibre(containerRef: RefObject<HTMLDivElement | null>, props: MapViewProps) {
  const [loadedMap, setLoadedMap] = useState<MaplibreMap>();
  const [initialCamera] = useState(props.camera);
  const [, requestRender] = useReducer((frameCount: number) => frameCount + 1, 0);
  const handlePress = useEffectEvent(() => props.onPress?.());
  const handleLongPress = useEffectEvent<NonNullable<MapViewProps['onLongPress']>>((position) =>
    props.onLongPress?.(position),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const map = new MaplibreMap({
      container: containerRef.current,
      style: PREVIEW_MAP_STYLE,
      center: toCoordinates(initialCamera.center),
      zoom: initialCamera.zoom ?? STREET_ZOOM,
      minZoom: MIN_ZOOM,
      maxZoom: STREET_ZOOM + 2,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
    });
    map.touchZoomRotate.disableRotation();
    map.on('load', () => setLoadedMap(map));
    map.on('render', requestRender);
    map.on('click', () => handlePress());
    subscribeToLongPress(map, (position) => handleLongPress(position));
    return () => map.remove();
  }, [containerRef, initialCamera]);

  return loadedMap;
}
