import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { useSpotPinsQuery } from '../../api/spots';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen, useTopInset } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import type { SpotType } from '../../constants/spotTypes';
import { colors, radii, spacing } from '../../constants/theme';
import type { TabScreenProps } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { HeaderActions } from '../shared/HeaderActions';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { LocationNotice } from './LocationNotice';
import { SpotList } from './map/SpotList';
import { SpotMap } from './map/SpotMap';
import { TypeFilter } from './map/TypeFilter';
import { useUserPosition } from './useUserPosition';

const SCRIM_HEIGHT = 200;

export function SpotMapScreen({ route: { params } }: TabScreenProps<'Spots'>) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const topInset = useTopInset();
  const isOffline = useIsOffline();
  const pinsQuery = useSpotPinsQuery();
  const location = useUserPosition({ isAutomatic: true });
  const [type, setType] = useState<SpotType | null>(null);
  const [prefersList, setPrefersList] = useState(false);
  const [focusedSpot, setFocusedSpot] = useState(params);

  // Each navigation to this tab with a `spotId` brings a new params object.
  if (params?.spotId && params !== focusedSpot) {
    setFocusedSpot(params);
    setType(null);
    setPrefersList(false);
  }

  const allPins = pinsQuery.data;
  const pins = useMemo(() => (allPins ?? []).filter((pin) => !type || pin.type === type), [allPins, type]);
  const isList = prefersList || !MapView;
  const hasLoadFailed = pinsQuery.error && !isOffline && (!isList || allPins);

  return (
    <Screen isFullBleed>
      {MapView && (
        // Hidden, not unmounted, under the list: the map keeps its camera and Mapbox does not load again.
        <View aria-hidden={isList} style={[StyleSheet.absoluteFill, styles.map, isList && styles.hidden]}>
          <SpotMap MapView={MapView} pins={pins} location={location} focusedSpot={focusedSpot} isActive={!isList} />
        </View>
      )}
      <View style={[styles.top, { paddingTop: topInset }]}>
        <LinearGradient colors={[colors.background, colors.background, colors.backgroundClear]} style={styles.scrim} />
        <TabHeader title={t('common.tabs.Spots')}>
          {MapView && (
            <IconButton
              icon={isList ? 'map-outline' : 'list-outline'}
              label={t(isList ? 'spots.map.showMap' : 'spots.map.showList')}
              onPress={() => setPrefersList(!prefersList)}
            />
          )}
          <HeaderActions />
        </TabHeader>
        <TypeFilter pins={allPins} type={type} onChange={setType} />
        {(allPins ?? !isList) && (
          <OfflineBanner message={t(allPins ? 'spots.map.offlineCached' : 'common.offlineHint')} />
        )}
        {!isList && pinsQuery.isLoading && (
          <Spinner label={t('spots.map.loading')} color="textPrimary" style={styles.spinner} />
        )}
        {hasLoadFailed && (
          <RetryNotice error={pinsQuery.error} onRetry={() => void pinsQuery.refetch()} style={styles.notice} />
        )}
        {!isList && !isOffline && (
          <LocationNotice location={location} deniedMessage={t('spots.location.deniedOnMap')} style={styles.notice} />
        )}
      </View>
      {isList &&
        (allPins ? (
          <SpotList pins={pins} location={location} onRefresh={pinsQuery.refetch} />
        ) : (
          <QueryFallback query={pinsQuery} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Starts where the scrim begins to fade, which centres the map below the header and its banners.
  map: { top: SCRIM_HEIGHT / 2 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  top: { gap: spacing.xs, paddingBottom: spacing.xs, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: SCRIM_HEIGHT, pointerEvents: 'none' },
  spinner: { alignSelf: 'center', width: 40, height: 40, borderRadius: radii.full, backgroundColor: colors.surface },
  notice: { marginHorizontal: spacing.screen },
});
