import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../../api/connectivity';
import { usePinCheckQuery } from '../../../api/spots';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import type { SpotType } from '../../../constants/spotTypes';
import { spacing } from '../../../constants/theme';
import { hasErrorCode } from '../../../lib/ApiError';
import { createOverviewCamera, STREET_ZOOM, type MapCamera, type Position } from '../../../lib/geography';
import { triggerHaptic } from '../../../lib/haptics';
import type { MapPin, MapViewProps } from '../../../services/MapServices';
import { AppModal } from '../../shared/AppModal';
import { LocateButton } from '../LocateButton';
import { useUserPosition } from '../useUserPosition';

const NO_PINS: MapPin[] = [];

interface PositionPickerProps {
  MapView: ComponentType<MapViewProps>;
  type: SpotType | undefined;
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

function PickerNotice({ hasPin, isOutside, province }: { hasPin: boolean; isOutside: boolean; province?: string }) {
  const { t } = useTranslation();
  if (isOutside)
    return <Notice tone="error" title={t('errors.outside_turkiye')} message={t('spots.form.pickerDragHint')} />;
  if (!hasPin)
    return (
      <Notice
        tone="info"
        icon="finger-print"
        title={t('spots.form.pickerHint')}
        message={t('spots.form.pickerHintBody')}
      />
    );
  return (
    <Notice
      tone="success"
      icon="location"
      title={province ?? t('spots.form.pinPlaced')}
      message={t('spots.form.pickerDragHint')}
    />
  );
}

/** Open for as long as it is mounted. Offline, a pin is accepted unchecked; the server checks it on submission. */
export function PositionPicker({ MapView, type, initialPosition, onConfirm, onClose }: PositionPickerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isOffline = useIsOffline();
  const location = useUserPosition();
  const [position, setPosition] = useState(initialPosition);
  const [camera, setCamera] = useState<MapCamera>(() => {
    const center = initialPosition ?? location.position;
    return center ? { center, zoom: STREET_ZOOM } : createOverviewCamera(width);
  });
  const pinCheck = usePinCheckQuery(position);
  const isOutside = hasErrorCode(pinCheck.error, 'outside_turkiye');

  function placePin(newPosition: Position) {
    triggerHaptic('selection');
    setPosition(newPosition);
  }

  function confirmPosition() {
    if (position) onConfirm(position);
    onClose();
  }

  return (
    <AppModal label={t('spots.form.pickerTitle')} animationType="slide" onClose={onClose}>
      <Screen>
        <Header title={t('spots.form.pickerTitle')} onBack={onClose} />
        <View style={styles.map}>
          <MapView
            label={t('spots.form.pickerMap')}
            camera={camera}
            pins={NO_PINS}
            marker={position ? { ...position, type: type ?? 'street' } : undefined}
            userPosition={location.position}
            isOffline={isOffline}
            onLongPress={placePin}
            onMarkerDrag={placePin}
          />
          <View style={styles.notice}>
            <PickerNotice hasPin={position !== null} isOutside={isOutside} province={pinCheck.data?.province} />
          </View>
          <View style={styles.locate}>
            <LocateButton location={location} onLocate={(center) => setCamera({ center, zoom: STREET_ZOOM })} />
          </View>
        </View>
        <ActionBar>
          <Button
            label={t('spots.form.confirmPosition')}
            isDisabled={!position || isOutside}
            onPress={confirmPosition}
          />
        </ActionBar>
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.xs },
  notice: { margin: spacing.md, pointerEvents: 'none' },
  locate: { position: 'absolute', right: spacing.screen, bottom: spacing.lg },
});
