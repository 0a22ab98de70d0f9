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
    variantId: z.string(),
    productId: z.string(),
    title: z.string(),
    brand: z.string(),
    label: z.string(),
    image: imageSchema.nullable(),
    priceKurus: z.int(),
  })
  .meta({ id: 'RestockAlert' });

export type FavouriteIds = z.output<typeof favouriteIdsSchema>;
export type RestockAlert = z.output<typeof restockAlertSchema>;
