import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushServices, PushTap } from '../PushServices';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

// Android 13 reports the status "denied" before the dialog has ever been shown, so `canAskAgain` decides.
function toPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

function toTap({ notification: { request } }: Notifications.NotificationResponse): PushTap | null {
  const { notificationId, deepLink } = request.content.data ?? {};
  if (typeof notificationId !== 'string') return null;
  return { notificationId, deepLink: typeof deepLink === 'string' ? deepLink : null };
}

export const nativePushServices: PushServices = {
  push: {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      // Android needs a network for this; the next sign-in then takes the token over.
      await Notifications.unregisterForNotificationsAsync().catch(() => undefined);
    },

    async setChannels(channels) {
      if (Platform.OS !== 'android') return;
      const { HIGH, DEFAULT } = Notifications.AndroidImportance;
      for (const { id, name, isUrgent } of channels) {
        await Notifications.setNotificationChannelAsync(id, { name, importance: isUrgent ? HIGH : DEFAULT });
      }
    },

    subscribeToDevice(listener) {
      const subscription = Notifications.addPushTokenListener(({ type, data }) =>
        listener({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' }),
      );
      // Requesting the token emits it to the listener. It fails without a network, or without Firebase in the build.
      Notifications.getDevicePushTokenAsync().catch((error: unknown) => console.warn('No push token', error));
      return () => subscription.remove();
    },

    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null) {
        const tap = response && toTap(response);
        if (!tap) return;
        Notifications.clearLastNotificationResponse();
        listener(tap);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  },
};
