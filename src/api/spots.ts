import { keepPreviousData, replaceEqualDeep, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/ApiError';
import type { MapPin } from '../services/MapServices';
import { useStoredPinsStore } from '../stores/spotPins';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging, queryClient } from './queryClient';

export type Spot = Schemas['Spot'];
export type SpotSummary = Schemas['SpotSummary'];
type NewSpot = RequestBody<'post', '/spots'>;
export type SpotEdit = RequestBody<'put', '/spots/{id}'>;

export interface SpotPin extends MapPin {
  province: string;
  thumbnail: { url: string };
}

export const SPOTS_KEY = 'spots';

/** Resolves once the spot queries are fresh. Other resources embed spots, so they are refetched too, but not awaited. */
export function invalidateSpots(): Promise<void> {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== SPOTS_KEY });
  return queryClient.invalidateQueries({ queryKey: [SPOTS_KEY] });
}

function toSpotPins(tuples: Schemas['SpotPinTuple'][]): SpotPin[] {
  return tuples.map(([id, type, lat, lng, name, province, revision]) => {
    return { id, type, lat, lng, name, province, thumbnail: { url: `/spots/${id}/thumbnails/${revision}` } };
  });
}

/** The phone's HTTP cache revalidates with the ETag, so an unchanged list is not downloaded again. */
async function fetchPins(signal: AbortSignal) {
  const response = await sendRequest('get', '/spot-pins', { signal });
  const storedPins = useStoredPinsStore.getState().pins;
  const pins = replaceEqualDeep(storedPins, response.pins);
  if (pins !== storedPins) useStoredPinsStore.setState({ pins });
  return pins;
}

export function useSpotPinsQuery() {
  return useQuery({
    queryKey: [SPOTS_KEY, 'pins'],
    queryFn: ({ signal }) => fetchPins(signal),
    select: toSpotPins,
    initialData: () => useStoredPinsStore.getState().pins,
    initialDataUpdatedAt: 0,
  });
}

export function useSpotQuery(id: string) {
  const query = useQuery({
    queryKey: [SPOTS_KEY, 'detail', id],
    queryFn: ({ signal }) => sendRequest('get', '/spots/{id}', { path: { id }, signal }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
  // The cached copy of a spot that was deleted or unpublished must not stay on screen.
  const isGone = hasErrorCode(query.error, 'not_found');
  return {
    data: isGone ? undefined : query.data,
    error: query.error,
    isFetchedAfterMount: query.isFetchedAfterMount,
    refetch: query.refetch,
  };
}

export function useSpotSearchQuery(query: string) {
  return useQuery({
    queryKey: [SPOTS_KEY, 'search', query],
    queryFn: ({ signal }) => sendRequest('get', '/spots', { query: { query }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function usePinCheckQuery(pin: RequestBody<'post', '/spot-pins/check'> | null) {
  return useQuery({
    queryKey: [SPOTS_KEY, 'pinCheck', pin],
    queryFn: ({ signal }) => pin && sendRequest('post', '/spot-pins/check', { body: pin, signal }),
    enabled: pin !== null,
  });
}

export function useOwnSpotsQuery() {
  return useInfiniteQuery({
    queryKey: [SPOTS_KEY, 'own'],
    queryFn: ({ pageParam: cursor, signal }) => sendRequest('get', '/me/spots', { query: { cursor }, signal }),
    ...cursorPaging,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useAddSpotMutation(asStaff: boolean) {
  return useMutation({
    mutationFn: (body: NewSpot) => sendRequest('post', asStaff ? '/staff/spots' : '/spots', { body }),
    onSuccess: () => void invalidateSpots(),
    meta: { hasInlineError: true },
  });
}

export function useEditSpotMutation(id: string, asStaff: boolean) {
  return useMutation({
    mutationFn: (body: SpotEdit) =>
      sendRequest('put', asStaff ? '/staff/spots/{id}' : '/spots/{id}', { path: { id }, body }),
    onSettled: () => void invalidateSpots(),
    meta: { hasInlineError: true },
  });
}

export function useDeleteSpotMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('delete', '/spots/{id}', { path: { id } }),
    onSuccess: invalidateSpots,
  });
}

export function useReportSpotMutation(id: string) {
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/spots/{id}/reports'>) =>
      sendRequest('post', '/spots/{id}/reports', { path: { id }, body }),
  });
}
