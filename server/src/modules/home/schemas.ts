import { z } from 'zod';
import { clientIdField, createTextField, idField, timestampField, timestampInputField } from '../../http/fields.ts';
import { productSummarySchema } from '../catalog/schemas.ts';
import { imageSchema } from '../media/schemas.ts';
import { videoSummarySchema } from '../videos/schemas.ts';
import { bannerTargetSchema } from './bannerTarget.ts';

export const MAX_BANNER_COUNT = 20;

const bannerSchema = z
  .object({
    id: z.string(),
    image: imageSchema,
    eyebrow: z.string(),
    title: z.string(),
    subtitle: z.string(),
    target: bannerTargetSchema,
  })
  .meta({ id: 'Banner' });

export const homeSchema = z
  .object({
    banners: z.array(bannerSchema),
    newProducts: z.array(productSummarySchema),
    latestVideos: z.array(videoSummarySchema),
  })
  .meta({ id: 'Home' });

export const staffBannerSchema = bannerSchema
  .extend({
    englishEyebrow: z.string(),
    englishTitle: z.string(),
    englishSubtitle: z.string(),
    startsAt: timestampField,
    endsAt: timestampField.nullable(),
    status: z.enum(['live', 'scheduled', 'ended', 'target_unpublished']),
    targetProductTitle: z.string().nullable(),
  })
  .meta({ id: 'StaffBanner' });

export const staffBannerListSchema = z.object({ items: z.array(staffBannerSchema) });

const eyebrowField = createTextField(0, 24).default('');
const subtitleField = createTextField(0, 48).default('');
const MAX_TITLE_LENGTH = 32;

export const bannerInputSchema = z.object({
  imageId: idField,
  eyebrow: eyebrowField,
  title: createTextField(1, MAX_TITLE_LENGTH),
  subtitle: subtitleField,
  englishEyebrow: eyebrowField,
  englishTitle: createTextField(0, MAX_TITLE_LENGTH).default(''),
  englishSubtitle: subtitleField,
  target: bannerTargetSchema,
  startsAt: timestampInputField.optional().meta({ description: 'Defaults to now' }),
  endsAt: timestampInputField.nullable().default(null),
});

export const newBannerSchema = bannerInputSchema.extend({ id: clientIdField });

export const bannerOrderSchema = z.object({ ids: z.array(idField).min(1).max(MAX_BANNER_COUNT) });

export type StaffBanner = z.output<typeof staffBannerSchema>;
export type NewBanner = z.output<typeof newBannerSchema>;
export type BannerInput = z.output<typeof bannerInputSchema>;
