import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components/IconButton';

export function NotificationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('notifications.titleWithUnread', { unreadCount }) : t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
