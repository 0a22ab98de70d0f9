import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { clearSession } from '../api/session';
import { translateErrorCode } from '../i18n/errorMessages';
import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../stores/overlays';
import { useSessionStore } from '../stores/session';

/** After a 401, opens Sign In above the current screen, to which it returns. */
export function SessionRejectionHandler() {
  const navigation = useNavigation();
  const { tokenStorage } = useServices();

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.rejectionCount === previousState.rejectionCount) return;
        void clearSession(tokenStorage);
        navigation.navigate('SignIn');
        showErrorToast(translateErrorCode('unauthenticated'));
      }),
    [navigation, tokenStorage],
  );
  return null;
}
