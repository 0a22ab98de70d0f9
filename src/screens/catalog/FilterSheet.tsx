import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  countProducts,
  useFilterOptionsQuery,
  useProductCountsQuery,
  type ProductFilters,
  type ProductSummary,
} from '../../api/products';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Footnote } from '../../components/Footnote';
import { Row } from '../../components/Row';
import type { Category } from '../../constants/categories';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { SectionFallback } from '../shared/SectionFallback';
import { Sheet } from '../shared/Sheet';
import { FilterGroups } from './FilterGroups';
import { FLAG_FILTERS } from './filters';
import { listFilterOptions, searchProducts } from './offlineSearch';
import { PriceRangeFields } from './PriceRangeFields';
import { usePriceRange } from './usePriceRange';

interface FilterSheetProps {
  query: string | undefined;
  category: Category | undefined;
  initialFilters: ProductFilters;
  /** Set while offline; the options and the count then come from these. */
  cachedProducts: ProductSummary[] | undefined;
  onApply: (filters: ProductFilters) => void;
  onClose: () => void;
}

/** Edits a copy of the filters, and counts the products that applying it would list. */
export function FilterSheet({ query, category, initialFilters, cachedProducts, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(initialFilters);
  const priceRange = usePriceRange(initialFilters);
  const optionsQuery = useFilterOptionsQuery(category);
  const minPriceKurus = useDebouncedValue(priceRange.bounds.minPriceKurus);
  const maxPriceKurus = useDebouncedValue(priceRange.bounds.maxPriceKurus);
  const criteria = { ...choices, minPriceKurus, maxPriceKurus, query };
  const counts = useProductCountsQuery(criteria).data;
  const matchCount = cachedProducts
    ? searchProducts(cachedProducts, { ...criteria, category }).length
    : counts && countProducts(counts, category);
  const options = cachedProducts ? listFilterOptions(searchProducts(cachedProducts, { category })) : optionsQuery.data;

  function clearFilters() {
    setChoices({});
    priceRange.clearTexts();
  }

  function applyFilters() {
    if (!priceRange.validateTexts()) return;
    onApply({ ...choices, ...priceRange.bounds });
    onClose();
  }

  function getApplyLabel() {
    if (matchCount === undefined) return t('catalog.filters.apply');
    return matchCount === 0 ? t('catalog.noProducts') : t('catalog.filters.applyCount', { count: matchCount });
  }

  const footer = (
    <Row gap={spacing.sm}>
      <Button variant="secondary" label={t('catalog.filters.clear')} onPress={clearFilters} />
      <Button label={getApplyLabel()} isDisabled={matchCount === 0} onPress={applyFilters} style={styles.apply} />
    </Row>
  );

  return (
    <Sheet isOpen title={t('catalog.filters.title')} onClose={onClose} footer={footer}>
      <Row gap={spacing.sm}>
        {FLAG_FILTERS.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            icon={name === 'inStock' ? 'cube' : 'flame'}
            accent={name === 'inStock' ? 'accentLime' : 'accentCoral'}
            label={t(`catalog.filters.${name}`)}
            isSelected={choices[name] === 'true'}
            onPress={() => setChoices({ ...choices, [name]: choices[name] ? undefined : 'true' })}
          />
        ))}
      </Row>
      <PriceRangeFields priceRange={priceRange} options={options} />
      {options ? (
        <FilterGroups options={options} filters={choices} onChange={setChoices} />
      ) : (
        <SectionFallback query={optionsQuery} height={180} />
      )}
      {cachedProducts && <Footnote icon="cloud-offline-outline" text={t('catalog.filters.offlineHint')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1, paddingHorizontal: spacing.md },
});
