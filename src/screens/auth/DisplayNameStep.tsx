import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../api/account';
import { Button } from '../../components/Button';
import { dismissToast } from '../../stores/overlays';
import { DisplayNameField } from '../shared/DisplayNameField';
import { showFormError } from '../shared/showFormError';
import { StepHeading } from './StepHeading';

export function DisplayNameStep({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '' } });
  const updateProfile = useUpdateProfileMutation();

  function saveValues(values: { displayName: string }) {
    // The toast of an earlier, failed save no longer applies.
    dismissToast();
    updateProfile.mutate(values, { onSuccess: onSaved, onError: (error) => showFormError(form, error) });
  }

  const submitForm = () => void form.handleSubmit(saveValues)();

  return (
    <>
      <StepHeading title={t('auth.displayNameTitle')}>{t('auth.displayNameIntroduction')}</StepHeading>
      <DisplayNameField control={form.control} autoFocus onSubmitEditing={submitForm} />
      <Button label={t('common.continue')} isLoading={updateProfile.isPending} onPress={submitForm} />
    </>
  );
}
