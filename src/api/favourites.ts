import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/session';
import { sendRequest, type Schemas } from './client';
import { cursorPaging, queryClient } from './queryClient';

type FavouriteIds = Schemas['FavouriteIds'];
type FavouriteList = keyof FavouriteIds;

const FAVOURITES_KEY = ['favourites'];
const FAVOURITE_IDS_KEY = [...FAVOURITES_KEY, 'ids'];

const ITEM_PATHS = {
  productIds: '/me/favourites/products/{id}',
  spotIds: '/me/favourites/spots/{id}',
  restockVariantIds: '/me/restock-alerts/{id}',
} as const;

/** False for a guest. A change re-renders only the callers whose answer differs. */
export function useIsFavourite(list: FavouriteList, id: string): boolean {
  const { data } = useQuery({
    queryKey: FAVOURITE_IDS_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/me/favourites', { signal }),
    select: (ids) => ids[list].includes(id),
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
  });
  return data ?? false;
}

interface FavouriteChange {
  list: FavouriteList;
  id: string;
  isSaved: boolean;
}

function applyChange({ list, id, isSaved }: FavouriteChange): void {
  queryClient.setQueryData<FavouriteIds>(FAVOURITE_IDS_KEY, (ids) => {
    const otherIds = ids?.[list].filter((savedId) => savedId !== id) ?? [];
    return ids && { ...ids, [list]: isSaved ? [...otherIds, id] : otherIds };
  });
}

/** Shows the change at once. The shared scope sends the requests in order, so the last tap wins. */
export function useSetFavouriteMutation() {
  return useMutation({
    mutationKey: FAVOURITES_KEY,
    scope: { id: 'favourites' },
    mutationFn: ({ list, id, isSaved }: FavouriteChange) =>
      sendRequest(isSaved ? 'put' : 'delete', ITEM_PATHS[list], { path: { id } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: FAVOURITE_IDS_KEY });
      applyChange(change);
    },
    onError: (_error, change) => applyChange({ ...change, isSaved: !change.isSaved }),
    onSettled() {
      const isLastPending = queryClient.isMutating({ mutationKey: FAVOURITES_KEY }) === 1;
      if (isLastPending) void queryClient.invalidateQueries({ queryKey: FAVOURITES_KEY });
    },
  });
}

export function useFavouriteProductsQuery() {
  return useInfiniteQuery({
    queryKey: [...FAVOURITES_KEY, 'products'],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/me/favourites/products', { query: { cursor }, signal }),
    meta: { isPersisted: true },
    ...cursorPaging,
  });
}

export function useFavouriteSpotsQuery() {
  return useInfiniteQuery({
    queryKey: [...FAVOURITES_KEY, 'spots'],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/me/favourites/spots', { query: { cursor }, signal }),
    meta: { isPersisted: true },
    ...cursorPaging,
  });
}

export function useRestockAlertsQuery() {
  return useInfiniteQuery({
    queryKey: [...FAVOURITES_KEY, 'restockAlerts'],
    queryFn: ({ pageParam: cursor, signal }) => sendRequest('get', '/me/restock-alerts', { query: { cursor }, signal }),
    meta: { isPersisted: true },
    ...cursorPaging,
  });
}
