import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/overlays';

// The checkout's own moves: to Order Confirmed, and back to Cart after a change of price or stock.
const UNGUARDED_ACTION_TYPES = ['RESET', 'POP_TO'];

/** Asks before the user leaves a payment screen, while `isActive`. */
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
    if (UNGUARDED_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    void confirmLeaving().then((isLeaving) => isLeaving && navigation.isFocused() && navigation.dispatch(action));
  });
}
