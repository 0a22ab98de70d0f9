import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { useReportSpotMutation } from '../../../api/spots';
import { Button } from '../../../components/Button';
import { OptionRow } from '../../../components/OptionRow';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../stores/overlays';
import { Sheet } from '../../shared/Sheet';

type ReportReason = Schemas['SpotReportReason'];

const REPORT_REASONS: ReportReason[] = ['removed', 'wrong_location', 'duplicate', 'dangerous', 'offensive', 'other'];
const MAX_NOTE_LENGTH = 300;

export function ReportSheet({ spotId, isOpen, onClose }: { spotId: string; isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate: reportSpot, isPending } = useReportSpotMutation(spotId);
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');

  function handleSent() {
    onClose();
    setReason(undefined);
    setNote('');
    showToast(t('spots.report.sent'));
  }

  const sendButton = (
    <Button
      label={t('spots.report.send')}
      isDisabled={!reason}
      isLoading={isPending}
      onPress={() => reason && reportSpot({ reason, note }, { onSuccess: handleSent })}
    />
  );

  return (
    <Sheet isOpen={isOpen} title={t('spots.detail.report')} footer={sendButton} onClose={onClose}>
      {reason ? (
        <>
          <OptionRow
            title={t(`spots.report.reasons.${reason}`)}
            subtitle={t('spots.report.changeReason')}
            isSelected
            onPress={() => setReason(undefined)}
          />
          <TextField
            label={t('spots.report.note')}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_NOTE_LENGTH}
            hasCounter
            multiline
          />
        </>
      ) : (
        REPORT_REASONS.map((option) => (
          <OptionRow
            key={option}
            title={t(`spots.report.reasons.${option}`)}
            isSelected={false}
            onPress={() => setReason(option)}
          />
        ))
      )}
    </Sheet>
  );
}
