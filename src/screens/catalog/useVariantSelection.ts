import { useState } from 'react';
import type { ProductVariant } from '../../api/products';
import type { Price } from '../../components/PriceText';

export type VariantSelection = ReturnType<typeof useVariantSelection>;

/** Only a sole in-stock variant is preselected, so that nobody orders a size by default. */
export function useVariantSelection(variants: ProductVariant[]) {
  const [chosenId, setChosenId] = useState<string>();
  const [isRequired, setIsRequired] = useState(false);
  const availableVariants = variants.filter((variant) => variant.stock > 0);
  const selectedVariant =
    !chosenId && availableVariants.length === 1
      ? availableVariants[0]
      : availableVariants.find((variant) => variant.id === chosenId);

  const cheapestVariant = [...variants].sort((left, right) => left.priceKurus - right.priceKurus)[0];
  const pricedVariant = selectedVariant ?? cheapestVariant;
  const price: Price | undefined = pricedVariant && {
    priceKurus: pricedVariant.priceKurus,
    previousPriceKurus: pricedVariant.previousPriceKurus,
    hasPriceRange: !selectedVariant && variants.some((variant) => variant.priceKurus > pricedVariant.priceKurus),
  };

  return {
    selectedVariant,
    /** The variant whose price and points are shown: the selected one, or else the cheapest. */
    pricedVariant,
    price,
    isSoldOut: availableVariants.length === 0,
    isSelectionMissing: isRequired && !selectedVariant,
    selectVariant: (variant: ProductVariant) => setChosenId(variant.id),
    requireSelection: () => setIsRequired(true),
  };
}
