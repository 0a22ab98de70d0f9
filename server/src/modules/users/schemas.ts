import { z } from 'zod';
import { createTextField, idField, timestampField } from '../../http/fields.ts';
import { LANGUAGES } from '../../lib/language.ts';

const notificationPreferencesSchema = z
  .object({ products: z.boolean(), discounts: z.boolean(), campaigns: z.boolean(), orders: z.boolean() })
  .meta({ id: 'NotificationPreferences' });

export const userSchema = z
  .object({
    id: idField,
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    language: z.enum(LANGUAGES),
    isStaff: z.boolean(),
    pointsBalance: z.int(),
    notifPrefs: notificationPreferencesSchema,
    createdAt: timestampField,
  })
  .meta({ id: 'User' });

export const staffMemberSchema = userSchema
  .pick({ id: true, displayName: true, email: true, phone: true })
  .meta({ id: 'StaffMember' });

export const userChangesSchema = z
  .object({
    displayName: createTextField(2, 40),
    language: z.enum(LANGUAGES),
    notifPrefs: notificationPreferencesSchema.partial(),
  })
  .partial();

export type UserChanges = z.output<typeof userChangesSchema>;
