import { z } from 'zod';
import { createTextField, idField, timestampField } from '../../http/fields.ts';
import { pageQuery } from '../../http/pagination.ts';
import { imageSchema } from '../media/schemas.ts';
import { REPORT_REASONS, SPOT_STATUSES, SPOT_TYPES, SURFACE_ROUGHNESSES } from './tables.ts';

const MAX_PHOTO_COUNT = 5;
const MAX_REVISION = 1_000_000_000;

export const spotTypeSchema = z.enum(SPOT_TYPES).meta({ id: 'SpotType' });
export const spotStatusSchema = z.enum(SPOT_STATUSES).meta({ id: 'SpotStatus' });
const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'SpotReportReason' });
const roughnessField = z.enum(SURFACE_ROUGHNESSES).nullable();
const revisionField = z.int().min(1).max(MAX_REVISION);

export const spotSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: spotTypeSchema,
    province: z.string(),
    lat: z.number(),
    lng: z.number(),
    roughness: roughnessField,
    coverImage: z.union([imageSchema, z.null()]),
  })
  .meta({ id: 'SpotSummary' });

export const spotSchema = z
  .object({
    ...spotSummarySchema.omit({ coverImage: true }).shape,
    description: z.string(),
    surfaceNotes: z.string(),
    photos: z.array(imageSchema),
    photoIds: z.array(z.string()),
    submitter: z.object({ id: z.string(), displayName: z.string() }).nullable(),
    status: spotStatusSchema,
    rejectReason: z.string().nullable(),
    revision: z.int(),
    shareUrl: z.string(),
    createdAt: timestampField,
  })
  .meta({ id: 'Spot' });

export const spotPinSchema = z
  .tuple([z.string(), spotTypeSchema, z.number(), z.number(), z.string(), z.string(), z.int()])
  .meta({ id: 'SpotPinTuple', description: '[id, type, lat, lng, name, province, revision]' });

const duplicateSpotSchema = z
  .object({ spot: spotSummarySchema, distanceMeters: z.int() })
  .meta({ id: 'DuplicateSpot' });

export const staffSpotSchema = z
  .object({ ...spotSchema.shape, duplicates: z.array(duplicateSpotSchema) })
  .meta({ id: 'StaffSpot' });

export const spotSearchQuery = pageQuery.extend({ query: createTextField(0, 100).optional() });

const positionFields = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

export const pinCheckInputSchema = z.object({
  ...positionFields,
  type: spotTypeSchema.optional(),
  spotId: idField.optional().meta({ description: 'The edited spot, which is not its own duplicate' }),
});

export const pinCheckSchema = z
  .object({ province: z.string(), duplicates: z.array(duplicateSpotSchema) })
  .meta({ id: 'PinCheck' });

const spotContentSchema = z.object({
  name: createTextField(3, 60),
  type: spotTypeSchema,
  description: createTextField(0, 500).default(''),
  surfaceNotes: createTextField(0, 200).default(''),
  roughness: roughnessField.default(null),
  ...positionFields,
  photoIds: z
    .array(idField)
    .min(1)
    .max(MAX_PHOTO_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id'),
});

export const newSpotSchema = spotContentSchema.extend({
  idempotencyKey: z.string().min(8).max(100).optional(),
});

export const spotEditSchema = spotContentSchema.extend({
  revision: revisionField.optional().meta({ description: 'The revision that the editor opened' }),
});

export const spotReviewSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('approved'),
    revision: revisionField.optional().meta({ description: 'The revision that the reviewer saw; defaults to 1' }),
  }),
  z.object({ status: z.literal('rejected'), rejectReason: createTextField(1, 300) }),
]);

export const newSpotReportSchema = z.object({ reason: reportReasonSchema, note: createTextField(0, 300).default('') });

export const spotReportSchema = z
  .object({
    id: z.string(),
    spot: spotSummarySchema,
    reporterName: z.string(),
    reason: reportReasonSchema,
    note: z.string(),
    createdAt: timestampField,
  })
  .meta({ id: 'SpotReport' });

export const blockedUserSchema = z
  .object({ id: z.string(), displayName: z.string(), blockedAt: timestampField })
  .meta({ id: 'BlockedUser' });

export type Spot = z.output<typeof spotSchema>;
export type SpotSummary = z.output<typeof spotSummarySchema>;
export type SpotPin = z.output<typeof spotPinSchema>;
export type DuplicateSpot = z.output<typeof duplicateSpotSchema>;
export type StaffSpot = z.output<typeof staffSpotSchema>;
export type PinCheckInput = z.output<typeof pinCheckInputSchema>;
export type SpotContent = z.output<typeof spotContentSchema>;
export type NewSpot = z.output<typeof newSpotSchema>;
export type SpotEdit = z.output<typeof spotEditSchema>;
export type SpotReview = z.output<typeof spotReviewSchema>;
export type NewSpotReport = z.output<typeof newSpotReportSchema>;
