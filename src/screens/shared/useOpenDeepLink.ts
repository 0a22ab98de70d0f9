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
        // linkTo throws for a link of another scheme. An unknown rampa:// link opens NotFound.
        showErrorToast(error);
      }
    },
    [linkTo],
  );
}
