import type { TFunction } from 'i18next';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ProductSummary } from '../api/products';
import { MAX_FONT_SCALE, radii, spacing } from '../constants/theme';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { PriceText, usePriceLabel } from './PriceText';
import { RemoteImage } from './RemoteImage';
import { Tag } from './Tag';

export const LOW_STOCK_COUNT = 3;
export const COMPACT_CARD_WIDTH = 104;

interface ProductCardProps {
  product: ProductSummary;
  onPress: (product: ProductSummary) => void;
  /** The narrow card of a rail. Otherwise the card fills the width of its parent. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The most important of: sold out, discount, low stock, new. A compact card has room for the first two only. */
function getTag(t: TFunction, product: ProductSummary, isCompact?: boolean): ComponentProps<typeof Tag> | undefined {
  const { stock, priceKurus, previousPriceKurus, isNew } = product;
  // Rounding down never overstates a discount.
  const percent = previousPriceKurus ? Math.floor((100 * (previousPriceKurus - priceKurus)) / previousPriceKurus) : 0;

  if (stock === 0) return { label: t('catalog.soldOut'), variant: 'overlay' };
  if (percent > 0) return { label: t('catalog.price.discount', { percent }), variant: 'filled', accent: 'accentCoral' };
  if (isCompact) return undefined;
  if (stock <= LOW_STOCK_COUNT) return { label: t('catalog.lowStock', { count: stock }), variant: 'overlay' };
  return isNew ? { label: t('catalog.new'), variant: 'overlay' } : undefined;
}

export const ProductCard = memo(function ProductCard({ product, onPress, isCompact, style }: ProductCardProps) {
  const { t } = useTranslation();
  const { brand, title, image, priceKurus, previousPriceKurus, hasPriceRange } = product;
  const compactWidth = COMPACT_CARD_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const tag = getTag(t, product, isCompact);
  const label = [`${brand} ${title}`, usePriceLabel(product), tag?.label].filter(Boolean).join(', ');

  return (
    <AnimatedPressable
      aria-label={label}
      onPress={() => onPress(product)}
      style={[isCompact && { width: compactWidth }, style]}
    >
      <RemoteImage
        image={image}
        size="medium"
        style={[styles.image, isCompact && styles.compactImage, product.stock === 0 && styles.soldOutImage]}
      />
      {tag && (
        <View style={[styles.tagSlot, isCompact && styles.compactTagSlot]}>
          <Tag {...tag} />
        </View>
      )}
      <AppText variant="caption" color={isCompact ? 'textSecondary' : 'textMuted'} numberOfLines={1}>
        {isCompact ? title : brand}
      </AppText>
      {!isCompact && (
        <AppText numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <PriceText priceKurus={priceKurus} previousPriceKurus={previousPriceKurus} hasPriceRange={hasPriceRange} />
    </AnimatedPressable>
  );
});

const styles = StyleSheet.create({
  image: { aspectRatio: 1, marginBottom: spacing.sm, borderRadius: radii.card },
  compactImage: { marginBottom: 6, borderRadius: radii.thumbnail },
  soldOutImage: { opacity: 0.5 },
  tagSlot: { position: 'absolute', top: 10, left: 10, right: 10, flexDirection: 'row' },
  compactTagSlot: { top: 6, left: 6, right: 6 },
  title: { fontFamily: 'Manrope_600SemiBold', lineHeight: 20 },
});
