import { useCallback, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../../api/connectivity';
import type { SpotPin } from '../../../api/spots';
import { spacing } from '../../../constants/theme';
import {
  calculateDistanceMeters,
  CITY_ZOOM,
  createOverviewCamera,
  STREET_ZOOM,
  type MapCamera,
} from '../../../lib/geography';
import { triggerHaptic } from '../../../lib/haptics';
import type { MapViewProps } from '../../../services/MapServices';
import { LocateButton } from '../LocateButton';
import type { UserLocation } from '../useUserPosition';
import { AddSpotButton } from './AddSpotButton';
import { PinCard } from './PinCard';

// Without a spot this close, a map centred on the user would open empty.
const NEARBY_RADIUS_METERS = 30_000;

interface SpotMapProps {
  MapView: ComponentType<MapViewProps>;
  pins: SpotPin[];
  location: UserLocation;
  /** A new object selects that spot and moves to it. */
  focusedSpot: { spotId?: string } | undefined;
  isActive: boolean;
}

export function SpotMap({ MapView, pins, location, focusedSpot, isActive }: SpotMapProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isOffline = useIsOffline();
  const [overviewCamera] = useState(() => createOverviewCamera(width));
  const [camera, setCamera] = useState<MapCamera>();
  const [selectedId, setSelectedId] = useState<string>();
  const [handledFocus, setHandledFocus] = useState<typeof focusedSpot>();
  const [cardHeight, setCardHeight] = useState(0);
  const { position } = location;

  const focusedPin = focusedSpot !== handledFocus && pins.find((pin) => pin.id === focusedSpot?.spotId);
  if (focusedPin) {
    setHandledFocus(focusedSpot);
    setSelectedId(focusedPin.id);
    setCamera({ center: focusedPin, zoom: STREET_ZOOM });
  } else if (!camera && !selectedId && position && pins.length > 0) {
    const hasNearbySpot = pins.some((pin) => calculateDistanceMeters(position, pin) < NEARBY_RADIUS_METERS);
    setCamera(hasNearbySpot ? { center: position, zoom: CITY_ZOOM } : overviewCamera);
  }

  const selectPin = useCallback((pinId: string) => {
    triggerHaptic('selection');
    setSelectedId(pinId);
  }, []);
  const closeCard = useCallback(() => setSelectedId(undefined), []);
  const selectedPin = isActive ? pins.find((pin) => pin.id === selectedId) : undefined;
  const bottomInset = selectedPin ? cardHeight : 0;

  return (
    <>
      <MapView
        label={t('spots.map.label')}
        camera={camera ?? overviewCamera}
        pins={pins}
        marker={selectedPin}
        userPosition={position}
        bottomInset={bottomInset}
        isOffline={isOffline}
        onPinPress={selectPin}
        onPress={closeCard}
      />
      {isActive && (
        <View style={[styles.controls, { bottom: bottomInset + spacing.lg }]}>
          <View style={styles.locate}>
            <LocateButton location={location} onLocate={(center) => setCamera({ center, zoom: CITY_ZOOM + 2 })} />
          </View>
          <AddSpotButton />
        </View>
      )}
      {selectedPin && (
        <PinCard pin={selectedPin} userPosition={position} onHeightChange={setCardHeight} onClose={closeCard} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
  locate: { marginRight: 6 },
});
