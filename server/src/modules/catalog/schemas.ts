import { z } from 'zod';
import { imageSchema } from '../media/schemas.ts';
import { CATEGORIES } from './categories.ts';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });

export const productSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    brand: z.string(),
    category: categorySchema,
    image: imageSchema.nullable(),
    priceKurus: z.int().meta({ description: 'The lowest current price among the variants' }),
    previousPriceKurus: z.int().nullable().meta({ description: 'The struck-through price during a sale' }),
    hasPriceRange: z.boolean(),
    stock: z.int().meta({ description: 'The sum over all variants' }),
    isNew: z.boolean(),
  })
  .meta({ id: 'ProductSummary' });

export type ProductSummary = z.output<typeof productSummarySchema>;
