import { keepPreviousData, skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging, queryClient } from './queryClient';

export type Order = Schemas['Order'];
export type OrderSummary = Schemas['OrderSummary'];
export type DocumentsRequest = RequestBody<'post', '/orders/documents'>;
export type ReturnRequest = RequestBody<'post', '/orders/{id}/returns'>;
type OrderPayments = Pick<Order, 'lastPayment' | 'refunds'>;

export const ORDERS_KEY = ['orders'];
const getOrderKey = (orderId: string | null) => [...ORDERS_KEY, 'detail', orderId];

const PAYMENT_POLL_INTERVAL_MS = 1500;

/** The card is being charged, and the result is not known yet. */
export const isPaymentAuthorizing = (order?: OrderPayments | null) => order?.lastPayment?.status === 'authorizing';

export const hasLateTransfer = (order: OrderPayments) => order.refunds.some(({ reason }) => reason === 'late_transfer');

/** False where "unpaid" would mislead, because money may have arrived that does not pay the order. */
export const isPaymentStatusShown = (order: OrderPayments) => !isPaymentAuthorizing(order) && !hasLateTransfer(order);

export function invalidateOrders(): void {
  void queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
}

export function cacheOrder(order: Order): void {
  queryClient.setQueryData(getOrderKey(order.id), order);
}

export function useOrdersQuery() {
  return useInfiniteQuery({
    queryKey: [...ORDERS_KEY, 'list'],
    queryFn: ({ pageParam, signal }) => sendRequest('get', '/orders', { query: { cursor: pageParam }, signal }),
    ...cursorPaging,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** Polls while `isPolling` is set or a payment of the order is being confirmed. */
export function useOrderQuery(orderId: string | null, { isPolling = false } = {}) {
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn:
      orderId === null
        ? skipToken
        : ({ signal }) => sendRequest('get', '/orders/{id}', { path: { id: orderId }, signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => (isPolling || isPaymentAuthorizing(state.data)) && PAYMENT_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** The texts accepted with the order of that id, or those of an order that is about to be placed. */
export function useOrderDocumentsQuery(source: string | DocumentsRequest) {
  return useQuery({
    queryKey: ['orderDocuments', source],
    queryFn: ({ signal }) =>
      typeof source === 'string'
        ? sendRequest('get', '/orders/{id}/documents', { path: { id: source }, signal })
        : sendRequest('post', '/orders/documents', { body: source, signal }),
    // A preview also depends on the address, the prices and the language, which are not part of the key.
    gcTime: 0,
  });
}

export function useReturnQuoteQuery(orderId: string, lines: ReturnRequest['lines']) {
  return useQuery({
    queryKey: ['returnQuote', orderId, lines],
    queryFn: ({ signal }) =>
      sendRequest('post', '/orders/{id}/returns/quote', { path: { id: orderId }, body: { lines }, signal }),
    enabled: lines.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** A refused change also refetches, because its usual cause is that the order has changed on the server. */
function useOrderMutation<Body>(mutationFn: (body: Body) => Promise<Order>) {
  return useMutation({
    mutationFn,
    onSuccess: cacheOrder,
    onSettled: invalidateOrders,
    meta: { hasInlineError: true },
  });
}

export function useCancelOrderMutation(id: string) {
  return useOrderMutation((refundIban: string | undefined) =>
    sendRequest('post', '/orders/{id}/cancel', { path: { id }, body: { refundIban } }),
  );
}

export function useRefundAccountMutation(id: string) {
  return useOrderMutation((iban: string) =>
    sendRequest('put', '/orders/{id}/refund-account', { path: { id }, body: { iban } }),
  );
}

export function useRequestReturnMutation(id: string) {
  return useOrderMutation((body: ReturnRequest) => sendRequest('post', '/orders/{id}/returns', { path: { id }, body }));
}
