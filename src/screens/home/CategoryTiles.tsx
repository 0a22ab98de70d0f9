import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { CATEGORIES, CATEGORY_STYLES, type Category } from '../../constants/categories';
import { radii, spacing } from '../../constants/theme';

export const TILE_SIZE = { width: 74, height: 72 };

export function CategoryTiles({ onSelect }: { onSelect: (category: Category) => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {CATEGORIES.map((category) => (
        <AnimatedPressable key={category} onPress={() => onSelect(category)} style={[cardStyle, styles.tile]}>
          <IconCircle isFilled size={36} {...CATEGORY_STYLES[category]} />
          <AppText variant="tagLabel">{t(`catalog.categories.${category}`)}</AppText>
        </AnimatedPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginBottom: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  tile: {
    minWidth: TILE_SIZE.width,
    minHeight: TILE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.thumbnail,
  },
});
