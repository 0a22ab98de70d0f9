import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/TextField';
import { ibanInputProps } from '../../lib/iban';

export function IbanField<Values extends FieldValues>(props: { control: Control<Values>; name: FieldPath<Values> }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      {...ibanInputProps}
      rules={{ required: t('errors.iban_required') }}
      label={t('orders.refund.ibanLabel')}
      hint={t('orders.refund.ibanHint')}
    />
  );
}
