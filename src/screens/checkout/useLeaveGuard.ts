import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/overlays';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a payment. The app's own moves, to Order Confirmed or to Cart, pass. */
export function useLeaveGuard(isActive: boolean, message: string): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const confirmLeaving = () =>
    confirmAction({
      title: t('checkout.bank.leaveTitle'),
      message,
      confirmLabel: t('checkout.bank.leave'),
      cancelLabel: t('checkout.bank.stay'),
      isDestructive: true,
    });

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    void confirmLeaving().then((isLeaving) => isLeaving && navigation.isFocused() && navigation.dispatch(action));
  });
}
