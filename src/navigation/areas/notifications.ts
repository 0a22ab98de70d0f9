import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsScreens: ScreenDefinitions<NotificationsParamList> = {
  Notifications: { component: NotificationsScreen, path: 'notifications', access: 'user' },
};
