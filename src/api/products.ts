import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { sendRequest, type Schemas } from './client';
import { HOME_KEY } from './home';
import { cursorPaging, queryClient } from './queryClient';
import type { paths } from './schema';

export type ProductSummary = Schemas['ProductSummary'];
export type ProductDetail = Schemas['ProductDetail'];
export type ProductVariant = Schemas['ProductVariant'];
export type ProductCounts = Schemas['ProductCounts'];
export type FilterOptions = Schemas['FilterOptions'];
export type ProductCriteria = Omit<NonNullable<paths['/products']['get']['parameters']['query']>, 'cursor'>;
export type ProductSort = NonNullable<ProductCriteria['sort']>;
export type ProductFilters = Omit<ProductCriteria, 'query' | 'category' | 'sort'>;

const PRODUCTS_KEY = ['products'];
export const PRODUCT_LISTS_KEY = [...PRODUCTS_KEY, 'list'];
const FACET_STALE_TIME_MS = 5 * 60_000;

/** Refetches everything that shows a price or a stock, Home included. Call it after an order or a staff edit. */
export async function invalidateProducts(): Promise<void> {
  await Promise.all([PRODUCTS_KEY, HOME_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** The count of `category`, or the total without one. */
export function countProducts(counts: ProductCounts, category: ProductCriteria['category']): number {
  if (!category) return counts.total;
  return counts.categories.find((entry) => entry.category === category)?.count ?? 0;
}

const isEmpty = (filters: object) => Object.values(filters).every((value) => value === undefined);

/** Plain browsing is kept for offline use; searches and filtered lists are not. */
export function useProductsQuery(criteria: ProductCriteria) {
  const { category, sort, ...filters } = criteria;
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...PRODUCT_LISTS_KEY, criteria],
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/products', { query: { ...criteria, cursor: pageParam }, signal }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: isEmpty(filters) },
  });
}

export function useProductCountsQuery(filters: Omit<ProductCriteria, 'category' | 'sort'>) {
  return useQuery({
    queryKey: [...PRODUCTS_KEY, 'counts', filters],
    queryFn: ({ signal }) => sendRequest('get', '/catalog/counts', { query: filters, signal }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: isEmpty(filters) },
  });
}

export function useFilterOptionsQuery(category: ProductCriteria['category']) {
  return useQuery({
    queryKey: [...PRODUCTS_KEY, 'filterOptions', { category }],
    queryFn: ({ signal }) => sendRequest('get', '/catalog/filters', { query: { category }, signal }),
    staleTime: FACET_STALE_TIME_MS,
  });
}

export function useProductQuery(productId: string) {
  return useQuery({
    queryKey: [...PRODUCTS_KEY, 'detail', productId],
    queryFn: ({ signal }) => sendRequest('get', '/products/{id}', { path: { id: productId }, signal }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useRelatedProductsQuery(category: ProductDetail['category']) {
  return useQuery({
    queryKey: [...PRODUCTS_KEY, 'related', category],
    queryFn: ({ signal }) => sendRequest('get', '/products', { query: { category, inStock: 'true' }, signal }),
  });
}

const getSummaryKey = (productId: string) => ['productSummary', productId];

/** Lets Product Detail draw its image, title and price before its own request returns. */
export function cacheProductSummary(product: ProductSummary): void {
  queryClient.setQueryData(getSummaryKey(product.id), product);
}

export function useCachedProductSummary(productId: string) {
  return useQuery<ProductSummary>({ queryKey: getSummaryKey(productId), queryFn: skipToken }).data;
}
