import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { sendRequest, type Schemas } from './client';
import { cursorPaging } from './queryClient';

export type Slot = Schemas['BuilderSlot'];
export type BoardPart = Schemas['BoardPart'];
export type Setup = Schemas['Setup'];

export interface RiderAnswers {
  shoeSize: number;
  terrain: Schemas['Terrain'];
  budgetKurus?: number;
}

const BUILDER_KEY = ['builder'];
// Every tap makes a new key, and every answer holds prices and stock, so none is kept for long.
const SHORT_CACHING = { staleTime: 0, gcTime: 5 * 60 * 1000 };

/** Both parameters are comma-separated, as in a shared link. */
export function useSetupQuery(query: { variantIds: string; omittedHardware?: string }) {
  return useQuery({
    queryKey: [...BUILDER_KEY, 'setup', query],
    queryFn: ({ signal }) => sendRequest('get', '/builder/setup', { query, signal }),
    placeholderData: keepPreviousData,
    ...SHORT_CACHING,
  });
}

export function useBuilderOptionsQuery(slot: Slot, variantIds: string) {
  return useInfiniteQuery({
    queryKey: [...BUILDER_KEY, 'options', slot, variantIds],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/builder/options', { query: { slot, variantIds, cursor }, signal }),
    ...cursorPaging,
    ...SHORT_CACHING,
  });
}

export function useSuggestionQuery(query: RiderAnswers) {
  return useQuery({
    queryKey: [...BUILDER_KEY, 'suggestion', query],
    queryFn: ({ signal }) => sendRequest('get', '/builder/suggestion', { query, signal }),
    ...SHORT_CACHING,
  });
}

export function useSpotSuggestionQuery(spotId: string) {
  return useQuery({
    queryKey: [...BUILDER_KEY, 'spotSuggestion', spotId],
    queryFn: ({ signal }) => sendRequest('get', '/spots/{id}/suggestion', { path: { id: spotId }, signal }),
    ...SHORT_CACHING,
  });
}

/** The Builder screen's parameters that open `setup`. */
export const getSetupParams = (setup: Setup) => ({ variantIds: setup.parts.map((part) => part.variantId).join(',') });
