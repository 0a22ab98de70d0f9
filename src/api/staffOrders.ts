import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { invalidateOrders } from './orders';
import { cursorPaging, queryClient } from './queryClient';
import type { paths } from './schema';

export type StaffOrder = Schemas['StaffOrder'];
export type StaffOrderSummary = Schemas['StaffOrderSummary'];
export type StaffRefund = Schemas['StaffRefund'];
export type UnknownCharge = Schemas['UnknownCharge'];
export type OrderReturn = Schemas['Return'];
export type BoardFilter = NonNullable<NonNullable<paths['/staff/orders']['get']['parameters']['query']>['filter']>;
export type Shipment = RequestBody<'put', '/staff/orders/{id}/shipment'>;
type Transition = RequestBody<'post', '/staff/orders/{id}/transitions'>;
type ReturnDecision = RequestBody<'post', '/staff/orders/{id}/returns/{returnId}/decision'>;

const STAFF_ORDERS_KEY = ['staff', 'orders'];
const getStaffOrderKey = (id: string) => [...STAFF_ORDERS_KEY, 'detail', id];
const POLL_INTERVAL_MS = 15_000;
const REFUND_POLL_INTERVAL_MS = 3000;

export const refreshStaffOrders = () => queryClient.invalidateQueries({ queryKey: STAFF_ORDERS_KEY });

/** The server is still sending this refund to the card. */
export const isRefundInProgress = ({ method, status }: StaffRefund) =>
  method === 'card' && (status === 'pending' || status === 'submitted');

/** Shoppers and colleagues change orders while a screen is open. A covered screen and a background app do not poll. */
const usePollInterval = () => useIsFocused() && POLL_INTERVAL_MS;

export function useBoardOrdersQuery(filter: BoardFilter, searchText: string) {
  return useInfiniteQuery({
    queryKey: [...STAFF_ORDERS_KEY, 'list', filter, searchText],
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/staff/orders', {
        query: { filter, query: searchText || undefined, cursor: pageParam },
        signal,
      }),
    ...cursorPaging,
    // An earlier list is never shown again, because its cards would offer stale actions.
    gcTime: 0,
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });
}

export function useBoardCountsQuery() {
  return useQuery({
    queryKey: [...STAFF_ORDERS_KEY, 'counts'],
    queryFn: ({ signal }) => sendRequest('get', '/staff/orders/counts', { signal }),
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });
}

export function useStaffOrderQuery(id: string) {
  const pollInterval = usePollInterval();
  return useQuery({
    queryKey: getStaffOrderKey(id),
    queryFn: ({ signal }) => sendRequest('get', '/staff/orders/{id}', { path: { id }, signal }),
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.refunds.some(isRefundInProgress) ? REFUND_POLL_INTERVAL_MS : pollInterval,
  });
}

interface MutationOptions<Input> {
  /** Unlike a callback of `mutate`, this also runs when the change unmounts the calling component. */
  onChanged?: (input: Input) => void;
  hasInlineError?: boolean;
}

/** A refused change also refetches, so that acting on a stale card shows the order's current state. */
function useStaffOrderMutation<Input = void>(
  mutationFn: (input: Input) => Promise<StaffOrder>,
  { onChanged, hasInlineError }: MutationOptions<Input> = {},
) {
  return useMutation({
    mutationFn,
    onSuccess(_order, input) {
      invalidateOrders();
      onChanged?.(input);
    },
    // The mutation stays pending until the screen shows the new state, which prevents a second press.
    onSettled: refreshStaffOrders,
    meta: { hasInlineError },
  });
}

const postTransition = (id: string, body: Transition) =>
  sendRequest('post', '/staff/orders/{id}/transitions', { path: { id }, body });

export const useTransitionMutation = (id: string, onChanged: () => void) =>
  useStaffOrderMutation((body: Transition) => postTransition(id, body), { onChanged });

/** Ships the order, or corrects the details of its shipment. */
export const useShipmentMutation = (id: string, isCorrection: boolean) =>
  useStaffOrderMutation(
    (shipment: Shipment) =>
      isCorrection
        ? sendRequest('put', '/staff/orders/{id}/shipment', { path: { id }, body: shipment })
        : postTransition(id, { status: 'shipped', ...shipment }),
    { hasInlineError: true },
  );

export const useReturnDecisionMutation = (
  id: string,
  returnId: string,
  onChanged: (decision: ReturnDecision) => void,
) =>
  useStaffOrderMutation(
    (body: ReturnDecision) =>
      sendRequest('post', '/staff/orders/{id}/returns/{returnId}/decision', { path: { id, returnId }, body }),
    { onChanged },
  );

export const useCompleteRefundMutation = (id: string, refundId: string, onChanged: () => void) =>
  useStaffOrderMutation(
    (iban: string | undefined) =>
      sendRequest('post', '/staff/orders/{id}/refunds/{refundId}/complete', { path: { id, refundId }, body: { iban } }),
    { onChanged, hasInlineError: true },
  );

export const useRetryRefundMutation = (id: string, refundId: string) =>
  useStaffOrderMutation(() =>
    sendRequest('post', '/staff/orders/{id}/refunds/{refundId}/retry', { path: { id, refundId } }),
  );

export const useChargeResolutionMutation = (id: string, attemptId: string, onChanged: () => void) =>
  useStaffOrderMutation(
    (isCharged: boolean) =>
      sendRequest('post', '/staff/orders/{id}/payments/{attemptId}/resolution', {
        path: { id, attemptId },
        body: { isCharged },
      }),
    { onChanged },
  );

export const useLateTransferMutation = (id: string, onChanged: () => void) =>
  useStaffOrderMutation(
    (amountKurus: number) =>
      sendRequest('post', '/staff/orders/{id}/late-transfer', { path: { id }, body: { amountKurus } }),
    { onChanged },
  );
