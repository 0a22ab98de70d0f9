import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSessionStore } from '../../stores/session';

/** Returns a function that runs `action` at once for a signed-in user, and after Sign In for a guest. */
export function useRequireSignIn() {
  const navigation = useNavigation();
  return useCallback(
    (action?: () => void) => {
      if (useSessionStore.getState().token) {
        action?.();
        return;
      }
      useSessionStore.setState({ pendingAction: action ?? null });
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
