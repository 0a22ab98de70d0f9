import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductDetail, ProductVariant } from '../../api/products';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldFrame';
import { LOW_STOCK_COUNT } from '../../components/ProductCard';
import { Row } from '../../components/Row';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { triggerHaptic } from '../../lib/haptics';
import { SizeGuideLink } from './SizeGuideLink';
import type { VariantSelection } from './useVariantSelection';

function getTitleKey({ category, variants }: ProductDetail) {
  if (variants.some(({ dimensions }) => dimensions.deckWidthMils ?? dimensions.axleWidthMils)) return 'width';
  return category === 'apparel' ? 'size' : 'option';
}

export function VariantPicker({ product, selection }: { product: ProductDetail; selection: VariantSelection }) {
  const { t } = useTranslation();
  const { selectedVariant, isSoldOut, isSelectionMissing, selectVariant } = selection;
  const title = t(`catalog.product.${getTitleKey(product)}`);

  return (
    <View style={styles.picker}>
      <Row style={styles.titleRow}>
        <AppText variant="label">{title}</AppText>
        {selectedVariant || isSoldOut ? (
          <StockStatus stock={selectedVariant?.stock ?? 0} />
        ) : (
          <SizeGuideLink variants={product.variants} />
        )}
      </Row>
      <Row role="radiogroup" aria-label={title} gap={spacing.sm} style={styles.options}>
        {product.variants.map((variant) => (
          <VariantOption
            key={variant.id}
            variant={variant}
            isSelected={variant.id === selectedVariant?.id}
            onSelect={selectVariant}
          />
        ))}
      </Row>
      <FieldError message={isSelectionMissing ? t('catalog.product.chooseOptionFirst') : undefined} />
    </View>
  );
}

function StockStatus({ stock }: { stock: number }) {
  const { t } = useTranslation();

  function describeStock() {
    if (stock === 0) return { color: 'accentCoral', text: t('catalog.soldOut') } as const;
    if (stock <= LOW_STOCK_COUNT)
      return { color: 'accentMustard', text: t('catalog.lowStock', { count: stock }) } as const;
    return { color: 'accentLime', text: t('catalog.inStock', { count: stock }) } as const;
  }

  const { color, text } = describeStock();
  return (
    <Row gap={6}>
      <View style={[styles.stockDot, { backgroundColor: colors[color] }]} />
      <AppText variant="tagLabel" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

interface VariantOptionProps {
  variant: ProductVariant;
  isSelected: boolean;
  onSelect: (variant: ProductVariant) => void;
}

function VariantOption({ variant, isSelected, onSelect }: VariantOptionProps) {
  const { t } = useTranslation();
  const isSoldOut = variant.stock === 0;
  const availableColor = isSelected ? 'onAccent' : 'textPrimary';

  function handlePress() {
    triggerHaptic('selection');
    onSelect(variant);
  }

  return (
    <AnimatedPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={isSoldOut ? `${variant.label}, ${t('catalog.soldOut')}` : variant.label}
      disabled={isSoldOut}
      onPress={handlePress}
      style={[styles.option, isSelected && styles.selectedOption, isSoldOut && styles.soldOutOption]}
    >
      <AppText
        variant={isSoldOut ? 'chipLabel' : 'price'}
        color={isSoldOut ? 'textMuted' : availableColor}
        align="center"
        style={isSoldOut && styles.struckLabel}
      >
        {variant.label}
      </AppText>
      {isSoldOut && (
        <AppText variant="tabLabel" color="textMuted">
          {t('catalog.soldOut')}
        </AppText>
      )}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 10 },
  // As tall as the link, so that the options stay in place when the stock replaces it.
  titleRow: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'space-between', marginTop: -spacing.md, marginBottom: -10 },
  options: { flexWrap: 'wrap' },
  option: {
    minWidth: '23%',
    maxWidth: '100%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.textPrimary },
  soldOutOption: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.background },
  struckLabel: { textDecorationLine: 'line-through' },
  stockDot: { width: 6, height: 6, borderRadius: radii.full },
});
