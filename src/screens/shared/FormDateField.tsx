import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import type { FieldProps } from '../../components/FieldFrame';

type FormDateFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Omit<FieldProps, 'error'> &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> & { placeholder?: string };

/** A DateField bound to a field of react-hook-form that holds a calendar day or null. */
export function FormDateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...fieldProps
}: FormDateFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name, rules });
  return <DateField {...fieldProps} day={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}
