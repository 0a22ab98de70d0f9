import { z } from 'zod';
import { imageSchema } from '../media/schemas.ts';

export const favouriteIdsSchema = z
  .object({
    productIds: z.array(z.string()),
    spotIds: z.array(z.string()),
    restockVariantIds: z.array(z.string()),
  })
  .meta({ id: 'FavouriteIds' });

export const restockAlertSchema = z
  .object({
    id: z.string().meta({ description: 'The variant' }),
    productId: z.string(),
    title: z.string(),
    brand: z.string(),
    label: z.string(),
    image: z.union([imageSchema, z.null()]),
    priceKurus: z.int(),
  })
  .meta({ id: 'RestockAlert' });

export type FavouriteIds = z.output<typeof favouriteIdsSchema>;
export type RestockAlert = z.output<typeof restockAlertSchema>;
