/** `undetermined`: the system's dialog can still be shown. `blocked`: only the system settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'blocked';

export interface PushDevice {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushTap {
  notificationId: string;
  deepLink: string | null;
}

type Unsubscribe = () => void;

export interface PushServices {
  push: {
    getPermission: () => Promise<PushPermission>;
    requestPermission: () => Promise<PushPermission>;
    /** Creates or renames Android's notification channels. */
    setChannels: (channels: { id: string; name: string; isUrgent: boolean }[]) => Promise<void>;
    /** Reports the current token, then each rotated one. It needs no permission. */
    subscribeToDevice: (listener: (device: PushDevice) => void) => Unsubscribe;
    /** Reports a push that arrives while the app is open. */
    subscribeToArrivals: (listener: () => void) => Unsubscribe;
    /** Reports the tap that started the app, then each later one. The system can report a tap more than once. */
    subscribeToTaps: (listener: (tap: PushTap) => void) => Unsubscribe;
    /** Removes the delivered pushes and gives up the token, which the server keeps after an offline sign-out. */
    unregister: () => Promise<void>;
  };
}
