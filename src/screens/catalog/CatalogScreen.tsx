import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useCachedProducts } from '../../api/cachedProducts';
import { useProductCountsQuery, useProductsQuery } from '../../api/products';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import type { TabScreenProps } from '../../lib/navigation';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { EmptyShopState } from '../shared/EmptyShopState';
import { HeaderActions } from '../shared/HeaderActions';
import { OfflineBanner } from '../shared/OfflineBanner';
import { ActiveFilterChips } from './ActiveFilterChips';
import { BuilderButton } from './BuilderButton';
import { CategoryChips } from './CategoryChips';
import { listActiveFilters } from './filters';
import { FilterSheet } from './FilterSheet';
import { OfflineResults } from './OfflineResults';
import { ProductGrid } from './ProductGrid';
import { SortButton } from './SortButton';
import { useCatalogCriteria } from './useCatalogCriteria';

export function CatalogScreen({ route: { params } }: TabScreenProps<'Catalog'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const searchRef = useRef<TextInput>(null);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { searchText, category, sort, filters, updateState, resetState } = useCatalogCriteria(params);
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const criteria = { ...filters, query, category, sort };
  const productsQuery = useProductsQuery(criteria);
  const countsQuery = useProductCountsQuery({ ...filters, query });
  const cachedProducts = useCachedProducts();
  const hasServerResults = productsQuery.data !== undefined && !productsQuery.isPlaceholderData;
  const activeFilters = listActiveFilters(t, filters);
  const isNarrowed = Boolean(query ?? category) || activeFilters.length > 0;

  useEffect(() => {
    if (params?.focus !== 'search') return;
    // A native input ignores `focus` until its tab is attached to the window.
    const frame = requestAnimationFrame(() => searchRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [params]);

  const noMatchesState = (
    <EmptyState illustration="emptySearch" title={t('catalog.noProducts')} message={t('catalog.noProductsHint')}>
      {query && countsQuery.data?.total ? (
        <Button label={t('catalog.searchAllCategories')} onPress={() => updateState({ category: undefined })} />
      ) : (
        <Button label={t('catalog.showAllProducts')} onPress={resetState} />
      )}
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader title={t('catalog.title')}>
        <BuilderButton />
        <HeaderActions />
      </TabHeader>
      <Row gap={spacing.sm} style={styles.toolbar}>
        <SearchField
          ref={searchRef}
          value={searchText}
          onChangeText={(text) => updateState({ searchText: text })}
          placeholder={t('catalog.search')}
          style={styles.search}
        />
        <SortButton
          sort={sort}
          isCompact={searchText !== '' || isLargeText}
          onChange={(nextSort) => updateState({ sort: nextSort })}
        />
        <IconButton
          icon="options-outline"
          label={
            activeFilters.length > 0
              ? t('catalog.filters.activeButton', { count: activeFilters.length })
              : t('catalog.filters.title')
          }
          badgeCount={activeFilters.length}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      <CategoryChips
        counts={cachedProducts && countsQuery.isPlaceholderData ? undefined : countsQuery.data}
        isLoading={countsQuery.isPending && !cachedProducts}
        selectedCategory={category}
        onSelect={(nextCategory) => updateState({ category: nextCategory })}
      />
      <ActiveFilterChips
        activeFilters={activeFilters}
        onChange={(nextFilters) => updateState({ filters: nextFilters })}
      />
      {cachedProducts && !hasServerResults ? (
        <OfflineResults cachedProducts={cachedProducts} criteria={criteria} onReset={resetState} />
      ) : (
        <>
          {productsQuery.data && <OfflineBanner message={t('catalog.offlineCached')} />}
          <ProductGrid
            criteriaKey={JSON.stringify(criteria)}
            query={productsQuery}
            emptyState={isNarrowed ? noMatchesState : <EmptyShopState />}
          />
        </>
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          query={query}
          category={category}
          initialFilters={filters}
          cachedProducts={cachedProducts}
          onApply={(nextFilters) => updateState({ filters: nextFilters })}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  search: { flex: 1 },
});
