import { z } from 'zod';
import { variants } from './tables.ts';

const createDimensionField = (min: number, max: number) => z.int().min(min).max(max).nullable();

export const dimensionsSchema = z
  .object({
    deckWidthMils: createDimensionField(5000, 12_000),
    axleWidthMils: createDimensionField(5000, 12_000),
    gripWidthMils: createDimensionField(5000, 14_000),
    boltLengthMils: createDimensionField(500, 3000),
    wheelDiameterMm: createDimensionField(40, 110),
    wheelHardnessA: createDimensionField(70, 110),
    riserHeightMils: createDimensionField(50, 1000),
  })
  .meta({ id: 'Dimensions', description: 'A mil is 0.001 inch. Hardness is on the Shore A scale.' });

export type Dimensions = z.output<typeof dimensionsSchema>;

export const dimensionColumns = {
  deckWidthMils: variants.deckWidthMils,
  axleWidthMils: variants.axleWidthMils,
  gripWidthMils: variants.gripWidthMils,
  boltLengthMils: variants.boltLengthMils,
  wheelDiameterMm: variants.wheelDiameterMm,
  wheelHardnessA: variants.wheelHardnessA,
  riserHeightMils: variants.riserHeightMils,
};

export const FILTER_DIMENSIONS = [
  'deckWidthMils',
  'axleWidthMils',
  'gripWidthMils',
  'wheelDiameterMm',
  'wheelHardnessA',
] as const;
