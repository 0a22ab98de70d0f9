import { useTranslation } from 'react-i18next';
import {
  useNotificationPreferences,
  useUpdateNotificationPreferencesMutation,
  type NotificationPreferences,
} from '../../api/notifications';
import { useCurrentUserQuery } from '../../api/session';
import { AppText } from '../../components/AppText';
import { ScrollBody } from '../../components/ScrollBody';
import { QueryFallback } from '../shared/QueryFallback';
import { usePushPermission } from '../shared/usePushPermission';
import { PreferenceSwitches } from './PreferenceSwitches';

export function PreferencesPanel() {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();
  const preferences = useNotificationPreferences();
  const updatePreferences = useUpdateNotificationPreferencesMutation();
  const { permission, requestPermission } = usePushPermission();

  function changePreferences(changes: Partial<NotificationPreferences>) {
    updatePreferences.mutate(changes);
    if (Object.values(changes).includes(true) && permission === 'undetermined') void requestPermission();
  }

  if (!preferences) return <QueryFallback query={userQuery} />;
  return (
    <ScrollBody>
      <PreferenceSwitches preferences={preferences} onChange={changePreferences} />
      <AppText variant="caption" color="textMuted">
        {t('notifications.preferencesNote')}
      </AppText>
    </ScrollBody>
  );
}
