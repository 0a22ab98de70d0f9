import { formatIban } from './iban';

it.each([
  ['tr330006100519786457841326', 'TR33 0006 1005 1978 6457 8413 26'],
  ['IBAN: TR33 0006 1005 1978 6457 8413 26', 'TR33 0006 1005 1978 6457 8413 26'],
  ['3300', 'TR33 00'],
  ['TR33 ', 'TR33'],
  ['', ''],
])('formats %j as %j', (text, expectedText) => {
  expect(formatIban(text)).toBe(expectedText);
});
