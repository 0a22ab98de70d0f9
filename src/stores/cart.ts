import type { ImageReference } from '../components/RemoteImage';
import { createPersistedStore } from './createPersistedStore';

export const MAX_LINE_QUANTITY = 10;

/** A variant as it was when added, so that Cart can render before the quote arrives and while offline. */
export interface CartItem {
  variantId: string;
  productId: string;
  /** The brand and the product title. */
  title: string;
  variantLabel: string;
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

/** Adds one unit. Returns false, and changes nothing, when the line is already at `stock` or the quantity limit. */
export function addToCart(item: CartItem, stock: number): boolean {
  const { lines } = useCartStore.getState();
  const existingLine = lines.find((line) => line.variantId === item.variantId);
  const newLine = { ...item, qty: (existingLine?.qty ?? 0) + 1 };
  if (newLine.qty > Math.min(stock, MAX_LINE_QUANTITY)) return false;

  useCartStore.setState({
    lines: existingLine ? lines.map((line) => (line === existingLine ? newLine : line)) : [...lines, newLine],
  });
  return true;
}
