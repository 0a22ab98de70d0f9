import { skipToken, useIsMutating, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/ApiError';
import { removeOrderedUnits, selectCoupon } from '../stores/cart';
import { createIdempotencyKey, recordOrderId, resetCheckout, useCheckoutStore } from '../stores/checkout';
import { useIsSignedIn } from '../stores/session';
import { sendRequest, type RequestBody } from './client';
import { cacheOrder, isPaymentAuthorizing, ORDERS_KEY, useOrderQuery, type Order } from './orders';
import { queryClient } from './queryClient';

export type OrderRequest = Omit<RequestBody<'post', '/orders'>, 'idempotencyKey'>;
export type CardDetails = RequestBody<'post', '/orders/{id}/payments'>;
type Address = Order['addressSnapshot'];

export const CHECKOUT_MUTATION_KEY = ['checkout'];

// Longer than the server's own timeout for iyzico, so that the server's reason arrives.
const PAYMENT_TIMEOUT_MS = 45_000;
const ADDRESS_FIELDS = ['fullName', 'phone', 'city', 'district', 'line', 'postalCode'] as const;

/** A card order is confirmed once it is paid; any other order as soon as it is placed. */
export function isOrderConfirmed({ status, paymentMethod }: Order): boolean {
  return status !== 'cancelled' && (status !== 'pending_payment' || paymentMethod !== 'card');
}

const isReplaceable = (order: Order) => !isOrderConfirmed(order) && !isPaymentAuthorizing(order);

const hasAddress = (order: Order, address: Address) =>
  ADDRESS_FIELDS.every((field) => order.addressSnapshot[field] === address[field]);

async function findOrderByKey(idempotencyKey: string): Promise<Order | null> {
  const [summary] = (await sendRequest('get', '/orders', { query: { idempotencyKey } })).items;
  if (!summary) return null;
  const order = await sendRequest('get', '/orders/{id}', { path: { id: summary.id } });
  cacheOrder(order);
  recordOrderId(idempotencyKey, order.id);
  return order;
}

async function sendOrder(request: OrderRequest, idempotencyKey: string): Promise<Order> {
  const order = await sendRequest('post', '/orders', { body: { ...request, idempotencyKey } });
  cacheOrder(order);
  recordOrderId(idempotencyKey, order.id);
  return order;
}

/** Returns null when the key belongs to an unpaid or cancelled order that a new order must replace. */
async function resendOrder(request: OrderRequest, address: Address, idempotencyKey: string): Promise<Order | null> {
  try {
    const order = await sendOrder(request, idempotencyKey);
    // An edited address keeps its id, so the server sees an unchanged request.
    const isOutdated = order.status === 'cancelled' || !hasAddress(order, address);
    return isOutdated && isReplaceable(order) ? null : order;
  } catch (error) {
    if (!hasErrorCode(error, 'idempotency_key_reused')) throw error;
    const order = await findOrderByKey(idempotencyKey);
    return order && isReplaceable(order) ? null : order;
  }
}

/** Always tries the stored key first, so that neither a lost response nor a payment retry creates a second order. */
export async function placeOrder(request: OrderRequest, address: Address): Promise<Order> {
  const { idempotencyKey } = useCheckoutStore.getState();
  const earlierOrder = idempotencyKey === null ? null : await resendOrder(request, address, idempotencyKey);
  return earlierOrder ?? sendOrder(request, await createIdempotencyKey());
}

export function startCardPayment(orderId: string, body: CardDetails) {
  return sendRequest('post', '/orders/{id}/payments', { path: { id: orderId }, body, timeout: PAYMENT_TIMEOUT_MS });
}

/** The order that was placed from the current cart, until its checkout is complete. */
export function useCheckoutOrder(): Order | undefined {
  const isSignedIn = useIsSignedIn();
  const orderId = useCheckoutStore((state) => state.orderId);
  return useOrderQuery(isSignedIn ? orderId : null).data;
}

/** Looks for the order of a request that got no response: at start, on reconnect and on return to the foreground. */
export function useLostOrderLookup(): void {
  const isSignedIn = useIsSignedIn();
  const isSubmitting = useIsMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
  const unresolvedKey = useCheckoutStore((state) => (state.orderId === null ? state.idempotencyKey : null));

  useQuery({
    queryKey: [...ORDERS_KEY, 'byKey', unresolvedKey],
    queryFn: unresolvedKey === null ? skipToken : () => findOrderByKey(unresolvedKey),
    enabled: isSignedIn && !isSubmitting && unresolvedKey !== null,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Takes a confirmed order's units out of the cart. Does nothing for an order that was not placed from this cart. */
export function completeCheckout(order: Order): void {
  if (useCheckoutStore.getState().orderId !== order.id) return;
  removeOrderedUnits(order.lines);
  selectCoupon(null);
  resetCheckout();
  // An order changes stock, coupons, pending points and the order list.
  void queryClient.invalidateQueries();
}
