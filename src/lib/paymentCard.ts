import { extractDigits } from './text';

export type CardBrand = 'visa' | 'mastercard' | 'troy' | 'amex';

const BRAND_PATTERNS: [CardBrand, RegExp][] = [
  ['visa', /^4/],
  ['mastercard', /^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/],
  ['troy', /^9792/],
  ['amex', /^3[47]/],
];
const MIN_NUMBER_LENGTH = 13;
const MAX_NUMBER_LENGTH = 19;

export function detectCardBrand(cardNumber: string): CardBrand | undefined {
  return BRAND_PATTERNS.find(([, pattern]) => pattern.test(extractDigits(cardNumber)))?.[0];
}

/** Groups the digits as they are printed: 4-6-5 on American Express, otherwise in fours. */
export function formatCardNumber(text: string): string {
  const digits = extractDigits(text).slice(0, MAX_NUMBER_LENGTH);
  if (detectCardBrand(digits) !== 'amex') return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
  return [digits.slice(0, 4), digits.slice(4, 10), digits.slice(10, 15)].join(' ').trim();
}

/** Checks the length and the Luhn checksum. */
export function isValidCardNumber(text: string): boolean {
  const digits = [...extractDigits(text)].reverse().map(Number);
  const values = digits.map((digit, index) => (index % 2 === 0 ? digit : digit * 2 - (digit > 4 ? 9 : 0)));
  return digits.length >= MIN_NUMBER_LENGTH && values.reduce((sum, value) => sum + value, 0) % 10 === 0;
}

export const getCvcLength = (cardNumber: string) => (detectCardBrand(cardNumber) === 'amex' ? 4 : 3);

/** Formats typed or autofilled text as "MM/YY" or "MM/YYYY", and pads a one-digit month. */
export function formatExpiry(text: string): string {
  const hasOneDigitMonth = /^([2-9]|1\D)/.test(text);
  const digits = `${hasOneDigitMonth ? '0' : ''}${extractDigits(text)}`.slice(0, 6);
  return digits.replace(/^(\d{2})(?=\d)/, '$1/');
}

/** Parses the output of formatExpiry. Returns null when the text is incomplete or the month does not exist. */
export function parseExpiry(text: string): { expireMonth: number; expireYear: number } | null {
  const match = /^(0[1-9]|1[0-2])\/(?:20)?(\d{2})$/.exec(text);
  return match && { expireMonth: Number(match[1]), expireYear: 2000 + Number(match[2]) };
}

/** A card is valid through the last day of its month. */
export function isExpired({ expireMonth, expireYear }: { expireMonth: number; expireYear: number }, now: Date) {
  return now >= new Date(expireYear, expireMonth, 1);
}
