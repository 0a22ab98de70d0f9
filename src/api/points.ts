import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { clearRedemptionKey, reserveRedemptionKey } from '../stores/redemption';
import { invalidateQuote } from './cart';
import { sendRequest, type Schemas } from './client';
import { cursorPaging, queryClient } from './queryClient';
import { CURRENT_USER_KEY, type User } from './session';

export type PointsSummary = Schemas['PointsSummary'];
export type PointsEntry = Schemas['PointsEntry'];
export type Reward = Schemas['Reward'];
export type Coupon = Schemas['Coupon'];

const POINTS_KEY = ['points'];

export const refreshPoints = () => queryClient.invalidateQueries({ queryKey: POINTS_KEY });

export function usePointsQuery() {
  return useQuery({
    queryKey: [...POINTS_KEY, 'summary'],
    async queryFn({ signal }) {
      const summary = await sendRequest('get', '/points', { signal });
      // Home and Profile read the balance from the current user.
      queryClient.setQueryData<User>(CURRENT_USER_KEY, (user) => user && { ...user, pointsBalance: summary.balance });
      return summary;
    },
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function usePointsHistoryQuery() {
  return useInfiniteQuery({
    queryKey: [...POINTS_KEY, 'history'],
    queryFn: ({ pageParam, signal }) => sendRequest('get', '/points/history', { query: { cursor: pageParam }, signal }),
    ...cursorPaging,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useRedeemMutation(kind: Reward['kind'], balance: number) {
  return useMutation({
    async mutationFn() {
      const idempotencyKey = await reserveRedemptionKey({ kind, balance });
      return sendRequest('post', '/points/redeem', { body: { kind, idempotencyKey } });
    },
    onSuccess() {
      clearRedemptionKey();
      void invalidateQuote();
    },
    onSettled: refreshPoints,
  });
}
