import { useForm } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../lib/ApiError';
import { showErrorToast } from '../../stores/overlays';
import { Sheet } from '../shared/Sheet';
import { IbanField } from './IbanField';

interface IbanSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (iban: string) => Promise<void>;
  onClose: () => void;
}

export function IbanSheet({ title, message, submitLabel, isDestructive, onSubmit, onClose }: IbanSheetProps) {
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { iban: '' } });

  const submitIban = handleSubmit(({ iban }) =>
    onSubmit(iban).then(onClose, (error: unknown) => {
      // The server calls the field `iban` or `refundIban`, by route.
      if (hasErrorCode(error, 'validation_failed')) setError('iban', { message: getErrorMessage(error) });
      else showErrorToast(error);
    }),
  );

  const submitButton = (
    <Button
      label={submitLabel}
      variant={isDestructive ? 'destructive' : 'primary'}
      isLoading={formState.isSubmitting}
      onPress={() => void submitIban()}
    />
  );
  return (
    <Sheet isOpen hasUnsavedChanges={formState.isDirty} title={title} onClose={onClose} footer={submitButton}>
      <AppText color="textSecondary">{message}</AppText>
      <IbanField control={control} name="iban" />
    </Sheet>
  );
}
