import { formatKurus } from './money';

it.each([
  [0, '₺0'],
  [5, '₺0,05'],
  [129990, '₺1.299,90'],
  [245000, '₺2.450'],
  [123456789, '₺1.234.567,89'],
  [-5000, '−₺50'],
])('formats %i kuruş as %s', (amountKurus, expectedText) => {
  expect(formatKurus(amountKurus)).toBe(expectedText);
});
