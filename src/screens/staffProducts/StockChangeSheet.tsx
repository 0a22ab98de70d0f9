import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeStockMutation, type StaffVariant, type StockChangeBody } from '../../api/staffProducts';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../lib/ApiError';
import { formatInteger } from '../../lib/money';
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
  const changeMutation = useChangeStockMutation(variant.id);
  const { control, handleSubmit, formState } = useForm<{
    amount: string;
    reason: StockChangeBody['reason'];
    note: string;
  }>({
    defaultValues: { amount: '', reason: reasons[0], note: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const amountText = useWatch({ control, name: 'amount' });
  const resultingStock = variant.stock + sign * Number(amountText);
  // After a lost response, `variant.stock` may already include the change.
  const isResultUnknown = hasErrorCode(changeMutation.error, 'offline');
  const hasPreview = POSITIVE_INTEGER.test(amountText) && resultingStock >= 0 && !isResultUnknown;

  function handleSaved() {
    onClose();
    showToast(t('staffProducts.stock.saved'));
  }

  const submitChange = handleSubmit(({ amount, reason, note }) =>
    changeMutation.mutate({ delta: sign * Number(amount), reason, note }, { onSuccess: handleSaved }),
  );

  return (
    <Sheet
      isOpen
      title={`${t(`staffProducts.stock.${direction}`)} · ${variant.label}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} isLoading={changeMutation.isPending} onPress={() => void submitChange()} />
      }
    >
      {changeMutation.error && <Notice tone="error" title={getErrorMessage(changeMutation.error)} />}
      <FormTextField
        control={control}
        name="amount"
        rules={{ validate: (text) => POSITIVE_INTEGER.test(text) || t('staffProducts.stock.amountInvalid') }}
        label={t('staffProducts.stock.amount')}
        hint={t(hasPreview ? 'staffProducts.stock.preview' : 'staffProducts.stock.current', {
          stock: formatInteger(variant.stock),
          resultingStock: formatInteger(resultingStock),
        })}
        keyboardType="number-pad"
        maxLength={6}
        autoFocus
      />
      <FieldFrame label={t('staffProducts.stock.reason')}>
        <ChipGroup>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={t(`staffProducts.stock.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FormTextField control={control} name="note" label={t('staffProducts.stock.note')} maxLength={200} />
    </Sheet>
  );
}
