import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpotPin } from '../../../api/spots';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { SpotRow } from '../../../components/SpotRow';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { spacing } from '../../../constants/theme';
import { formatDistanceAway } from '../../../i18n/distance';
import { calculateDistanceMeters, type Position } from '../../../lib/geography';
import { foldText } from '../../../lib/text';
import { LocationNotice } from '../LocationNotice';
import type { UserLocation } from '../useUserPosition';
import { ADD_SPOT_BUTTON_SIZE, AddSpotButton } from './AddSpotButton';

interface SpotListProps {
  pins: SpotPin[];
  location: UserLocation;
  onRefresh: () => Promise<unknown>;
}

/** Nearest first when `position` is known; otherwise in the server's order, newest first. */
function createEntries(pins: SpotPin[], position?: Position) {
  return pins
    .map((pin) => ({
      pin,
      searchText: foldText(`${pin.name} ${pin.province}`),
      distanceMeters: position ? calculateDistanceMeters(position, pin) : 0,
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function SpotList({ pins, location, onRefresh }: SpotListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState('');
  const query = foldText(useDeferredValue(searchText));
  const { position } = location;

  const entries = useMemo(() => createEntries(pins, position), [pins, position]);
  const matches = useMemo(() => {
    const terms = query.split(/\s+/);
    return entries.filter((entry) => terms.every((term) => entry.searchText.includes(term)));
  }, [entries, query]);

  const header = (
    <View style={styles.header}>
      <LocationNotice location={location} deniedMessage={t('spots.location.deniedInList')} />
      <AppText variant="caption" color="textMuted">
        {t(position ? 'spots.map.nearestFirst' : 'spots.map.newestFirst')}
      </AppText>
    </View>
  );

  return (
    <View style={styles.list}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('spots.searchPlaceholder')}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <EmptyState
          illustration={query ? 'emptySearch' : 'emptySpots'}
          title={t(query ? 'spots.map.noMatchTitle' : 'spots.map.emptyTitle')}
          message={t(query ? 'spots.map.noMatchBody' : 'spots.map.emptyBody')}
        />
      ) : (
        <FlashList
          // A new order starts at the top, and recycled rows would keep the old order for screen readers.
          key={`${query} ${Boolean(position)}`}
          data={matches}
          keyExtractor={({ pin }) => pin.id}
          renderItem={({ item: { pin, distanceMeters } }) => (
            <SpotRow
              spot={pin}
              image={pin.thumbnail}
              detail={position && formatDistanceAway(distanceMeters)}
              onPress={() => navigation.navigate('SpotDetail', { spotId: pin.id })}
              style={styles.row}
            />
          )}
          ListHeaderComponent={header}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
      <View style={styles.controls}>
        <AddSpotButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.screen, paddingBottom: ADD_SPOT_BUTTON_SIZE + spacing.screen },
  row: { marginBottom: spacing.md },
  controls: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
