import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Setup } from '../../api/builder';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { triggerHaptic } from '../../lib/haptics';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { openStep, SLOTS, useBuilderDraftStore } from '../../stores/builderDraft';
import { addToCart, findLine, useCartStore } from '../../stores/cart';
import { confirmAction, showErrorToast } from '../../stores/overlays';
import { SetupTotal } from './SetupTotal';

/** Adds one unit of each of `variantIds`. Returns false when the cart's line limit left some part out. */
function addPartsToCart({ parts, hardware }: Setup, variantIds: string[]): boolean {
  const results = [...parts, ...hardware.flatMap((item) => item.part ?? [])]
    .filter((part) => variantIds.includes(part.variantId))
    .map(({ variantId, productId, brand, title, label, priceKurus, image, stock }) =>
      addToCart(
        { variantId, productId, title: `${brand} ${title}`, variantLabel: label, unitPriceKurus: priceKurus, image },
        stock,
      ),
    );
  return results.every(Boolean);
}

interface BuilderActionBarProps {
  setup: Setup;
  /** `setup` describes the draft before its last change. */
  isOutdated: boolean;
  /** The request that would replace the outdated `setup` failed. */
  hasError: boolean;
}

export function BuilderActionBar({ setup, isOutdated, hasError }: BuilderActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { selection, step } = useBuilderDraftStore();
  const cartLines = useCartStore((state) => state.lines);
  const missingIds = setup.cartVariantIds.filter((variantId) => !findLine(cartLines, variantId));
  const hasPartsInCart = missingIds.length < setup.cartVariantIds.length;
  const isInCart = !isOutdated && hasPartsInCart && missingIds.length === 0;

  const confirmRemainingParts = () =>
    confirmAction({
      title: t('builder.duplicatesTitle'),
      message: t('builder.duplicatesBody'),
      confirmLabel: t('builder.addRemaining'),
    });

  async function handleAddToCart() {
    if (hasPartsInCart && !(await confirmRemainingParts())) return;
    if (addPartsToCart(setup, missingIds)) triggerHaptic('success');
    else showErrorToast(t('builder.cartLimitReached'));
    navigation.navigate('Cart');
  }

  if (step === 'review') {
    return (
      <ActionBar isRow>
        <SetupTotal setup={setup} isOutdated={isOutdated} />
        <Button
          label={t(isInCart ? 'builder.viewCart' : 'builder.addToCart')}
          isDisabled={setup.cartVariantIds.length === 0 || hasError}
          isLoading={isOutdated && !hasError}
          onPress={() => (isInCart ? navigation.navigate('Cart') : void handleAddToCart())}
          style={styles.button}
        />
      </ActionBar>
    );
  }

  const nextStep = SLOTS.slice(SLOTS.indexOf(step) + 1).find((slot) => !selection[slot]) ?? 'review';
  const isChosen = selection[step] !== undefined;
  return (
    <ActionBar isRow>
      <SetupTotal setup={setup} isOutdated={isOutdated} />
      <Button
        label={isChosen ? t(`builder.next.${nextStep}`) : t('builder.skip')}
        variant={isChosen ? 'primary' : 'secondary'}
        trailingIcon={isLargeText ? undefined : 'arrow-forward'}
        onPress={() => openStep(nextStep)}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 12 },
});
