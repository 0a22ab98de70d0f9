import { createValidationError } from '../../http/ApiError.ts';
import type { CatalogVariant } from '../catalog/loadVariants.ts';
import { MAX_LINE_QTY, type CartLine, type QuoteLine } from './schemas.ts';

export function sumQtyByVariant(lines: CartLine[]): Map<string, number> {
  const qtyByVariantId = new Map<string, number>();
  for (const { variantId, qty } of lines) qtyByVariantId.set(variantId, (qtyByVariantId.get(variantId) ?? 0) + qty);
  return qtyByVariantId;
}

/** Sums the lines of each variant, and throws 400 when a sum exceeds MAX_LINE_QTY. */
export function mergeCartLines(lines: CartLine[]): CartLine[] {
  return [...sumQtyByVariant(lines)].map(([variantId, qty]) => {
    if (qty <= MAX_LINE_QTY) return { variantId, qty };
    const message = `qty of variant ${variantId} sums to ${qty}; the maximum is ${MAX_LINE_QTY}`;
    throw createValidationError([{ path: 'lines', reason: 'too_big', message }]);
  });
}

function findStockProblem(qty: number, stock: number): QuoteLine['problem'] {
  if (stock === 0) return 'out_of_stock';
  return qty > stock ? 'insufficient_stock' : null;
}

/** `reservedLines` are those of the order that this cart replaces; their quantities count as stock. */
export function priceCartLines(
  lines: CartLine[],
  variants: CatalogVariant[],
  reservedLines: CartLine[] = [],
): QuoteLine[] {
  const reservedQtyByVariantId = sumQtyByVariant(reservedLines);
  return lines.map(({ variantId, qty }) => {
    const variant = variants.find(({ id }) => id === variantId);
    const stock = variant?.isAvailable ? variant.stock + (reservedQtyByVariantId.get(variantId) ?? 0) : 0;
    const unitPriceKurus = variant?.priceKurus ?? 0;
    return {
      variantId,
      productId: variant?.productId ?? null,
      title: variant ? `${variant.brand} ${variant.title}` : '',
      variantLabel: variant?.label ?? '',
      image: variant?.image ?? null,
      qty,
      unitPriceKurus,
      lineTotalKurus: stock > 0 ? unitPriceKurus * qty : 0,
      stock,
      maxQty: Math.min(stock, MAX_LINE_QTY),
      problem: variant?.isAvailable ? findStockProblem(qty, stock) : 'unavailable',
    };
  });
}

/** The lines that cannot be ordered at the quantities and prices of `expectedLines`. */
export function findChangedLines(pricedLines: QuoteLine[], expectedLines: (CartLine & { unitPriceKurus: number })[]) {
  return pricedLines.flatMap(({ variantId, unitPriceKurus, stock, problem }) => {
    const hasPriceChanged = expectedLines.some(
      (line) => line.variantId === variantId && line.unitPriceKurus !== unitPriceKurus,
    );
    return problem || hasPriceChanged ? [{ variantId, reason: problem ?? 'price_changed', unitPriceKurus, stock }] : [];
  });
}

export type ChangedLine = ReturnType<typeof findChangedLines>[number];
