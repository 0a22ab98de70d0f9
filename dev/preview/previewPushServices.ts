import { randomUUID } from 'expo-crypto';
import type { PushPermission, PushServices, PushTap } from '../../src/services/PushServices';
import { subscribeToOutboxPushes } from './outboxBanners';
import { showBanner } from './showBanner';

const TOKEN_KEY = 'preview.pushToken';
/** Store "undetermined" or "blocked" under this key to see those states. */
const PERMISSION_KEY = 'preview.pushPermission';

const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${randomUUID()}`;
localStorage.setItem(TOKEN_KEY, token);

const arrivalListeners = new Set<() => void>();
const tapListeners = new Set<(tap: PushTap) => void>();

const readPermission = () => (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as PushPermission;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

subscribeToOutboxPushes(({ recipient, title = '', text, notificationId = '', deepLink = null }) => {
  if (recipient !== token || readPermission() !== 'granted') return;
  arrivalListeners.forEach((listener) => listener());
  const reportTap = () => tapListeners.forEach((listener) => listener({ notificationId, deepLink }));
  showBanner(title, text.replace(`${title}: `, ''), reportTap);
});

/** Shows the dev server's pushes to this browser as banners. */
export const previewPushServices: PushServices = {
  push: {
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission() {
      if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
      return Promise.resolve(readPermission());
    },
    setChannels: () => Promise.resolve(),
    unregister: () => Promise.resolve(),
    subscribeToDevice(listener) {
      listener({ token, platform: 'ios' });
      return () => undefined;
    },
    subscribeToArrivals: (listener) => addListener(arrivalListeners, listener),
    subscribeToTaps: (listener) => addListener(tapListeners, listener),
  },
};
