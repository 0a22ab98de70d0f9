import {
  detectCardBrand,
  formatCardNumber,
  formatExpiry,
  isExpired,
  isValidCardNumber,
  parseExpiry,
} from './paymentCard';

it.each([
  ['4603450000000000', 'visa'],
  ['5528790000000008', 'mastercard'],
  ['2221000000000009', 'mastercard'],
  ['9792030000000000', 'troy'],
  ['374427000000003', 'amex'],
  ['1234', undefined],
])('detects the brand of %s as %s', (cardNumber, expectedBrand) => {
  expect(detectCardBrand(cardNumber)).toBe(expectedBrand);
});

it.each([
  ['5528', '5528'],
  ['55287', '5528 7'],
  ['5528-7900-0000-0008', '5528 7900 0000 0008'],
  ['3744', '3744'],
  ['374427000000003', '3744 270000 00003'],
])('formats the card number %s as %s', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

it.each([
  ['5528 7900 0000 0008', true],
  ['374427000000003', true],
  ['5890040000000016', true],
  ['5528790000000009', false],
  ['0000', false],
  ['', false],
])('validates the card number "%s" as %s', (text, expectedResult) => {
  expect(isValidCardNumber(text)).toBe(expectedResult);
});

it.each([
  ['1', '1'],
  ['3', '03'],
  ['12/', '12'],
  ['1228', '12/28'],
  ['1/28', '01/28'],
  ['3 / 2028', '03/2028'],
])('formats the expiry "%s" as "%s"', (text, expectedText) => {
  expect(formatExpiry(text)).toBe(expectedText);
});

it.each(['12/28', '12/2028'])('parses the expiry %s', (text) => {
  expect(parseExpiry(text)).toEqual({ expireMonth: 12, expireYear: 2028 });
});

it.each(['13/28', '00/28', '12/2', '12/202', ''])('returns null for the expiry "%s"', (text) => {
  expect(parseExpiry(text)).toBeNull();
});

it.each([
  [new Date(2027, 0, 31, 23, 59), false],
  [new Date(2027, 1, 1), true],
])('reports whether a card of January 2027 is expired at %s', (now, expectedResult) => {
  expect(isExpired({ expireMonth: 1, expireYear: 2027 }, now)).toBe(expectedResult);
});
