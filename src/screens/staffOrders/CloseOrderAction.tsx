import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransitionMutation, type StaffOrder } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { showToast } from '../../stores/overlays';
import { Sheet } from '../shared/Sheet';
import { RefundNotice, RestockSwitch } from './RefundTerms';

const CLOSE_ACTIONS = ['cancel', 'return_parcel', 'refund'] as const;

/** An order allows at most one of these at a time. */
export const findCloseAction = (order: StaffOrder) =>
  CLOSE_ACTIONS.find((action) => order.allowedActions.includes(action));

interface CloseOrderActionProps {
  order: StaffOrder;
  action: (typeof CLOSE_ACTIONS)[number];
}

export function CloseOrderAction({ order, action }: CloseOrderActionProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [restock, setRestock] = useState(true);
  const [note, setNote] = useState('');
  const mutation = useTransitionMutation(order.id, () => showToast(t(`staffOrders.close.${action}.done`)));
  const title = t(`staffOrders.close.${action}.action`);

  const confirmButton = (
    <Button
      variant="destructive"
      label={t(`staffOrders.close.${action}.confirm`)}
      isLoading={mutation.isPending}
      onPress={() =>
        mutation.mutate(action === 'cancel' ? { status: 'cancelled', note } : { status: 'returned', restock, note })
      }
    />
  );
  return (
    <>
      <Button variant="destructive" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)} footer={confirmButton}>
        <AppText color="textSecondary">{t(`staffOrders.close.${action}.body`)}</AppText>
        <RefundNotice order={order} amountKurus={order.refundableKurus} />
        {action !== 'cancel' && <RestockSwitch isOn={restock} onChange={setRestock} />}
        <TextField multiline label={t('staffOrders.close.note')} value={note} onChangeText={setNote} maxLength={300} />
      </Sheet>
    </>
  );
}
