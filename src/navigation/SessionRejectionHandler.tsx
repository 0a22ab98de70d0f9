import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { clearSession, endSession } from '../api/session';
import { translateErrorCode } from '../i18n/errorMessages';
import { i18n } from '../i18n/i18n';
import { useServices } from '../services/ServicesContext';
import { showErrorToast, showToast } from '../stores/overlays';
import { useSessionStore } from '../stores/session';

/** After a 401, opens Sign In above the current screen, to which it returns. */
export function SessionRejectionHandler() {
  const navigation = useNavigation();
  const { tokenStorage } = useServices();

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.rejectionCount === previousState.rejectionCount) return;
        if (state.hasUnansweredDeletion) {
          // Signing in would create the deleted account again.
          navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
          void endSession(tokenStorage);
          showToast(i18n.t('profile.deletion.unanswered'));
          return;
        }
        void clearSession(tokenStorage);
        navigation.navigate('SignIn');
        showErrorToast(translateErrorCode('unauthenticated'));
      }),
    [navigation, tokenStorage],
  );
  return null;
}
