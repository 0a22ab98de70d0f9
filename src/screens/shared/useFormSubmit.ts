import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../stores/overlays';
import { showFormError } from './showFormError';
import { useDiscardGuard } from './useDiscardGuard';

/** For a screen that is one form: guards unsaved changes, and leaves with a toast once `mutation` has saved them. */
export function useFormSubmit<Values extends FieldValues, Input>(
  form: UseFormReturn<Values>,
  mutation: Pick<UseMutationResult<unknown, Error, Input>, 'mutate'>,
  toInput: (values: Values) => Input,
) {
  const { t } = useTranslation();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const saveValues = (values: Values) =>
    mutation.mutate(toInput(values), {
      onSuccess() {
        showToast(t('common.saved'));
        leaveScreen();
      },
      onError: (error) => showFormError(form, error),
    });
  return { submitForm: () => void form.handleSubmit(saveValues)(), leaveScreen };
}
