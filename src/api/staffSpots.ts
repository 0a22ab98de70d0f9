import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging } from './queryClient';
import { invalidateSpots, SPOTS_KEY } from './spots';

export type StaffSpot = Schemas['StaffSpot'];
export type SpotReport = Schemas['SpotReport'];

export function useStaffSpotsQuery(status: Schemas['SpotStatus'], query: string) {
  return useInfiniteQuery({
    queryKey: [SPOTS_KEY, 'staff', status, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/staff/spots', { query: { status, query, cursor }, signal }),
    ...cursorPaging,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useSpotReportsQuery() {
  return useInfiniteQuery({
    queryKey: [SPOTS_KEY, 'staff', 'reports'],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/staff/spot-reports', { query: { cursor }, signal }),
    ...cursorPaging,
    staleTime: 0,
  });
}

export function useSpotCountsQuery() {
  return useQuery({
    queryKey: [SPOTS_KEY, 'staff', 'counts'],
    queryFn: ({ signal }) => sendRequest('get', '/staff/spot-counts', { signal }),
    staleTime: 0,
  });
}

/** Also refetches after a failure, so that a spot that was edited or deleted meanwhile shows its current state. */
export function useReviewSpotMutation() {
  return useMutation({
    mutationFn: ({ id, review }: { id: string; review: RequestBody<'post', '/staff/spots/{id}/review'> }) =>
      sendRequest('post', '/staff/spots/{id}/review', { path: { id }, body: review }),
    onSettled: invalidateSpots,
  });
}

export function useResolveReportMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('delete', '/staff/spot-reports/{id}', { path: { id } }),
    onSuccess: invalidateSpots,
  });
}
