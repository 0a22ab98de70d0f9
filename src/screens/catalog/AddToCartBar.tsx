import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductDetail } from '../../api/products';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../constants/theme';
import { triggerHaptic } from '../../lib/haptics';
import { addToCart } from '../../stores/cart';
import { showErrorToast, showToast } from '../../stores/overlays';
import type { VariantSelection } from './useVariantSelection';

interface AddToCartBarProps {
  product: ProductDetail;
  selection: VariantSelection;
  onMissingSelection: () => void;
}

export function AddToCartBar({ product, selection, onMissingSelection }: AddToCartBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedVariant, pricedVariant, isSoldOut, requireSelection } = selection;

  function addSelectedVariant() {
    if (!selectedVariant) {
      triggerHaptic('error');
      requireSelection();
      onMissingSelection();
      return;
    }
    const item = {
      variantId: selectedVariant.id,
      productId: product.id,
      title: `${product.brand} ${product.title}`,
      variantLabel: selectedVariant.label,
      unitPriceKurus: selectedVariant.priceKurus,
      image: product.images[0] ?? null,
    };
    if (addToCart(item, selectedVariant.stock)) {
      showToast(t('catalog.product.added'), {
        label: t('catalog.product.viewCart'),
        onPress: () => navigation.navigate('Cart'),
      });
    } else {
      showErrorToast(t('catalog.product.quantityLimit'));
    }
  }

  if (isSoldOut) {
    return (
      <ActionBar>
        <Button isDisabled label={t('catalog.soldOut')} onPress={addSelectedVariant} />
      </ActionBar>
    );
  }
  return (
    <ActionBar isRow>
      <View style={styles.summary}>
        <AppText variant="label" numberOfLines={2}>
          {selectedVariant
            ? t('catalog.product.selected', { label: selectedVariant.label })
            : t('catalog.product.chooseOption')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(pricedVariant?.hasFreeShipping ? 'catalog.product.freeShipping' : 'catalog.product.vatIncluded')}
        </AppText>
      </View>
      <Button
        icon="bag-add-outline"
        label={t('catalog.product.addToCart')}
        onPress={addSelectedVariant}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  summary: { minWidth: 110, maxWidth: '38%' },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
