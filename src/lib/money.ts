/** Formats 1284 as "1.284". Intl is not used, because its output on Hermes varies with the device. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** Formats 129990 as "₺1.299,90", 245000 as "₺2.450" and -5000 as "−₺50". */
export function formatKurus(amountKurus: number): string {
  const absoluteKurus = Math.abs(amountKurus);
  const fractionKurus = absoluteKurus % 100;
  const fraction = fractionKurus === 0 ? '' : `,${String(fractionKurus).padStart(2, '0')}`;
  return `${amountKurus < 0 ? '−' : ''}₺${formatInteger(Math.floor(absoluteKurus / 100))}${fraction}`;
}
