import { z } from 'zod';
import { idField } from '../../http/fields.ts';
import { pageQuery } from '../../http/pagination.ts';
import { dimensionsSchema } from '../catalog/dimensions.ts';
import { imageSchema } from '../media/schemas.ts';

export const SLOTS = ['deck', 'trucks', 'wheels', 'bearings', 'grip'] as const;
const HARDWARE_KINDS = ['bolts', 'risers'] as const;
const MAX_BUDGET_KURUS = 100_000_000;

const slotSchema = z.enum(SLOTS).meta({ id: 'BuilderSlot' });
const hardwareKindSchema = z.enum(HARDWARE_KINDS).meta({ id: 'HardwareKind' });
const terrainSchema = z.enum(['street', 'park', 'mixed', 'rough']).meta({ id: 'Terrain' });

const fitSchema = z
  .object({
    level: z.enum(['fits', 'warning', 'mismatch', 'unknown']),
    reason: z.enum([
      'deck_narrow',
      'deck_standard',
      'deck_wide',
      'axle_matches',
      'axle_slightly_narrow',
      'axle_slightly_wide',
      'axle_too_narrow',
      'axle_too_wide',
      'wheels_soft',
      'wheels_medium',
      'wheels_hard',
      'wheels_clear_deck',
      'wheels_need_risers',
      'bearings_standard',
      'grip_covers_deck',
      'grip_too_narrow',
      'deck_not_chosen',
      'dimension_missing',
    ]),
  })
  .meta({ id: 'Fit' });

const partSchema = z.object({
  variantId: z.string(),
  productId: z.string(),
  title: z.string(),
  brand: z.string(),
  label: z.string(),
  priceKurus: z.int(),
  previousPriceKurus: z.int().nullable(),
  stock: z.int(),
  image: z.union([imageSchema, z.null()]),
  undersideImage: z.union([imageSchema, z.null()]),
  dimensions: dimensionsSchema,
});

const boardPartSchema = partSchema.extend({ slot: slotSchema, fit: fitSchema }).meta({ id: 'BoardPart' });

export const builderOptionSchema = z
  .object({
    id: z.string().meta({ description: 'The product' }),
    bestVariant: boardPartSchema.meta({ description: 'The variant that fits the other parts best' }),
    variants: z.array(boardPartSchema).meta({ description: "The product's variants that are in stock" }),
  })
  .meta({ id: 'BuilderOption' });

const hardwareSchema = z
  .object({
    kind: hardwareKindSchema,
    minSizeMils: z.int().meta({ description: 'The bolt length or riser height that the board needs' }),
    part: z.union([partSchema, z.null()]).meta({ description: 'Null when no such size is in stock' }),
    isIncluded: z.boolean(),
  })
  .meta({ id: 'SetupHardware' });

export const setupSchema = z
  .object({
    parts: z.array(boardPartSchema).meta({ description: 'At most one per slot, in assembly order' }),
    hardware: z.array(hardwareSchema),
    unavailableVariantIds: z.array(z.string()).meta({ description: 'Requested ids that are no longer sold' }),
    cartVariantIds: z.array(z.string()).meta({ description: 'The parts and included hardware that are in stock' }),
    totalKurus: z.int().meta({ description: 'One of each of cartVariantIds, without delivery charges' }),
    earnedPoints: z.int(),
    shareUrl: z.string(),
  })
  .meta({ id: 'Setup' });

const suggestionSchema = z
  .object({
    setup: setupSchema,
    terrain: terrainSchema,
    isDeckIdeal: z.boolean().meta({ description: 'False when the nearest width in stock was used' }),
    areWheelsIdeal: z.boolean().meta({ description: 'False when stock or the budget forced other wheels' }),
    overBudgetKurus: z.int().meta({ description: '0 when the set-up is within the budget' }),
  })
  .meta({ id: 'Suggestion' });

export const suggestionResponseSchema = z.object({
  suggestion: z
    .union([suggestionSchema, z.null()])
    .meta({ description: 'Null when the stock holds no complete, compatible set-up' }),
});

const createListField = <Item extends z.ZodType<string, string>>(item: Item, maxCount: number) =>
  z
    .string()
    .max(maxCount * 40)
    .optional()
    .transform((value = '') => value.split(',').filter(Boolean))
    .pipe(z.array(item).max(maxCount))
    .meta({ description: 'Comma-separated' });

const variantIdsField = createListField(idField, 10);

export const setupQuery = z.object({
  variantIds: variantIdsField,
  omittedHardware: createListField(z.enum(HARDWARE_KINDS), HARDWARE_KINDS.length),
});

export const optionsQuery = pageQuery.extend({ slot: slotSchema, variantIds: variantIdsField });

export const suggestionQuery = z.object({
  shoeSize: z.coerce.number().int().min(20).max(55).meta({ description: 'EU size' }),
  terrain: terrainSchema,
  budgetKurus: z.coerce.number().int().min(1).max(MAX_BUDGET_KURUS).optional(),
});

export type Slot = z.output<typeof slotSchema>;
export type HardwareKind = z.output<typeof hardwareKindSchema>;
export type Terrain = z.output<typeof terrainSchema>;
export type Fit = z.output<typeof fitSchema>;
export type Part = z.output<typeof partSchema>;
export type BoardPart = z.output<typeof boardPartSchema>;
export type BuilderOption = z.output<typeof builderOptionSchema>;
export type Hardware = z.output<typeof hardwareSchema>;
export type Setup = z.output<typeof setupSchema>;
export type SuggestionResponse = z.output<typeof suggestionResponseSchema>;
export type SetupQuery = z.output<typeof setupQuery>;
export type OptionsQuery = z.output<typeof optionsQuery>;
export type SuggestionQuery = z.output<typeof suggestionQuery>;
