import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestReturnMutation, useReturnQuoteQuery, type Order, type ReturnRequest } from '../../api/orders';
import { useShopRules } from '../../api/shopConfig';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldFrame';
import { OrderLineRow } from '../../components/OrderLineRow';
import { QuantityStepper } from '../../components/QuantityStepper';
import { RetryNotice } from '../../components/RetryNotice';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { FormTextField } from '../../components/TextField';
import { ValueRow } from '../../components/ValueRow';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { showToast } from '../../stores/overlays';
import { SelectField } from '../shared/SelectField';
import { showFormError } from '../shared/showFormError';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { IbanField } from './IbanField';
import { ReturnInstructions } from './ReturnInstructions';

const RETURN_REASONS = ['changed_mind', 'wrong_size', 'damaged', 'wrong_item', 'other'] as const;
const MAX_COMMENT_LENGTH = 500;

interface ReturnValues {
  lines: ReturnRequest['lines'];
  reason: ReturnRequest['reason'] | null;
  comment: string;
  iban: string;
}

const EMPTY_VALUES: ReturnValues = { lines: [], reason: null, comment: '', iban: '' };

function ReturnEstimate({ orderId, lines }: { orderId: string; lines: ReturnRequest['lines'] }) {
  const { t } = useTranslation();
  const { data: quote, error, refetch } = useReturnQuoteQuery(orderId, lines);
  if (error) return <RetryNotice error={error} onRetry={() => void refetch()} />;
  if (!quote) return null;

  return (
    <>
      <ValueRow label={t('orders.returns.expectedRefund')} value={formatKurus(quote.refundKurus)} />
      {quote.reversedPoints > 0 && (
        <ValueRow label={t('orders.returns.reversedPoints')} value={String(quote.reversedPoints)} />
      )}
    </>
  );
}

export function ReturnForm({ order }: { order: Order }) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { control } = form;
  const mutation = useRequestReturnMutation(order.id);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const lines = useController({ control, name: 'lines', rules: { required: t('orders.returns.chooseItemsError') } });
  const reason = useController({ control, name: 'reason', rules: { required: t('orders.returns.chooseReasonError') } });

  function setQuantity(orderLineId: string, qty: number) {
    const otherLines = lines.field.value.filter((line) => line.orderLineId !== orderLineId);
    lines.field.onChange(qty > 0 ? [...otherLines, { orderLineId, qty }] : otherLines);
  }

  function handleSuccess() {
    showToast(t('orders.returns.sent'));
    leaveScreen();
  }

  const submitRequest = form.handleSubmit((values) => {
    if (!values.reason) return;
    const request = { ...values, reason: values.reason, iban: values.iban || undefined };
    mutation.mutate(request, { onSuccess: handleSuccess, onError: (error) => showFormError(form, error) });
  });

  if (!order.allowedActions.includes('request_return') && !mutation.isPending && !mutation.isSuccess) {
    return (
      <EmptyState
        illustration="emptyOrders"
        title={t('orders.returns.closedTitle')}
        message={t('orders.returns.closedBody', { replace: rules })}
      />
    );
  }

  const returnableLines = order.lines.filter((line) => line.returnableQty > 0);
  return (
    <>
      <ScrollBody contentStyle={styles.content}>
        <View>
          <SectionHeader title={t('orders.returns.chooseItems')} />
          <Card style={styles.lines}>
            {returnableLines.map((line) => (
              <OrderLineRow
                key={line.id}
                line={line}
                qty={line.returnableQty}
                trailing={
                  <QuantityStepper
                    itemName={`${line.titleSnapshot}, ${line.variantLabel}`}
                    qty={lines.field.value.find(({ orderLineId }) => orderLineId === line.id)?.qty ?? 0}
                    maxQty={line.returnableQty}
                    onChange={(qty) => setQuantity(line.id, qty)}
                  />
                }
              />
            ))}
            <FieldError message={lines.fieldState.error?.message} />
            {lines.field.value.length > 0 && <ReturnEstimate orderId={order.id} lines={lines.field.value} />}
          </Card>
        </View>
        <SelectField
          label={t('orders.returns.chooseReason')}
          options={RETURN_REASONS.map((value) => ({ value, title: t(`orders.returnReason.${value}`) }))}
          value={reason.field.value}
          error={reason.fieldState.error?.message}
          onChange={reason.field.onChange}
        />
        {order.isRefundIbanRequired && <IbanField control={control} name="iban" />}
        <FormTextField
          control={control}
          name="comment"
          label={t('orders.returns.comment')}
          multiline
          hasCounter
          maxLength={MAX_COMMENT_LENGTH}
        />
        <ReturnInstructions reference={order.reference} />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('orders.returns.submit')}
          isLoading={mutation.isPending}
          onPress={() => void submitRequest()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.lg },
  lines: { padding: 14 },
});
