import { i18n } from './i18n';

/** The react-hook-form rules of a required text field. Surrounding spaces do not count. */
export function createRequiredRules(minLength = 1) {
  return {
    validate(value: unknown) {
      const length = typeof value === 'string' ? value.trim().length : 0;
      if (length === 0) return i18n.t('errors.required');
      return length >= minLength || i18n.t('errors.text_too_short', { minLength });
    },
  };
}
