import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import type { FieldProps } from '../../components/FieldFrame';
import type { Option } from './OptionSheet';
import { SelectField } from './SelectField';

type FormSelectFieldProps<Values extends FieldValues> = Omit<FieldProps, 'error'> &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & { options: Option<string>[] };

/** A SelectField bound to a string field of react-hook-form. */
export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: FormSelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <SelectField {...fieldProps} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
  );
}
