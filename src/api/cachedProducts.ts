import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsOffline } from './connectivity';
import { HOME_KEY, type Home } from './home';
import { PRODUCT_LISTS_KEY, type ProductSummary } from './products';
import { queryClient, type Page } from './queryClient';

type ProductPages = InfiniteData<Page<ProductSummary>>;

/** The products of Home and of every list in the cache, in the order of the "newest" lists where they appear in one. */
function listCachedProducts(): ProductSummary[] {
  const home = queryClient.getQueryState<Home>(HOME_KEY);
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: PRODUCT_LISTS_KEY })
    .map(({ queryKey, state }) => ({
      products: (state.data as ProductPages | undefined)?.pages.flatMap((page) => page.items) ?? [],
      updatedAt: state.dataUpdatedAt,
      isNewestFirst: (queryKey.at(-1) as { sort?: string }).sort === 'newest',
    }));
  lists.unshift({ products: home?.data?.newProducts ?? [], updatedAt: home?.dataUpdatedAt ?? 0, isNewestFirst: true });

  // A Map keeps a key's first position and its last value: the second group overwrites each price with the latest.
  const orderedLists = [
    ...lists.filter((list) => list.isNewestFirst),
    ...lists.sort((first, second) => first.updatedAt - second.updatedAt),
  ];
  const products = orderedLists.flatMap((list) => list.products);
  return [...new Map(products.map((product) => [product.id, product])).values()];
}

/** The products that the phone has already loaded. Undefined while online, and when there are none. */
export function useCachedProducts(): ProductSummary[] | undefined {
  const isOffline = useIsOffline();
  const { data } = useQuery({
    queryKey: ['cachedProducts'],
    queryFn: listCachedProducts,
    enabled: isOffline,
    staleTime: 0,
  });
  return isOffline && data?.length ? data : undefined;
}
