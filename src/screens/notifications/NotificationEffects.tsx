import { OptInPrompt } from './OptInPrompt';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useIncomingPushes } from './useIncomingPushes';

/** Mount it once, after the navigator: a tap from a cold start navigates in its first effect. */
export function NotificationEffects() {
  useDeviceRegistration();
  useIncomingPushes();
  return <OptInPrompt />;
}
