import { i18n } from '../../i18n/i18n';
import { formatKurus } from '../../lib/money';
import { confirmAction } from '../../stores/overlays';

export interface PriceChange {
  label: string;
  fromKurus: number;
  toKurus: number;
}

/** A cut of more than half is often a missing digit. Shoppers could order at it, and it stays in the price history. */
export async function confirmPriceCuts(changes: PriceChange[]): Promise<boolean> {
  const cut = changes.find(({ fromKurus, toKurus }) => toKurus < Math.floor(fromKurus / 2));
  if (!cut) return true;
  return confirmAction({
    title: i18n.t('staffProducts.priceCut.title'),
    message: i18n.t('staffProducts.priceCut.body', {
      label: cut.label,
      price: formatKurus(cut.toKurus),
      regular: formatKurus(cut.fromKurus),
    }),
    confirmLabel: i18n.t('staffProducts.priceCut.confirm'),
    cancelLabel: i18n.t('staffProducts.priceCut.cancel'),
  });
}
