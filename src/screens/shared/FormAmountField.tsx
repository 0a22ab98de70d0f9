import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import type { FieldProps } from '../../components/FieldFrame';
import { FormTextField } from '../../components/TextField';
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

// The iOS decimal pad has only the device locale's separator, so an English phone could not type a comma.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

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
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      leading={
        <AppText aria-hidden variant="bodyLarge" color="textMuted">
          ₺
        </AppText>
      }
    />
  );
}
