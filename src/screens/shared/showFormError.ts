import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { setFieldErrors } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../lib/ApiError';
import { showErrorToast } from '../../stores/overlays';

/** Shows a failed save beside the fields that the server named, or else as a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
) {
  if (hasErrorCode(error, 'validation_failed')) setFieldErrors(form, error);
  else showErrorToast(error);
}
