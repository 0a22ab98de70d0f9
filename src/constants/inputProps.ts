import { Platform, type TextInputProps } from 'react-native';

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

export const AMOUNT_INPUT_PROPS = {
  // The iOS decimal pad has only the device locale's separator, so an English phone could not type a comma.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad',
  autoCorrect: false,
} satisfies TextInputProps;

/** The return key moves to the next field without closing the keyboard. An iOS number pad gets a Next button for it. */
export const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } satisfies TextInputProps;
