import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddSpotMutation, type SpotEdit } from '../../../api/spots';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { triggerHaptic } from '../../../lib/haptics';
import { useStackNavigation } from '../../../lib/navigation';
import { confirmAction, showToast } from '../../../stores/overlays';
import { clearSpotDraft, saveSpotDraft, useSpotDraftStore } from '../../../stores/spotDraft';
import { SpotForm } from './SpotForm';
import { EMPTY_SPOT_VALUES } from './spotFormValues';

/** Every change is stored at once, so leaving needs no confirmation and the draft survives the app being killed. */
function DraftForm({
  asStaff,
  onSent,
  onStartOver,
}: {
  asStaff: boolean;
  onSent: () => void;
  onStartOver: () => void;
}) {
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
    await addSpot({ ...content, idempotencyKey });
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
    <Notice
      tone="info"
      icon="document-text-outline"
      title={t('spots.form.draftRestored')}
      action={{ label: t('spots.form.startOver'), onPress: () => void confirmStartOver() }}
    />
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

export function AddSpotScreen({ asStaff = false }: { asStaff?: boolean; route?: object }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isSent, setIsSent] = useState(false);
  const [formKey, setFormKey] = useState(0);

  function handleSent() {
    if (asStaff) {
      navigation.goBack();
      showToast(t('spots.form.published'));
    } else {
      triggerHaptic('success');
      setIsSent(true);
    }
  }

  return (
    <Screen>
      <Header title={isSent ? undefined : t('spots.addSpot')} />
      {isSent ? (
        <EmptyState illustration="emptySpots" title={t('spots.form.sentTitle')} message={t('spots.form.sentBody')}>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          <Button label={t('spots.mine.title')} variant="plain" onPress={() => navigation.popTo('MySpots')} />
        </EmptyState>
      ) : (
        <DraftForm key={formKey} asStaff={asStaff} onSent={handleSent} onStartOver={() => setFormKey(formKey + 1)} />
      )}
    </Screen>
  );
}

/** Publishes at once, in the shop's name. */
export function StaffAddSpotScreen() {
  return <AddSpotScreen asStaff />;
}
