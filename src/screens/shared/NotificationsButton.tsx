import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';

export function NotificationsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
