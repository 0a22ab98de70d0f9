import { ApiError } from '../../http/ApiError.ts';
import type { Dimensions } from './dimensions.ts';
import type { VariantInput } from './staffSchemas.ts';
import type { Variant } from './tables.ts';

function matchesVariant(variant: Variant, { id, label, priceKurus, dimensions = {} }: VariantInput): boolean {
  return (
    id === variant.id &&
    label === variant.label &&
    priceKurus === variant.regularPriceKurus &&
    Object.entries(dimensions).every(([name, value]) => value === variant[name as keyof Dimensions])
  );
}

/**
 * Throws 409 when saving `submittedVariants` would remove or overwrite a variant that was added or edited after the
 * editor read `loadedVariants`. A variant that already has its submitted values passes, so that a retry succeeds.
 */
export function assertNoLostUpdate(
  currentVariants: Variant[],
  loadedVariants: VariantInput[],
  submittedVariants: VariantInput[],
): void {
  const knownVariants = [...loadedVariants, ...submittedVariants];
  const changedVariant = currentVariants.find(
    (variant) => !knownVariants.some((known) => matchesVariant(variant, known)),
  );
  if (changedVariant) {
    throw new ApiError(409, 'variants_changed', `Variant ${changedVariant.id} differs from loadedVariants`);
  }
}
