import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Replaces the action of Android's back button while the caller is mounted and its screen is focused. */
export function useBackButton(onPress: () => void): void {
  const { interceptBackButton } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isFocused) return interceptBackButton(() => handlePress());
  }, [interceptBackButton, isFocused]);
}
