import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import { usePushPermission } from './usePushPermission';

/** Asks for the system's permission, or links to its settings. Renders nothing once it is granted. */
export function PushPermissionNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'undetermined') {
    return (
      <Notice
        tone="info"
        icon="notifications-outline"
        title={t('notifications.permission.askTitle')}
        message={t('notifications.permission.askBody')}
        action={{ label: t('notifications.permission.allow'), onPress: () => void requestPermission() }}
        style={style}
      />
    );
  }
  if (permission === 'blocked') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={t('notifications.permission.blockedTitle')}
        message={t('notifications.permission.blockedBody')}
        action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
        style={style}
      />
    );
  }
  return null;
}
