import type { ImageReference } from '../components/RemoteImage';
import { createPersistedStore } from './createPersistedStore';

export const MAX_LINE_QUANTITY = 10;
const MAX_LINE_COUNT = 50;

/** A variant as it was when added, so that Cart can render before the quote arrives and while offline. */
interface CartItem {
  variantId: string;
  productId: string;
  /** The brand and the product title. */
  title: string;
  variantLabel: string;
  /** The price that the shopper last saw. Cart marks the line when the quote differs. */
  unitPriceKurus: number;
  image: ImageReference | null;
}

export interface CartLine extends CartItem {
  qty: number;
}

export const useCartStore = createPersistedStore<{ lines: CartLine[]; couponId: string | null }>({
  name: 'cart',
  scope: 'user',
  initialState: { lines: [], couponId: null },
});

export const useCartItemCount = () => useCartStore((state) => state.lines.reduce((sum, line) => sum + line.qty, 0));

export function findLine<Line extends { variantId: string }>(lines: Line[] | undefined, variantId: string) {
  return lines?.find((line) => line.variantId === variantId);
}

function updateLines(update: (lines: CartLine[]) => CartLine[]): void {
  useCartStore.setState(({ lines }) => ({ lines: update(lines) }));
}

/** Adds one unit. Returns false, and changes nothing, when the line is at `stock` or a limit of the cart is reached. */
export function addToCart(item: CartItem, stock: number): boolean {
  const { lines } = useCartStore.getState();
  const existingLine = findLine(lines, item.variantId);
  const newLine = { ...item, qty: (existingLine?.qty ?? 0) + 1 };
  if (newLine.qty > Math.min(stock, MAX_LINE_QUANTITY)) return false;
  if (!existingLine && lines.length >= MAX_LINE_COUNT) return false;

  useCartStore.setState({
    lines: existingLine ? lines.map((line) => (line === existingLine ? newLine : line)) : [...lines, newLine],
  });
  return true;
}

export function setLineQuantity(variantId: string, qty: number): void {
  updateLines((lines) => lines.map((line) => (line.variantId === variantId ? { ...line, qty } : line)));
}

/** Returns the function that restores the line at its index. */
export function removeLine(removedLine: CartLine): () => void {
  const excludeLine = (lines: CartLine[]) => lines.filter((line) => line.variantId !== removedLine.variantId);
  const index = useCartStore.getState().lines.indexOf(removedLine);
  updateLines(excludeLine);

  return () =>
    updateLines((lines) => {
      const otherLines = excludeLine(lines);
      return [...otherLines.slice(0, index), removedLine, ...otherLines.slice(index)];
    });
}

export function selectCoupon(couponId: string | null): void {
  useCartStore.setState({ couponId });
}

/** Records that the shopper has seen the prices of `quotedLines`. */
export function acceptPrices(quotedLines: Pick<CartLine, 'variantId' | 'unitPriceKurus'>[]): void {
  updateLines((lines) =>
    lines.map((line) => ({ ...line, unitPriceKurus: (findLine(quotedLines, line.variantId) ?? line).unitPriceKurus })),
  );
}

/** Subtracts the ordered units, so that anything added while the payment was open stays in the cart. */
export function removeOrderedUnits(orderedLines: Pick<CartLine, 'variantId' | 'qty'>[]): void {
  updateLines((lines) =>
    lines
      .map((line) => ({ ...line, qty: line.qty - (findLine(orderedLines, line.variantId)?.qty ?? 0) }))
      .filter((line) => line.qty > 0),
  );
}
