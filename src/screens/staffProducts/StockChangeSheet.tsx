import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeStockMutation, type StaffVariant, type StockChangeBody } from '../../api/staffProducts';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { FormTextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showToast } from '../../stores/overlays';
import { Sheet } from '../shared/Sheet';

const DIRECTIONS = {
  add: { sign: 1, reasons: ['restock', 'correction'] },
  remove: { sign: -1, reasons: ['store_sale', 'damage', 'correction'] },
} as const;

export type StockDirection = keyof typeof DIRECTIONS;

const POSITIVE_INTEGER = /^\s*[1-9]\d*\s*$/;

interface StockChangeSheetProps {
  variant: StaffVariant;
  direction: StockDirection;
  onClose: () => void;
}

export function StockChangeSheet({ variant, direction, onClose }: StockChangeSheetProps) {
  const { t } = useTranslation();
  const { sign, reasons } = DIRECTIONS[direction];
  const stockChange = useChangeStockMutation(variant.id);
  const { control, handleSubmit } = useForm<{ amount: string; reason: StockChangeBody['reason']; note: string }>({
    defaultValues: { amount: '', reason: reasons[0], note: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const amountText = useWatch({ control, name: 'amount' });
  const resultingStock = variant.stock + (POSITIVE_INTEGER.test(amountText) ? sign * Number(amountText) : 0);

  function handleSaved() {
    onClose();
    showToast(t('staffProducts.stock.saved'));
  }

  const submitChange = handleSubmit(({ amount, reason, note }) =>
    stockChange.mutate({ delta: sign * Number(amount), reason, note }, { onSuccess: handleSaved }),
  );

  return (
    <Sheet
      isOpen
      title={`${t(`staffProducts.stock.${direction}`)} · ${variant.label}`}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={stockChange.isPending} onPress={() => void submitChange()} />}
    >
      {stockChange.error && <Notice tone="error" title={getErrorMessage(stockChange.error)} />}
      <FormTextField
        control={control}
        name="amount"
        rules={{ validate: (text) => POSITIVE_INTEGER.test(text) || t('staffProducts.stock.amountInvalid') }}
        label={t('staffProducts.stock.amount')}
        hint={t('staffProducts.stock.preview', { stock: variant.stock, resultingStock })}
        keyboardType="number-pad"
        maxLength={6}
        autoFocus
      />
      <FieldFrame label={t('staffProducts.stock.reason')}>
        <Row gap={spacing.sm} style={styles.reasons}>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={t(`staffProducts.stock.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Row>
      </FieldFrame>
      <FormTextField control={control} name="note" label={t('staffProducts.stock.note')} maxLength={200} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexWrap: 'wrap' },
});
