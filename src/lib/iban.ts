const TURKISH_IBAN_LENGTH = 26;

/** Groups an IBAN in fours, for display or as it is typed. Text that starts with a digit gets the "TR" prefix. */
export function formatIban(text: string): string {
  const characters = text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^IBAN/, '');
  return characters
    .replace(/^(?=\d)/, 'TR')
    .slice(0, TURKISH_IBAN_LENGTH)
    .replace(/(.{4})(?=.)/g, '$1 ');
}

/** The props of a FormTextField for an IBAN. The server verifies the check digits. */
export const ibanInputProps = {
  formatText: formatIban,
  placeholder: 'TR00 0000 0000 0000 0000 0000 00',
  autoCapitalize: 'characters',
  autoCorrect: false,
  // At a larger size, the last digits scroll out of the field.
  maxFontSizeMultiplier: 1,
} as const;
