import { createPersistedStore } from './createPersistedStore';

const MAX_OPENED_ID_COUNT = 20;

export const useOptInStore = createPersistedStore({
  name: 'notificationOptIn',
  scope: 'device',
  initialState: { isDue: false, hasAsked: false },
});

const useOpenedPushStore = createPersistedStore<{ notificationIds: string[] }>({
  name: 'openedPushes',
  scope: 'device',
  initialState: { notificationIds: [] },
});

/** True only for the first call with this id. Android repeats the launch tap when it restores a killed app. */
export function claimPushTap(notificationId: string): boolean {
  const { notificationIds } = useOpenedPushStore.getState();
  if (notificationIds.includes(notificationId)) return false;
  useOpenedPushStore.setState({ notificationIds: [...notificationIds, notificationId].slice(-MAX_OPENED_ID_COUNT) });
  return true;
}
