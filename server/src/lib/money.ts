const createFormat = (minimumFractionDigits: number) =>
  new Intl.NumberFormat('tr-TR', { style: 'currency', currency: 'TRY', minimumFractionDigits });
const wholeFormat = createFormat(0);
const fractionalFormat = createFormat(2);

/** Formats 129990 as "₺1.299,90" and 245000 as "₺2.450". */
export function formatKurus(amountKurus: number): string {
  return (amountKurus % 100 === 0 ? wholeFormat : fractionalFormat).format(amountKurus / 100);
}
