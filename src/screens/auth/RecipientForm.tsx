import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation, type CodeSender, type IdentifierKind, type SentCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS } from '../../constants/inputProps';
import { getErrorMessage } from '../../i18n/errorMessages';
import { createRequiredRules } from '../../i18n/textRules';
import { formatPhone } from '../../lib/phone';

interface RecipientFormProps {
  kind: IdentifierKind;
  sendCode: CodeSender;
  /** Prefills the field when the user comes back to correct it. */
  previousCode: SentCode | null;
  onSent: (sentCode: SentCode) => void;
}

export function RecipientForm({ kind, sendCode, previousCode, onSent }: RecipientFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { recipient: previousCode?.kind === kind ? formatPhone(previousCode.recipient) : '' },
  });
  const request = useRequestCodeMutation(sendCode);
  const submitForm = () =>
    void form.handleSubmit(({ recipient }) =>
      request.mutate(
        { kind, recipient },
        { onSuccess: onSent, onError: (error) => form.setError('recipient', { message: getErrorMessage(error) }) },
      ),
    )();

  return (
    <>
      <FormTextField
        {...(kind === 'email' ? EMAIL_INPUT_PROPS : PHONE_INPUT_PROPS)}
        control={form.control}
        name="recipient"
        rules={createRequiredRules()}
        label={t(`auth.${kind}.label`)}
        placeholder={t(`auth.${kind}.placeholder`)}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.sendCode')} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}
