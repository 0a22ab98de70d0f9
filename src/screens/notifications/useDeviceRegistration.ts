import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/connectivity';
import { registerDevice } from '../../api/notifications';
import { useCurrentUser } from '../../api/session';
import { MARKETING_TOPICS } from '../../constants/notificationTopics';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../stores/session';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

function useNotificationChannels() {
  const { t } = useTranslation();
  const { push } = useServices();
  const isStaff = useCurrentUser()?.isStaff;

  useEffect(() => {
    const urgentTopics = isStaff ? (['orders', 'staff'] as const) : (['orders'] as const);
    const otherTopics = [...MARKETING_TOPICS, 'spots'] as const;
    void push.setChannels([
      ...urgentTopics.map((id) => ({ id, name: t(`notifications.topics.${id}`), isUrgent: true })),
      ...otherTopics.map((id) => ({ id, name: t(`notifications.topics.${id}`), isUrgent: false })),
    ]);
  }, [push, isStaff, t]);
}

/**
 * Registers the token for each session, with or without permission, so that it never stays with a previous user of
 * this phone. A failed registration is repeated when the app is next online and in the foreground.
 */
export function useDeviceRegistration() {
  const { push } = useServices();
  const sessionToken = useSessionStore((state) => state.token);
  const isOffline = useIsOffline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  useNotificationChannels();

  useEffect(() => {
    if (!sessionToken || isOffline || !isInForeground) return;
    return push.subscribeToDevice((device) => void registerDevice(device).catch(() => undefined));
  }, [push, sessionToken, isOffline, isInForeground]);

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (previousState.token && !state.token) void push.unregister();
      }),
    [push],
  );
}
