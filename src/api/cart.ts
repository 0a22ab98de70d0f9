import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { findLine, useCartStore, type CartLine } from '../stores/cart';
import { sendRequest, type Schemas } from './client';
import { queryClient } from './queryClient';

export type Quote = Schemas['Quote'];
export type PaymentMethod = Schemas['Order']['paymentMethod'];

const QUOTE_KEY = ['quote'];

/** The server's prices, stock, coupons and totals for the cart on this phone. */
export function useQuoteQuery(paymentMethod?: PaymentMethod) {
  const { lines, couponId } = useCartStore();
  const body = { lines: lines.map(({ variantId, qty }) => ({ variantId, qty })), couponId, paymentMethod };

  return useQuery({
    queryKey: [...QUOTE_KEY, body],
    queryFn: ({ signal }) => sendRequest('post', '/cart/quote', { body, signal }),
    placeholderData: keepPreviousData,
    // An earlier quote is never reused, because prices and stock can have changed since.
    staleTime: 0,
    gcTime: 0,
  });
}

export function invalidateQuote(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUOTE_KEY });
}

/** Whether `quote` has a stock problem, or a price other than the one the shopper last saw. */
export function hasCartChanged(lines: CartLine[], quote: Quote): boolean {
  return lines.some((line) => {
    const quotedLine = findLine(quote.lines, line.variantId);
    return quotedLine && (quotedLine.problem !== null || quotedLine.unitPriceKurus !== line.unitPriceKurus);
  });
}
