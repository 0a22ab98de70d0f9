import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSpotPinsQuery } from '../../api/spots';
import type { StaffSpot } from '../../api/staffSpots';
import { ListRow } from '../../components/ListRow';
import { radii } from '../../constants/theme';
import { formatPosition, STREET_ZOOM } from '../../lib/geography';
import type { MapPin, MapViewProps } from '../../services/MapServices';
import { useServices } from '../../services/ServicesContext';
import { Sheet } from '../shared/Sheet';
import { useOpenDirections } from '../shared/useOpenDirections';

const NO_PINS: MapPin[] = [];

function SubmissionMap({ MapView, spot }: { MapView: ComponentType<MapViewProps>; spot: StaffSpot }) {
  const { t } = useTranslation();
  const { data: pins = NO_PINS } = useSpotPinsQuery();
  const camera = useMemo(() => ({ center: spot, zoom: STREET_ZOOM }), [spot]);
  return (
    <View style={styles.map}>
      <MapView label={t('spots.form.pickerMap')} camera={camera} pins={pins} marker={spot} />
    </View>
  );
}

/** Opens the submitted pin among the approved ones; without a map, in the device's maps app. */
export function PositionRow({ spot }: { spot: StaffSpot }) {
  const { MapView } = useServices();
  const openDirections = useOpenDirections();
  const [isMapOpen, setIsMapOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="location"
        accent="accentBlue"
        title={spot.province}
        subtitle={formatPosition(spot)}
        onPress={() => (MapView ? setIsMapOpen(true) : openDirections(spot))}
      />
      <Sheet isOpen={isMapOpen} title={spot.name} onClose={() => setIsMapOpen(false)}>
        {MapView && <SubmissionMap MapView={MapView} spot={spot} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 380, overflow: 'hidden', borderRadius: radii.card },
});
