import { useEffect, useEffectEvent } from 'react';
import { refreshNotifiedData, useMarkNotificationReadMutation } from '../../api/notifications';
import { DEEP_LINK_PREFIX } from '../../lib/navigation';
import type { PushTap } from '../../services/PushServices';
import { useServices } from '../../services/ServicesContext';
import { claimPushTap } from '../../stores/notifications';
import { useIsSignedIn } from '../../stores/session';
import { useOpenDeepLink } from '../shared/useOpenDeepLink';

const INBOX_LINK = `${DEEP_LINK_PREFIX}notifications`;

export function useIncomingPushes() {
  const { push } = useServices();
  const isSignedIn = useIsSignedIn();
  const openDeepLink = useOpenDeepLink();
  const markRead = useMarkNotificationReadMutation();

  const openPush = useEffectEvent(({ notificationId, deepLink }: PushTap) => {
    if (!claimPushTap(notificationId)) return;
    void refreshNotifiedData();
    if (isSignedIn) markRead.mutate(notificationId);
    openDeepLink(deepLink ?? INBOX_LINK);
  });

  useEffect(() => push.subscribeToTaps((tap) => openPush(tap)), [push]);
  useEffect(() => push.subscribeToArrivals(() => void refreshNotifiedData()), [push]);
}
