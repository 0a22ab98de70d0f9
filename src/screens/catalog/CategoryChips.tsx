import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ProductCounts } from '../../api/products';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { CATEGORIES, CATEGORY_STYLES, type Category } from '../../constants/categories';
import { spacing } from '../../constants/theme';

const SELECTED_CHIP_INSET = 120;

interface CategoryChipsProps {
  /** Without counts, as when offline, every category is offered. */
  counts: ProductCounts | undefined;
  isLoading: boolean;
  selectedCategory: Category | undefined;
  onSelect: (category: Category | undefined) => void;
}

export function CategoryChips({ counts, isLoading, selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Category, number>>>({});
  const selectedOffset = (selectedCategory && chipOffsets[selectedCategory]) ?? 0;

  // Home and links can select a category whose chip lies beyond the right edge.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0) });
  }, [selectedOffset]);

  if (isLoading) {
    return (
      <Row style={[styles.scroll, styles.row]}>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} width={96} height={36} />
        ))}
      </Row>
    );
  }
  if (counts?.total === 0 && !selectedCategory) return null;

  const getCount = (category: Category) =>
    counts && (counts.categories.find((entry) => entry.category === category)?.count ?? 0);
  const categories = CATEGORIES.filter((category) => category === selectedCategory || getCount(category) !== 0);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      <Chip
        icon="grid"
        label={t('common.all')}
        count={counts?.total}
        isSelected={!selectedCategory}
        onPress={() => onSelect(undefined)}
      />
      {categories.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
          }
        >
          <Chip
            {...CATEGORY_STYLES[category]}
            label={t(`catalog.categories.${category}`)}
            count={getCount(category)}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: spacing.xs },
  row: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs, overflow: 'hidden' },
});
