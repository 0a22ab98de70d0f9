import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useClientId } from '../lib/useClientId';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging, queryClient, type Page } from './queryClient';

export type StaffProduct = Schemas['StaffProduct'];
export type StaffVariant = Schemas['StaffVariant'];
export type ProductBody = RequestBody<'post', '/staff/products'>;
export type SaleBody = RequestBody<'put', '/staff/products/{id}/sale'>;
export type StockChangeBody = RequestBody<'post', '/staff/variants/{id}/stock-changes'>;

export const PRODUCT_FILTERS = ['published', 'low_stock', 'on_sale', 'draft', 'archived'] as const;
type ProductFilter = (typeof PRODUCT_FILTERS)[number];

const STAFF_PRODUCTS_KEY = ['staffProducts'];
const getProductKey = (productId: string) => [...STAFF_PRODUCTS_KEY, 'detail', productId];

export const refreshStaffProducts = () => queryClient.invalidateQueries({ queryKey: STAFF_PRODUCTS_KEY });

export function useStaffProductsQuery(criteria: { query?: string; status?: ProductFilter }) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...STAFF_PRODUCTS_KEY, 'list', criteria],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/staff/products', { query: { ...criteria, cursor }, signal }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** Dropped with its last screen, so that a form never starts from an old copy. */
export function useStaffProductQuery(productId: string) {
  return useQuery({
    queryKey: getProductKey(productId),
    queryFn: ({ signal }) => sendRequest('get', '/staff/products/{id}', { path: { id: productId }, signal }),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Gives each item the string `id` that a list needs as its key. */
function addListKeys<Item>(
  data: InfiniteData<Page<Item>>,
  getKey: (item: Item) => string,
): InfiniteData<Page<Omit<Item, 'id'> & { id: string }>> {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => ({ ...item, id: getKey(item) })),
  }));
  return { ...data, pages };
}

export function useStockHistoryQuery(variantId: string) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...STAFF_PRODUCTS_KEY, 'stockHistory', variantId],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/staff/variants/{id}/stock-changes', { path: { id: variantId }, query: { cursor }, signal }),
    select: (data) => addListKeys(data, (change) => String(change.id)),
    staleTime: 0,
  });
}

export function usePriceHistoryQuery(variantId: string) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...STAFF_PRODUCTS_KEY, 'priceHistory', variantId],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest('get', '/staff/variants/{id}/prices', { path: { id: variantId }, query: { cursor }, signal }),
    select: (data) => addListKeys(data, (period) => period.startsAt),
    staleTime: 0,
  });
}

/** Only the fields that differ from `initialBody`, so that saving keeps what a colleague changed in the others. */
function toProductChanges(initialBody: ProductBody, body: ProductBody): Partial<ProductBody> {
  const isChanged = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(initialBody[name as keyof ProductBody]);
  return Object.fromEntries(Object.entries(body).filter(isChanged));
}

function useProductMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<StaffProduct>) {
  return useMutation({
    mutationFn,
    meta: { hasInlineError: true },
    onSuccess: (product) => queryClient.setQueryData(getProductKey(product.id), product),
    // A product appears in most resources. A request that failed on the way back may also have been applied.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useCreateProductMutation() {
  const id = useClientId();
  return useProductMutation((body: ProductBody) => sendRequest('post', '/staff/products', { body: { ...body, id } }));
}

/** `initialBody` is the form's body for `loadedProduct`, before any edit. */
export const useUpdateProductMutation = (loadedProduct: StaffProduct, initialBody: ProductBody) =>
  useProductMutation((body: ProductBody) => {
    const changes = toProductChanges(initialBody, body);
    return sendRequest('patch', '/staff/products/{id}', {
      path: { id: loadedProduct.id },
      body: changes.variants ? { ...changes, loadedVariants: loadedProduct.variants } : changes,
    });
  });

export const useSaveSaleMutation = (id: string) =>
  useProductMutation((body: SaleBody) => sendRequest('put', '/staff/products/{id}/sale', { path: { id }, body }));

export const useEndSaleMutation = (id: string) =>
  useProductMutation(() => sendRequest('delete', '/staff/products/{id}/sale', { path: { id } }));

export function useChangeStockMutation(variantId: string) {
  const idempotencyKey = useClientId();
  return useProductMutation((body: StockChangeBody) =>
    sendRequest('post', '/staff/variants/{id}/stock-changes', {
      path: { id: variantId },
      body: { ...body, idempotencyKey },
    }),
  );
}
