import { useState } from 'react';
import type { ProductFilters, ProductSort } from '../../api/products';
import { CATEGORIES, type Category } from '../../constants/categories';

type CatalogParams = TabRouteParams['Catalog'];

interface CatalogState {
  searchText: string;
  category: Category | undefined;
  sort: ProductSort;
  filters: ProductFilters;
}

const MAX_LINKED_QUERY_LENGTH = 60;

function createState(params: CatalogParams): CatalogState {
  return {
    searchText: params?.query?.slice(0, MAX_LINKED_QUERY_LENGTH) ?? '',
    category: CATEGORIES.find((category) => category === params?.category),
    sort: 'newest',
    filters: params?.onSale ? { onSale: 'true' } : {},
  };
}

/** What Catalog lists. Each navigation that brings `params`, from Home or a link, starts afresh from them. */
export function useCatalogCriteria(params: CatalogParams) {
  const [state, setState] = useState(() => createState(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setState(createState(params));
  }
  const updateState = (changes: Partial<CatalogState>) => setState((current) => ({ ...current, ...changes }));

  return { ...state, updateState, resetState: () => setState(createState(undefined)) };
}
