import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCompleteRefundMutation, useRetryRefundMutation, type StaffRefund } from '../../api/staffOrders';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';
import { ibanInputProps } from '../../lib/iban';
import { formatKurus } from '../../lib/money';
import { confirmAction, showToast } from '../../stores/overlays';
import { showFormError } from '../shared/showFormError';

/** For a refund that waits for staff: a bank transfer to send, or a card refund that failed. */
export function RefundActions({ orderId, refund }: { orderId: string; refund: StaffRefund }) {
  const { t } = useTranslation();
  const completeMutation = useCompleteRefundMutation(orderId, refund.id, () =>
    showToast(t('staffOrders.refunds.completed')),
  );
  const retryMutation = useRetryRefundMutation(orderId, refund.id);
  const form = useForm({ defaultValues: { iban: '' } });
  const isCardRefund = refund.method === 'card';
  const needsIban = !isCardRefund && !refund.iban;

  const confirmCompletion = form.handleSubmit(async ({ iban }) => {
    const isConfirmed = await confirmAction({
      title: t('staffOrders.refunds.completeTitle'),
      message: t('staffOrders.refunds.completeBody', { amount: formatKurus(refund.amountKurus) }),
      confirmLabel: t('staffOrders.refunds.completeConfirm'),
    });
    if (!isConfirmed) return;
    await completeMutation
      .mutateAsync(needsIban ? iban : undefined)
      .catch((error: unknown) => showFormError(form, error));
  });

  async function retryRefund() {
    // The first request may have taken effect, and iyzico would pay a partial refund twice.
    const isConfirmed =
      refund.failureCode !== 'result_unknown' ||
      (await confirmAction({
        title: t('staffOrders.refunds.retryTitle'),
        message: t('staffOrders.refunds.retryBody', { amount: formatKurus(refund.amountKurus) }),
        confirmLabel: t('staffOrders.refunds.retryConfirm'),
      }));
    if (isConfirmed) retryMutation.mutate();
  }

  return (
    <>
      {needsIban && (
        <FormTextField
          {...ibanInputProps}
          control={form.control}
          name="iban"
          rules={createRequiredRules()}
          label={t('staffOrders.refunds.iban')}
          hint={t('staffOrders.refunds.awaitingIban')}
        />
      )}
      {isCardRefund && (
        <Button
          isCompact
          icon="refresh"
          label={t('common.retry')}
          isLoading={retryMutation.isPending}
          onPress={() => void retryRefund()}
        />
      )}
      <Button
        isCompact
        variant={isCardRefund ? 'secondary' : 'primary'}
        label={t('staffOrders.refunds.complete')}
        isLoading={completeMutation.isPending}
        onPress={() => void confirmCompletion()}
      />
    </>
  );
}
