import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dismissToast, showErrorToast, showToast } from '../../stores/overlays';
import { showFormError } from './showFormError';
import { useDiscardGuard } from './useDiscardGuard';

interface FormSubmitOptions<Values> {
  savedMessage?: string;
  /** Unsaved state that is not a field of the form, such as an upload. */
  hasOtherChanges?: boolean;
  /** Runs after validation, for a confirmation or a rule that spans the fields. False cancels the save. */
  shouldSave?: (values: Values) => boolean | Promise<boolean>;
}

/**
 * For a screen that is one form: guards unsaved changes, and leaves with a toast once `mutation` has saved them.
 * It shows the failures itself, so `mutation` needs `meta.hasInlineError`.
 */
export function useFormSubmit<Values extends FieldValues, Input>(
  form: UseFormReturn<Values>,
  mutation: Pick<UseMutationResult<unknown, Error, Input>, 'mutate'>,
  toInput: (values: Values) => Input,
  { savedMessage, hasOtherChanges = false, shouldSave }: FormSubmitOptions<Values> = {},
) {
  const { t } = useTranslation();
  const leaveScreen = useDiscardGuard(form.formState.isDirty || hasOtherChanges);

  function leaveWithToast(message: string) {
    showToast(message);
    leaveScreen();
  }

  async function saveValues(values: Values) {
    // The toast of an earlier, invalid submit no longer applies.
    dismissToast();
    if (shouldSave && !(await shouldSave(values))) return;
    mutation.mutate(toInput(values), {
      onSuccess: () => leaveWithToast(savedMessage ?? t('common.saved')),
      onError: (error) => showFormError(form, error),
    });
  }

  // An invalid field that takes no focus, such as a photo list, can be scrolled out of view.
  const reportInvalidFields = () => showErrorToast(t('errors.validation_failed'));

  return { submitForm: () => void form.handleSubmit(saveValues, reportInvalidFields)(), leaveWithToast };
}
