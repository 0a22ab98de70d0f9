import { z } from 'zod';
import { timestampField } from '../../http/fields.ts';
import { imageSchema } from '../media/schemas.ts';
import { CATEGORIES } from './categories.ts';
import { dimensionsSchema } from './dimensions.ts';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });

export const productSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    brand: z.string(),
    category: categorySchema,
    image: z.union([imageSchema, z.null()]),
    priceKurus: z.int().meta({ description: 'The lowest current price among the variants' }),
    previousPriceKurus: z.int().nullable().meta({ description: 'The struck-through price during a sale' }),
    hasPriceRange: z.boolean(),
    stock: z.int().meta({ description: 'The sum over all variants' }),
    isNew: z.boolean(),
  })
  .meta({ id: 'ProductSummary' });

const productVariantSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    priceKurus: z.int(),
    previousPriceKurus: z.int().nullable(),
    stock: z.int(),
    earnedPoints: z.int(),
    hasFreeShipping: z.boolean(),
    dimensions: dimensionsSchema,
  })
  .meta({ id: 'ProductVariant' });

export const productDetailSchema = productSummarySchema
  .pick({ id: true, title: true, brand: true, category: true })
  .extend({
    description: z.string(),
    images: z.array(imageSchema),
    variants: z.array(productVariantSchema),
    shareUrl: z.string(),
    sale: z.object({ startsAt: timestampField, endsAt: timestampField }).nullable(),
  })
  .meta({ id: 'ProductDetail' });

export const productCountsSchema = z
  .object({ total: z.int(), categories: z.array(z.object({ category: categorySchema, count: z.int() })) })
  .meta({ id: 'ProductCounts' });

export const filterOptionsSchema = z
  .object({
    brands: z.array(z.string()),
    sizes: z.array(z.string()),
    minPriceKurus: z.int().nullable(),
    maxPriceKurus: z.int().nullable(),
    deckWidthMils: z.array(z.int()),
    axleWidthMils: z.array(z.int()),
    gripWidthMils: z.array(z.int()),
    wheelDiameterMm: z.array(z.int()),
    wheelHardnessA: z.array(z.int()),
  })
  .meta({ id: 'FilterOptions' });

export type ProductDetail = z.output<typeof productDetailSchema>;
export type ProductSummary = z.output<typeof productSummarySchema>;
