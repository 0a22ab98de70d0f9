import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/overlays';

/** Asks before leaving a form with unsaved changes. Returns the function that leaves without asking, after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (leaveScreen?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  const confirmDiscard = () =>
    confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (leaveScreen = () => navigation.goBack()) => {
    isLeavingRef.current = true;
    leaveScreen();
  };
}
