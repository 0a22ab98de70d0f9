/** Formats 129990 as "₺1.299,90" and 245000 as "₺2.450". */
export function formatKurus(amountKurus: number): string {
  const fractionDigitCount = amountKurus % 100 === 0 ? 0 : 2;
  return (amountKurus / 100).toLocaleString('tr-TR', {
    style: 'currency',
    currency: 'TRY',
    minimumFractionDigits: fractionDigitCount,
  });
}
