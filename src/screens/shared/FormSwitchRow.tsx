import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import type { RowContentProps } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';

type FormSwitchRowProps<Values extends FieldValues> = RowContentProps &
  Pick<UseControllerProps<Values>, 'control' | 'name'>;

/** A SwitchRow bound to a boolean field of react-hook-form. */
export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...contentProps
}: FormSwitchRowProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...contentProps} isOn={field.value} onChange={field.onChange} />;
}
