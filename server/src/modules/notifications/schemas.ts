import { z } from 'zod';
import { createTextField, idField, timestampField } from '../../http/fields.ts';
import { PLATFORMS } from './tables.ts';
import { MARKETING_TOPICS, TOPICS } from './topics.ts';

export const deviceSchema = z.object({
  // The token becomes a path segment of an APNs request.
  token: z
    .string()
    .max(512)
    .regex(/^\w[\w:.-]*$/),
  platform: z.enum(PLATFORMS),
});

export const notificationSchema = z
  .object({
    id: idField,
    topic: z.enum(TOPICS),
    title: z.string(),
    body: z.string(),
    deepLink: z.string().nullable(),
    sentAt: timestampField,
    read: z.boolean(),
  })
  .meta({ id: 'Notification' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const newCampaignSchema = z.object({
  title: createTextField(1, 65),
  body: createTextField(1, 240),
  topic: z.enum(MARKETING_TOPICS),
  deepLink: z
    .string()
    .max(400)
    .regex(/^rampa:\/\/[\w/?=&,%.'()!~*-]+$/, 'must be a rampa:// link')
    .nullish(),
});

export const campaignSchema = z
  .object({
    id: idField,
    topic: z.enum(MARKETING_TOPICS),
    title: z.string(),
    body: z.string(),
    deepLink: z.string().nullable(),
    status: z.enum(['sending', 'sent']),
    recipientCount: z.int(),
    createdAt: timestampField,
  })
  .meta({ id: 'Campaign' });

export const audienceSchema = z
  .object({ products: z.int(), discounts: z.int(), campaigns: z.int() })
  .meta({ id: 'CampaignAudience' });

export type Notification = z.output<typeof notificationSchema>;
export type NewDevice = z.output<typeof deviceSchema>;
export type NewCampaign = z.output<typeof newCampaignSchema>;
export type Campaign = z.output<typeof campaignSchema>;
export type Audience = z.output<typeof audienceSchema>;
