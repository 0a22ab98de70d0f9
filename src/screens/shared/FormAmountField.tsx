import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import type { FieldProps } from '../../components/FieldFrame';
import { FormTextField } from '../../components/TextField';
import { AMOUNT_INPUT_PROPS } from '../../constants/inputProps';
import { translateErrorCode } from '../../i18n/errorMessages';
import { formatKurus } from '../../lib/money';
import { parseKurus } from '../../lib/parseKurus';

interface FormAmountFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  maxKurus: number;
  isOptional?: boolean;
  placeholder?: string;
}

/** A text field for an amount in lira. Once the form is valid, `parseKurus` yields its value. */
export function FormAmountField<Values extends FieldValues>(props: FormAmountFieldProps<Values>) {
  const { maxKurus, isOptional, ...fieldProps } = props;

  function validateAmount(text: string) {
    const { kurus, problem } = parseKurus(text);
    if (problem) return (isOptional && problem === 'required') || translateErrorCode(problem);
    return kurus <= maxKurus || translateErrorCode('amount_too_large', { max: formatKurus(maxKurus) });
  }

  return (
    <FormTextField
      {...fieldProps}
      rules={{ validate: validateAmount }}
      {...AMOUNT_INPUT_PROPS}
      leading={
        <AppText aria-hidden variant="bodyLarge" color="textMuted">
          ₺
        </AppText>
      }
    />
  );
}
