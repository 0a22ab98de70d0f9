import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { ApiError, hasErrorCode } from '../lib/ApiError';
import { showErrorToast } from '../stores/overlays';
import { serializeCache } from './serializeCache';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the result on the phone, for an instant start and offline reading. */
    queryMeta: { isPersisted?: boolean };
    /** `hasInlineError` suppresses the error toast, for a screen that shows the failure itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient: QueryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (!mutation.meta?.hasInlineError) showErrorToast(error);
      // The server may have made the change before the response was lost, so the reconnect refetches.
      if (hasErrorCode(error, 'offline')) void markCacheStale();
    },
  }),
  defaultOptions: {
    // With networkMode "always", an offline request fails at once instead of pausing unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.status >= 500,
    },
    // With gcTime 0, a mutation's variables, such as card fields, leave memory with their screen.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'rampa.queryCache', serialize: serializeCache }),
  maxAge: CACHE_LIFETIME_MS,
  // The cache is a copy of server data, so a new app version refetches instead of migrating it.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // A query whose refetch failed still has its data, and stays readable offline.
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true &&
      query.state.data !== undefined &&
      Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME_MS,
    shouldDehydrateMutation: () => false,
  },
};

/** The stored cache can lag the user's last change, so a restored result is shown at once and refetched on first use. */
export const markCacheStale = () => queryClient.invalidateQueries({ refetchType: 'none' });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The paging options of every `useInfiniteQuery` over a `{ items, nextCursor }` route. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};
