import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddSpotMutation, type SpotEdit } from '../../../api/spots';
import { ApiError } from '../../../lib/ApiError';
import { confirmAction } from '../../../stores/overlays';
import { clearSpotDraft, saveSpotDraft, useSpotDraftStore } from '../../../stores/spotDraft';
import { DraftNotice } from './DraftNotice';
import { SpotForm } from './SpotForm';
import { EMPTY_SPOT_VALUES } from './spotFormValues';

interface SpotDraftFormProps {
  /** Publishes the spot at once, in the shop's name. */
  asStaff?: boolean;
  onSent: () => void;
}

/** Every change is stored at once, so leaving needs no confirmation and the draft survives the app being killed. */
export function SpotDraftForm(props: SpotDraftFormProps) {
  // A new key mounts an empty form with a new idempotency key.
  const [restartCount, setRestartCount] = useState(0);
  return <DraftEditor key={restartCount} {...props} onStartOver={() => setRestartCount(restartCount + 1)} />;
}

function DraftEditor({ asStaff = false, onSent, onStartOver }: SpotDraftFormProps & { onStartOver: () => void }) {
  const { t } = useTranslation();
  const [storedDraft] = useState(() => useSpotDraftStore.getState().draft);
  const [idempotencyKey] = useState(() => storedDraft?.idempotencyKey ?? randomUUID());
  const form = useForm({ defaultValues: storedDraft?.values ?? EMPTY_SPOT_VALUES });
  const { mutateAsync: addSpot } = useAddSpotMutation(asStaff);

  useEffect(() => {
    const saveValues = () => saveSpotDraft({ values: form.getValues(), idempotencyKey });
    return form.subscribe({ formState: { values: true }, callback: ({ name }) => name && saveValues() });
  }, [form, idempotencyKey]);

  async function submitDraft(content: SpotEdit) {
    const spot = await addSpot({ ...content, idempotencyKey });
    // An earlier submission of this draft has been approved, so the server has ignored these values.
    if (!asStaff && spot.status === 'approved') {
      throw new ApiError(409, 'spot_already_approved', `Spot ${spot.id} has this idempotencyKey`);
    }
    clearSpotDraft();
    onSent();
  }

  async function confirmStartOver() {
    const title = t('spots.form.startOverTitle');
    if (!(await confirmAction({ title, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    clearSpotDraft();
    onStartOver();
  }

  const draftNotice = storedDraft && (
    <DraftNotice photos={storedDraft.values.photos} onStartOver={() => void confirmStartOver()} />
  );

  return (
    <SpotForm
      form={form}
      notice={draftNotice}
      submitLabel={t(asStaff ? 'spots.form.publish' : 'spots.form.submit')}
      offlineMessage={t('spots.form.offlineDraft')}
      showsRules={!asStaff}
      onSubmit={submitDraft}
    />
  );
}
