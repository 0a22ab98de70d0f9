import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import { Notice } from '../../components/Notice';
import { SpotRow } from '../../components/SpotRow';
import { spacing } from '../../constants/theme';
import { formatDistanceAway } from '../../i18n/distance';
import { useStackNavigation } from '../../lib/navigation';

/** The approved spots that a new one may duplicate. Renders nothing without any. */
export function DuplicateWarning({
  duplicates,
  message,
}: {
  duplicates: Schemas['DuplicateSpot'][];
  message?: string;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (duplicates.length === 0) return null;
  return (
    <View style={styles.warning}>
      <Notice tone="warning" icon="copy-outline" title={t('spots.form.duplicateTitle')} message={message} />
      {duplicates.map(({ spot, distanceMeters }) => (
        <SpotRow
          key={spot.id}
          spot={spot}
          image={spot.coverImage}
          detail={formatDistanceAway(distanceMeters)}
          onPress={() => navigation.push('SpotDetail', { spotId: spot.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { gap: spacing.sm },
});
