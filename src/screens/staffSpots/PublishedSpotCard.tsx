import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffSpot } from '../../api/staffSpots';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SpotRow } from '../../components/SpotRow';
import { spacing } from '../../constants/theme';
import { EditSpotButton } from './EditSpotButton';

export function PublishedSpotCard({ spot, onUnpublish }: { spot: StaffSpot; onUnpublish: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SpotRow
        spot={spot}
        image={spot.photos[0]}
        detail={spot.submitter?.displayName ?? t('spots.detail.shopTeam')}
        isPlain
        onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
      />
      <Row gap={spacing.sm}>
        <EditSpotButton spot={spot} />
        <Button
          label={t('staffSpots.unpublish')}
          accessibilityLabel={t('staffSpots.unpublishNamed', { name: spot.name })}
          icon="eye-off-outline"
          variant="secondary"
          isCompact
          onPress={onUnpublish}
          style={styles.wide}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  wide: { flex: 1 },
});
