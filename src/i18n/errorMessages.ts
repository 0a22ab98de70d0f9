import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../lib/ApiError';
import { i18n } from './i18n';
import { resources } from './resources';

type ErrorCode = keyof typeof resources.en.translation.errors;

const isKnownCode = (code: string): code is ErrorCode => code in resources.en.translation.errors;

/** Translates an API error code or a field's reason; `details` fills the text's placeholders. */
export function translateErrorCode(code: string, details: Record<string, unknown> = {}): string {
  return i18n.t(`errors.${isKnownCode(code) ? code : 'unknown'}`, { replace: details });
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return translateErrorCode('unknown');
  const reason = error.fieldProblems[0]?.reason;
  return translateErrorCode(reason && isKnownCode(reason) ? reason : error.code, error.details);
}

/** Shows the server's field problems beside the form's fields of the same name. */
export function setFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
) {
  if (!(error instanceof ApiError)) return;
  error.fieldProblems.forEach(({ path, reason }, index) => {
    const message = translateErrorCode(isKnownCode(reason) ? reason : 'invalid_format');
    form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 });
  });
}
