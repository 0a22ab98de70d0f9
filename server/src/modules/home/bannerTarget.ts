import { z } from 'zod';
import { createTextField, idField } from '../../http/fields.ts';
import { categorySchema } from '../catalog/schemas.ts';

export const bannerTargetSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('catalog') }),
    z.object({ type: z.literal('sale') }),
    z.object({ type: z.literal('builder') }),
    z.object({ type: z.literal('category'), category: categorySchema }),
    z.object({ type: z.literal('search'), query: createTextField(1, 100) }),
    z.object({ type: z.literal('product'), productId: idField }),
  ])
  .meta({ id: 'BannerTarget' });

export type BannerTarget = z.output<typeof bannerTargetSchema>;
