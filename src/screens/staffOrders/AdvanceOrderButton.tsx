import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTransitionMutation, type StaffOrderSummary } from '../../api/staffOrders';
import { Button } from '../../components/Button';
import { formatKurus } from '../../lib/money';
import { confirmAction, showToast } from '../../stores/overlays';

const ADVANCE_ACTIONS = [
  { name: 'confirm_transfer', status: 'preparing', textKey: 'confirmTransfer', icon: 'checkmark' },
  { name: 'deliver', status: 'delivered', textKey: 'deliver', icon: undefined },
] as const;

/** The next step of an order, when that step needs no input. */
export const findAdvanceAction = (order: StaffOrderSummary) =>
  ADVANCE_ACTIONS.find((action) => order.allowedActions.includes(action.name));

interface AdvanceOrderButtonProps {
  order: StaffOrderSummary;
  action: (typeof ADVANCE_ACTIONS)[number];
  isOnCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AdvanceOrderButton({
  order,
  action: { status, textKey, icon },
  isOnCard,
  style,
}: AdvanceOrderButtonProps) {
  const { t } = useTranslation();
  const { reference } = order;
  const mutation = useTransitionMutation(order.id, () => showToast(t(`staffOrders.${textKey}.done`, { reference })));

  async function confirmTransition() {
    const isConfirmed = await confirmAction({
      title: t(`staffOrders.${textKey}.title`),
      message: t(`staffOrders.${textKey}.body`, { reference, amount: formatKurus(order.totalKurus) }),
      confirmLabel: t(`staffOrders.${textKey}.confirm`),
    });
    if (isConfirmed) mutation.mutate({ status });
  }

  return (
    <Button
      label={t(`staffOrders.${textKey}.action`)}
      icon={icon}
      variant={isOnCard ? 'secondary' : 'primary'}
      isCompact={isOnCard}
      isLoading={mutation.isPending}
      onPress={() => void confirmTransition()}
      style={style}
    />
  );
}
