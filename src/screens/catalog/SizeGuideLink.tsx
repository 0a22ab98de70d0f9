import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductVariant } from '../../api/products';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { DIMENSION_NAMES } from '../../lib/dimensions';
import { SizeGuideSheet } from './SizeGuideSheet';

/** Opens the guide to the dimensions of `variants`. Empty when they have none. */
export function SizeGuideLink({ variants }: { variants: ProductVariant[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const dimensionNames = DIMENSION_NAMES.filter((name) => variants.some((variant) => variant.dimensions[name]));
  if (dimensionNames.length === 0) return null;

  return (
    <>
      <AnimatedPressable
        aria-label={t('catalog.product.whichSize')}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      >
        <Icon name="help-circle-outline" size={16} color="textSecondary" />
        <AppText variant="chipLabel" color="textSecondary">
          {t('catalog.product.whichSize')}
        </AppText>
      </AnimatedPressable>
      <SizeGuideSheet isOpen={isOpen} dimensionNames={dimensionNames} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
