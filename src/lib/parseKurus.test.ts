import { formatKurusInput, parseKurus } from './parseKurus';

it.each([
  ['1.299,90', 129_990],
  ['1.299', 129_900],
  ['19,99', 1999],
  ['₺ 750', 75_000],
  [' 1299,9 TL ', 129_990],
  ['1 299,90', 129_990],
  ['0,05', 5],
  ['749.90', 74_990],
  ['1299.9', 129_990],
])('parses "%s" as %i kuruş', (text, kurus) => {
  expect(parseKurus(text)).toEqual({ kurus });
});

it.each([
  ['1,299', 'amount_ambiguous'],
  ['1.29', 'amount_ambiguous'],
  ['1,299.90', 'amount_ambiguous'],
  ['0.299', 'amount_ambiguous'],
  ['12 50', 'amount_invalid'],
  ['-5', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['0,00', 'amount_zero'],
  ['₺', 'required'],
])('refuses "%s" as %s', (text, problem) => {
  expect(parseKurus(text)).toEqual({ problem });
});

it.each([1, 10, 99, 100, 1999, 99_999, 100_000, 129_990, 100_000_001])('reads %i kuruş back unchanged', (kurus) => {
  expect(parseKurus(formatKurusInput(kurus))).toEqual({ kurus });
});
