import type { TFunction } from 'i18next';
import type { ProductFilters } from '../../api/products';
import { formatDimension } from '../../lib/dimensions';
import { formatKurus } from '../../lib/money';

export const FLAG_FILTERS = ['inStock', 'onSale'] as const;
export const DIMENSION_FILTERS = [
  'deckWidthMils',
  'axleWidthMils',
  'wheelDiameterMm',
  'wheelHardnessA',
  'gripWidthMils',
] as const;
export const VARIANT_FILTERS = [...DIMENSION_FILTERS, 'size'] as const;
const LIST_FILTERS = [...VARIANT_FILTERS, 'brand'] as const;

export type ListFilterName = (typeof LIST_FILTERS)[number];
export type FilterValue = string | number;

export const getSelectedValues = (filters: ProductFilters, name: ListFilterName): FilterValue[] => filters[name] ?? [];

export function toggleFilterValue(filters: ProductFilters, name: ListFilterName, value: FilterValue): ProductFilters {
  const values = getSelectedValues(filters, name);
  const nextValues = values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
  return { ...filters, [name]: nextValues.length > 0 ? nextValues : undefined };
}

export function formatFilterValue(name: ListFilterName, value: FilterValue): string {
  return name === 'brand' || name === 'size' ? String(value) : formatDimension(name, Number(value));
}

export interface ActiveFilter {
  key: string;
  label: string;
  /** The filters without this one. */
  remainingFilters: ProductFilters;
}

export function listActiveFilters(t: TFunction, filters: ProductFilters): ActiveFilter[] {
  const describeFilter = (name: keyof ProductFilters, label: string): ActiveFilter[] =>
    filters[name] === undefined ? [] : [{ key: name, label, remainingFilters: { ...filters, [name]: undefined } }];

  return [
    ...FLAG_FILTERS.flatMap((name) => describeFilter(name, t(`catalog.filters.${name}`))),
    ...LIST_FILTERS.flatMap((name) =>
      getSelectedValues(filters, name).map((value) => ({
        key: `${name}:${value}`,
        label: formatFilterValue(name, value),
        remainingFilters: toggleFilterValue(filters, name, value),
      })),
    ),
    ...describeFilter(
      'minPriceKurus',
      t('catalog.filters.priceFrom', { price: formatKurus(filters.minPriceKurus ?? 0) }),
    ),
    ...describeFilter(
      'maxPriceKurus',
      t('catalog.filters.priceUpTo', { price: formatKurus(filters.maxPriceKurus ?? 0) }),
    ),
  ];
}
