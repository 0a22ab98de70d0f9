import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
} satisfies TextInputProps;

export const PHONE_INPUT_PROPS = {
  inputMode: 'tel',
  autoComplete: 'tel',
  placeholder: '05XX XXX XX XX',
  maxLength: 32,
} satisfies TextInputProps;
