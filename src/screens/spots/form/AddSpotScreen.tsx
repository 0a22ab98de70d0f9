import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { triggerHaptic } from '../../../lib/haptics';
import { useStackNavigation } from '../../../lib/navigation';
import { SpotDraftForm } from './SpotDraftForm';

export function AddSpotScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isSent, setIsSent] = useState(false);

  function handleSent() {
    triggerHaptic('success');
    setIsSent(true);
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
        <SpotDraftForm onSent={handleSent} />
      )}
    </Screen>
  );
}
