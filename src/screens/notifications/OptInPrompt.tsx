import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { useCurrentUser } from '../../api/session';
import { useOptInStore } from '../../stores/notifications';
import { useIsSignedIn, useSessionStore } from '../../stores/session';
import { OptInSheet } from './OptInSheet';

function useIsOnTab(): boolean {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => container?.addListener('state', listener) ?? (() => undefined),
    [container],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = container?.isReady() ? container.getRootState() : undefined;
    return state?.routes[state.index]?.name === 'Tabs';
  });
}

/**
 * Asks once after the first sign-in on this phone, and once for each new account. It waits until the user is on a tab,
 * so it never interrupts the checkout or the form for which they signed in.
 */
export function OptInPrompt() {
  const user = useCurrentUser();
  const isSignedIn = useIsSignedIn();
  const isOnTab = useIsOnTab();
  const isDue = useOptInStore((state) => state.isDue);
  const isNewAccount = user?.displayName === '';

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        const hasSignedIn = state.token && !previousState.token;
        if (hasSignedIn && !useOptInStore.getState().hasAsked) useOptInStore.setState({ isDue: true });
      }),
    [],
  );
  useEffect(() => {
    if (isNewAccount) useOptInStore.setState({ isDue: true });
  }, [isNewAccount]);

  if (!isDue || !isOnTab || !isSignedIn || !user || isNewAccount) return null;
  return (
    <OptInSheet
      initialPreferences={user.notifPrefs}
      onClose={() => useOptInStore.setState({ isDue: false, hasAsked: true })}
    />
  );
}
