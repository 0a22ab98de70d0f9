import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewSpotMutation } from '../../api/staffSpots';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/TextField';
import { showToast } from '../../stores/overlays';
import { Sheet } from '../shared/Sheet';

const COMMON_REASONS = ['photos', 'duplicate', 'position', 'unsuitable'] as const;
const MAX_REASON_LENGTH = 300;

export interface RejectionTarget {
  id: string;
  name: string;
  isPublished: boolean;
}

/** Rejects a submission or unpublishes a spot. Open for as long as it is mounted. */
export function RejectSheet({
  target: { id, name, isPublished },
  onClose,
}: {
  target: RejectionTarget;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { mutate: reviewSpot, isPending } = useReviewSpotMutation();
  const [reason, setReason] = useState('');
  const actionLabel = t(isPublished ? 'staffSpots.confirmUnpublish' : 'staffSpots.confirmReject');

  function rejectSpot() {
    const onSuccess = () => {
      onClose();
      showToast(t(isPublished ? 'staffSpots.unpublished' : 'staffSpots.rejected', { name }));
    };
    reviewSpot({ id, review: { status: 'rejected', rejectReason: reason } }, { onSuccess });
  }

  const footer = (
    <Button
      label={actionLabel}
      variant="destructive"
      isDisabled={!reason.trim()}
      isLoading={isPending}
      onPress={rejectSpot}
    />
  );

  return (
    <Sheet isOpen title={name} footer={footer} hasUnsavedChanges={reason.trim() !== ''} onClose={onClose}>
      <TextField
        label={t('spots.mine.rejectReason')}
        hint={t('staffSpots.reasonHint')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_REASON_LENGTH}
        hasCounter
        multiline
      />
      <AppText variant="chipLabel" color="textSecondary">
        {t('staffSpots.commonReasons')}
      </AppText>
      <ChipGroup>
        {COMMON_REASONS.map((key) => (
          <Chip
            key={key}
            role="button"
            label={t(`staffSpots.reasons.${key}.label`)}
            onPress={() => setReason(t(`staffSpots.reasons.${key}.text`))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
