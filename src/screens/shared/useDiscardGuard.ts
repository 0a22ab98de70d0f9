import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './confirmDiscard';

/** Asks before leaving a form with unsaved changes. Returns the function that leaves without asking, after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (leaveScreen?: () => void) => void {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (leaveScreen = () => navigation.goBack()) => {
    isLeavingRef.current = true;
    leaveScreen();
  };
}
