import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLateTransferMutation, type StaffOrder } from '../../api/staffOrders';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PAYMENT_METHOD_STYLES } from '../../constants/orderStyles';
import { formatKurus } from '../../lib/money';
import { formatKurusInput, parseKurus } from '../../lib/parseKurus';
import { confirmAction, showToast } from '../../stores/overlays';
import { FormAmountField } from '../shared/FormAmountField';
import { Sheet } from '../shared/Sheet';

const MAX_TRANSFER_KURUS = 100_000_000;

/** Records a transfer that arrived for a cancelled order, which the server turns into a refund. */
export function LateTransferAction({ order }: { order: StaffOrder }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { amount: formatKurusInput(order.totalKurus) } });
  const mutation = useLateTransferMutation(order.id, () => showToast(t('staffOrders.lateTransfer.done')));

  const submitTransfer = form.handleSubmit(async ({ amount }) => {
    const { kurus } = parseKurus(amount);
    if (!kurus) return;
    const isConfirmed = await confirmAction({
      title: t('staffOrders.confirmTransfer.title'),
      message: t('staffOrders.lateTransfer.confirmBody', { amount: formatKurus(kurus) }),
      confirmLabel: t('staffOrders.confirmTransfer.confirm'),
    });
    if (isConfirmed) mutation.mutate(kurus);
  });

  const submitButton = (
    <Button
      label={t('staffOrders.lateTransfer.submit')}
      isLoading={mutation.isPending}
      onPress={() => void submitTransfer()}
    />
  );
  return (
    <>
      <RowGroup>
        <ListRow
          {...PAYMENT_METHOD_STYLES.transfer}
          title={t('staffOrders.lateTransfer.action')}
          subtitle={t('staffOrders.lateTransfer.hint')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        title={t('staffOrders.lateTransfer.title')}
        onClose={() => setIsOpen(false)}
        footer={submitButton}
      >
        <AppText color="textSecondary">{t('staffOrders.lateTransfer.body')}</AppText>
        <FormAmountField
          control={form.control}
          name="amount"
          label={t('staffOrders.lateTransfer.amount')}
          maxKurus={MAX_TRANSFER_KURUS}
        />
      </Sheet>
    </>
  );
}
