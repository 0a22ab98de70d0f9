import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductFilters } from '../../api/products';
import { translateErrorCode } from '../../i18n/errorMessages';
import { formatKurusInput, parseKurus } from '../../lib/parseKurus';

export const PRICE_BOUNDS = ['minPriceKurus', 'maxPriceKurus'] as const;
const MAX_BOUND_KURUS = 1_000_000_000;

type PriceBound = (typeof PRICE_BOUNDS)[number];
export type PriceRange = ReturnType<typeof usePriceRange>;

const formatBound = (kurus: number | undefined) => (kurus ? formatKurusInput(kurus) : '');

/** An empty field and 0 both mean no bound. */
function parseBound(text: string): { kurus?: number; error?: string } {
  const { kurus, problem } = parseKurus(text);
  if (!problem) return { kurus: Math.min(kurus, MAX_BOUND_KURUS) };
  return problem === 'required' || problem === 'amount_zero' ? {} : { error: translateErrorCode(problem) };
}

/** The two price fields. `bounds` holds only a valid range; errors appear once `validateTexts` has failed. */
export function usePriceRange(initialFilters: ProductFilters) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState({
    minPriceKurus: formatBound(initialFilters.minPriceKurus),
    maxPriceKurus: formatBound(initialFilters.maxPriceKurus),
  });
  const [showsErrors, setShowsErrors] = useState(false);

  const min = parseBound(texts.minPriceKurus);
  const max = parseBound(texts.maxPriceKurus);
  const isReversed = (min.kurus ?? 0) > (max.kurus ?? Infinity);
  const errors = { minPriceKurus: min.error, maxPriceKurus: isReversed ? t('catalog.filters.priceOrder') : max.error };

  function validateTexts(): boolean {
    setShowsErrors(true);
    return !errors.minPriceKurus && !errors.maxPriceKurus;
  }

  return {
    texts,
    bounds: { minPriceKurus: min.kurus, maxPriceKurus: isReversed ? undefined : max.kurus },
    errors: (showsErrors ? errors : {}) as Partial<typeof errors>,
    setText: (bound: PriceBound, text: string) => setTexts({ ...texts, [bound]: text }),
    clearTexts: () => setTexts({ minPriceKurus: '', maxPriceKurus: '' }),
    validateTexts,
  };
}
