import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { DEEP_LINK_PREFIX } from '../../lib/navigation';
import { showErrorToast } from '../../stores/overlays';

/** Returns a function that opens a `rampa://` link from a notification or a banner. */
export function useOpenDeepLink() {
  const linkTo = useLinkTo();
  return useCallback(
    (deepLink: string) => {
      try {
        linkTo(deepLink.replace(DEEP_LINK_PREFIX, '/'));
      } catch (error) {
        // A newer server can send a link that this version of the app does not have.
        showErrorToast(error);
      }
    },
    [linkTo],
  );
}
