import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateNotificationPreferencesMutation, type NotificationPreferences } from '../../api/notifications';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../shared/Sheet';
import { usePushPermission } from '../shared/usePushPermission';
import { PreferenceSwitches } from './PreferenceSwitches';

interface OptInSheetProps {
  initialPreferences: NotificationPreferences;
  onClose: () => void;
}

export function OptInSheet({ initialPreferences, onClose }: OptInSheetProps) {
  const { t } = useTranslation();
  const [preferences, setPreferences] = useState(initialPreferences);
  const updatePreferences = useUpdateNotificationPreferencesMutation();
  const { requestPermission } = usePushPermission();

  function handleSaved() {
    if (Object.values(preferences).includes(true)) void requestPermission();
    onClose();
  }

  const footer = (
    <>
      <Button
        label={t('notifications.optIn.confirm')}
        isLoading={updatePreferences.isPending}
        onPress={() => updatePreferences.mutate(preferences, { onSuccess: handleSaved })}
      />
      <Button label={t('notifications.optIn.dismiss')} variant="plain" isCompact onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen title={t('notifications.optIn.title')} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{t('notifications.optIn.body')}</AppText>
      <PreferenceSwitches
        preferences={preferences}
        onChange={(changes) => setPreferences({ ...preferences, ...changes })}
      />
    </Sheet>
  );
}
