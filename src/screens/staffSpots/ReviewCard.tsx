import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffSpot } from '../../api/staffSpots';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { SpotTypeTag } from '../../components/SpotRow';
import { Tag } from '../../components/Tag';
import { radii, spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../i18n/dates';
import { DuplicateWarning } from '../shared/DuplicateWarning';
import { PhotoViewer } from '../shared/photos/PhotoViewer';
import { RejectReasonNotice } from '../shared/RejectReasonNotice';
import { EditSpotButton } from './EditSpotButton';
import { PositionRow } from './PositionRow';

interface ReviewCardProps {
  spot: StaffSpot;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

/** Every photo is on the card, so that none is approved unseen. */
function PhotoGrid({ photos }: { photos: StaffSpot['photos'] }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <AnimatedPressable
          key={photo.id}
          aria-label={t('media.enlargePhoto', { number: index + 1 })}
          onPress={() => setViewerIndex(index)}
          style={styles.gridCell}
        >
          <RemoteImage image={photo} size="medium" style={[styles.photo, photos.length === 1 && styles.onlyPhoto]} />
        </AnimatedPressable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer images={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

export function ReviewCard({ spot, isApproving, onApprove, onReject }: ReviewCardProps) {
  const { t } = useTranslation();
  const { name } = spot;
  return (
    <Card style={styles.card}>
      <PhotoGrid photos={spot.photos} />
      <View style={styles.texts}>
        <Row gap={6} style={styles.tags}>
          <SpotTypeTag type={spot.type} />
          {spot.roughness && <Tag label={t(`spots.surface.${spot.roughness}`)} icon="layers" />}
          {spot.revision > 1 && <Tag label={t('staffSpots.edited')} icon="create" accent="accentMustard" />}
        </Row>
        <AppText role="heading" variant="title3">
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${spot.submitter?.displayName ?? t('spots.detail.shopTeam')} · ${formatRelativeTime(spot.createdAt)}`}
        </AppText>
        {spot.description ? <AppText color="textSecondary">{spot.description}</AppText> : null}
        {spot.surfaceNotes ? <AppText color="textSecondary">{spot.surfaceNotes}</AppText> : null}
        <PositionRow spot={spot} />
      </View>
      <DuplicateWarning duplicates={spot.duplicates} />
      <RejectReasonNotice reason={spot.rejectReason} />
      <Row gap={spacing.sm}>
        <EditSpotButton spot={spot} />
        {spot.status === 'pending' && (
          <Button
            label={t('staffSpots.reject')}
            accessibilityLabel={t('staffSpots.rejectNamed', { name })}
            variant="destructive"
            isCompact
            onPress={onReject}
          />
        )}
        <Button
          label={t('staffSpots.approve')}
          accessibilityLabel={t('staffSpots.approveNamed', { name })}
          icon="checkmark"
          isCompact
          isLoading={isApproving}
          onPress={onApprove}
          style={styles.approve}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  gridCell: { flexGrow: 1, flexBasis: '30%' },
  photo: { height: 104, borderRadius: radii.small },
  onlyPhoto: { height: 180 },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  tags: { flexWrap: 'wrap', marginBottom: 2 },
  approve: { flex: 1 },
});
