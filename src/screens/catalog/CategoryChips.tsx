import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countProducts, type ProductCounts } from '../../api/products';
import { Chip, ChipRow } from '../../components/Chip';
import { Skeleton } from '../../components/Skeleton';
import { CATEGORIES, CATEGORY_STYLES, type Category } from '../../constants/categories';
import { spacing } from '../../constants/theme';

interface CategoryChipsProps {
  /** Without counts, as when offline, every category is offered. */
  counts: ProductCounts | undefined;
  isLoading: boolean;
  selectedCategory: Category | undefined;
  onSelect: (category: Category | undefined) => void;
}

export function CategoryChips({ counts, isLoading, selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();

  if (isLoading) {
    return (
      <ChipRow style={styles.row}>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} width={96} height={36} />
        ))}
      </ChipRow>
    );
  }
  if (counts?.total === 0 && !selectedCategory) return null;

  const getCount = (category: Category) => counts && countProducts(counts, category);
  const categories = CATEGORIES.filter((category) => category === selectedCategory || getCount(category) !== 0);

  return (
    <ChipRow style={styles.row}>
      <Chip
        icon="grid"
        label={t('common.all')}
        count={counts?.total}
        isSelected={!selectedCategory}
        onPress={() => onSelect(undefined)}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          {...CATEGORY_STYLES[category]}
          label={t(`catalog.categories.${category}`)}
          count={getCount(category)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
});
