import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductSummary, useProductsQuery } from '../../api/products';
import { Icon } from '../../components/Icon';
import { ProductCard } from '../../components/ProductCard';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { PagedList } from '../shared/PagedList';
import { useOpenProduct } from '../shared/useOpenProduct';

const HALF_COLUMN_GAP = 6;

interface ProductGridProps {
  /** Identifies what `query` lists. */
  criteriaKey: string;
  query: ReturnType<typeof useProductsQuery>;
  emptyState: ReactElement;
}

export function ProductGrid({ criteriaKey, query, emptyState }: ProductGridProps) {
  const openProduct = useOpenProduct();
  // While the next results load, the previous ones stay in place, dimmed. The new ones mount a list at its top.
  const [listKey, setListKey] = useState(criteriaKey);
  if (listKey !== criteriaKey && !query.isPlaceholderData) setListKey(criteriaKey);

  return (
    <View aria-busy={query.isPlaceholderData} style={[styles.grid, query.isPlaceholderData && styles.outdated]}>
      <PagedList
        key={listKey}
        query={query}
        numColumns={2}
        renderItem={({ item }) => <ProductCard product={item} onPress={openProduct} style={styles.cell} />}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
        skeleton={<GridSkeleton />}
        emptyState={query.isPlaceholderData ? <GridSkeleton /> : emptyState}
      />
    </View>
  );
}

/** The same grid for products that are already on the phone. */
export function CachedProductGrid({ products }: { products: ProductSummary[] }) {
  const openProduct = useOpenProduct();
  return (
    <FlashList
      data={products}
      keyExtractor={(product) => product.id}
      numColumns={2}
      renderItem={({ item }) => <ProductCard product={item} onPress={openProduct} style={styles.cell} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

function GridSkeleton() {
  return (
    <SkeletonGroup style={[styles.grid, styles.content, styles.skeletonGrid]}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={styles.skeletonColumn}>
          <View style={[styles.cell, styles.skeletonCell]}>
            <Skeleton radius={radii.card} style={styles.skeletonImage}>
              <Icon name="logo" size={40} color="track" />
            </Skeleton>
            <Skeleton width="28%" height={10} />
            <Skeleton width="76%" height={12} />
            <Skeleton width="38%" height={14} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  outdated: { opacity: 0.55 },
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.screen - HALF_COLUMN_GAP },
  cell: { marginHorizontal: HALF_COLUMN_GAP, marginBottom: spacing.lg },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  skeletonColumn: { width: '50%' },
  skeletonCell: { gap: spacing.sm },
  skeletonImage: { aspectRatio: 1, marginBottom: spacing.xs },
});
