import { get, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { setFieldErrors } from '../../i18n/errorMessages';
import { ApiError } from '../../lib/ApiError';
import { showErrorToast } from '../../stores/overlays';

/**
 * Shows a failed save beside the text fields that the server named, and any other failure as a toast. An error set
 * on a path without an input would be invisible, and react-hook-form would refuse every later submit because of it.
 */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
) {
  const paths = error instanceof ApiError ? error.fieldProblems.map((problem) => problem.path) : [];
  const isTextField = (path: string) => typeof get(form.getValues(), path) === 'string';
  if (paths.length > 0 && paths.every(isTextField)) setFieldErrors(form, error);
  else showErrorToast(error);
}
