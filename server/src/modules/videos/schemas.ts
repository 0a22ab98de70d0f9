import { z } from 'zod';
import { createTextField, idField, timestampField } from '../../http/fields.ts';
import { pageQuery } from '../../http/pagination.ts';
import { productSummarySchema } from '../catalog/schemas.ts';
import { imageSchema } from '../media/schemas.ts';
import { spotSummarySchema } from '../spots/schemas.ts';
import { VIDEO_STATUSES } from './tables.ts';

const MAX_TAG_COUNT = 8;
const MAX_TAG_LENGTH = 24;
const MAX_PRODUCT_COUNT = 10;

/** "#Park Edit" becomes "park-edit". "I" becomes "i", not "ı": most trick names are English ("OLLIE"). */
const normalizeTag = (tag: string) =>
  tag
    .replace(/^#+\s*/, '')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll(/\s+/g, '-');

const tagField = createTextField(1, 250).transform(normalizeTag);
const isValidTag = (tag: string) => tag.length <= MAX_TAG_LENGTH && /^[\p{L}\p{N}_-]+$/u.test(tag);
const removeDuplicates = (values: string[]) => [...new Set(values)];

// Problems are reported on the list, because the form has one field for all tags.
const tagListField = z
  .array(tagField)
  .transform(removeDuplicates)
  .refine((tags) => tags.length <= MAX_TAG_COUNT, {
    error: `must have at most ${MAX_TAG_COUNT} tags`,
    params: { reason: 'too_many_tags' },
  })
  .refine((tags) => tags.every(isValidTag), {
    error: `each tag must have 1 to ${MAX_TAG_LENGTH} letters, digits, hyphens or underscores`,
    params: { reason: 'tag_invalid' },
  });

export const videoListQuery = pageQuery.extend({
  tag: tagField.optional(),
  spotId: idField.optional(),
  productId: idField.optional(),
});

export const videoLikeSchema = z.object({ isLiked: z.boolean(), likeCount: z.int() }).meta({ id: 'VideoLike' });

export const videoSummarySchema = z
  .object({
    id: idField,
    title: z.string(),
    tags: z.array(z.string()),
    poster: z.union([imageSchema, z.null()]),
    videoUrl: z.string().meta({ description: 'An MP4 with byte ranges, relative to the API address' }),
    shareUrl: z.string(),
    durationMs: z.int(),
    width: z.int(),
    height: z.int(),
    ...videoLikeSchema.shape,
    createdAt: timestampField,
  })
  .meta({ id: 'VideoSummary' });

export const videoSchema = z
  .object({
    ...videoSummarySchema.shape,
    spot: z.union([spotSummarySchema, z.null()]),
    products: z.array(productSummarySchema),
  })
  .meta({ id: 'Video' });

export const staffVideoSchema = z
  .object({
    ...videoSummarySchema.pick({
      id: true,
      title: true,
      tags: true,
      poster: true,
      durationMs: true,
      likeCount: true,
      createdAt: true,
    }).shape,
    status: z.enum(VIDEO_STATUSES),
    published: z.boolean(),
    spot: z.object({ id: idField, name: z.string() }).nullable(),
    products: z.array(z.object({ id: idField, title: z.string() })),
  })
  .meta({ id: 'StaffVideo' });

export const videoChangesSchema = z
  .object({
    title: createTextField(1, 80),
    tags: tagListField,
    published: z.boolean(),
    spotId: idField.nullable(),
    productIds: z.array(idField).max(MAX_PRODUCT_COUNT).transform(removeDuplicates),
  })
  .partial();

export const newVideoSchema = videoChangesSchema.required({ title: true }).extend({ mediaId: idField });

export type VideoListQuery = z.output<typeof videoListQuery>;
export type VideoLike = z.output<typeof videoLikeSchema>;
export type VideoSummary = z.output<typeof videoSummarySchema>;
export type Video = z.input<typeof videoSchema>;
export type StaffVideo = z.output<typeof staffVideoSchema>;
export type VideoChanges = z.output<typeof videoChangesSchema>;
export type NewVideo = z.output<typeof newVideoSchema>;
