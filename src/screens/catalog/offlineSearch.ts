import type { FilterOptions, ProductCriteria, ProductFilters, ProductSummary } from '../../api/products';
import { i18n } from '../../i18n/i18n';
import { foldText } from '../../lib/text';
import { VARIANT_FILTERS } from './filters';

const splitWords = (text: string) => foldText(text).split(/[\s()/"'’+&,-]+/);

function matchesQuery({ brand, title, category }: ProductSummary, query: string): boolean {
  const words = splitWords(`${brand} ${title} ${category} ${i18n.t(`catalog.categories.${category}`)}`);
  return splitWords(query).every((term) => words.some((word) => word.startsWith(term)));
}

function matchesCriteria(product: ProductSummary, criteria: ProductCriteria): boolean {
  const { query, category, brand, inStock, onSale, minPriceKurus, maxPriceKurus } = criteria;
  return (
    (!query || matchesQuery(product, query)) &&
    (!category || product.category === category) &&
    (!brand || brand.includes(product.brand)) &&
    (!inStock || product.stock > 0) &&
    (!onSale || product.previousPriceKurus !== null) &&
    product.priceKurus >= (minPriceKurus ?? 0) &&
    product.priceKurus <= (maxPriceKurus ?? Infinity)
  );
}

/** The offline counterpart of `GET /products`. A summary has no variants, so it ignores VARIANT_FILTERS. */
export function searchProducts(products: ProductSummary[], criteria: ProductCriteria): ProductSummary[] {
  const matches = products.filter((product) => matchesCriteria(product, criteria));
  if (criteria.sort === 'price_asc') return matches.sort((first, second) => first.priceKurus - second.priceKurus);
  if (criteria.sort === 'price_desc') return matches.sort((first, second) => second.priceKurus - first.priceKurus);
  return matches;
}

export const hasVariantFilter = (filters: ProductFilters) => VARIANT_FILTERS.some((name) => filters[name]);

/** The offline counterpart of `GET /catalog/filters`. */
export function listFilterOptions(products: ProductSummary[]): FilterOptions {
  return {
    brands: [...new Set(products.map((product) => product.brand))].sort((first, second) =>
      first.localeCompare(second, 'tr'),
    ),
    minPriceKurus: null,
    maxPriceKurus: null,
    sizes: [],
    deckWidthMils: [],
    axleWidthMils: [],
    gripWidthMils: [],
    wheelDiameterMm: [],
    wheelHardnessA: [],
  };
}
