import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddStaffMemberMutation } from '../../api/staffSettings';
import { Button } from '../../components/Button';
import { FormSectionHeader } from '../../components/FormSectionHeader';
import { FormTextField } from '../../components/TextField';
import { EMAIL_INPUT_PROPS } from '../../constants/inputProps';
import { getErrorMessage } from '../../i18n/errorMessages';
import { createRequiredRules } from '../../i18n/textRules';
import { confirmAction, showToast } from '../../stores/overlays';

export function AddStaffMemberForm() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { identifier: '' } });
  const addMutation = useAddStaffMemberMutation();

  const submitForm = form.handleSubmit(async ({ identifier }) => {
    const isConfirmed = await confirmAction({
      title: t('staffSettings.members.addTitle'),
      message: t('staffSettings.members.addBody', { identifier: identifier.trim() }),
      confirmLabel: t('staffSettings.members.confirmAdd'),
    });
    if (!isConfirmed) return;
    addMutation.mutate(identifier, {
      onSuccess() {
        form.reset();
        showToast(t('staffSettings.members.added'));
      },
      onError: (error) => form.setError('identifier', { message: getErrorMessage(error) }),
    });
  });

  return (
    <>
      <FormSectionHeader title={t('staffSettings.members.addSection')} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={form.control}
        name="identifier"
        rules={createRequiredRules()}
        label={t('staffSettings.members.identifier')}
        hint={t('staffSettings.members.identifierHint')}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        icon="person-add-outline"
        label={t('staffSettings.members.add')}
        isLoading={addMutation.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
