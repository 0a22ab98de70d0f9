import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { clientIdField, createTextField, emailField } from '../../http/fields.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { PAYMENT_METHODS } from '../orders/tables.ts';

/** Accepts a Turkish IBAN with any spacing or case, and yields its 26 characters. */
export const ibanField = z
  .string()
  .max(64)
  .transform((value) => electronicFormatIBAN(value.replaceAll(/\s/g, '')) ?? '')
  .refine((iban) => iban.startsWith('TR') && isValidIBAN(iban), {
    error: 'must be a Turkish IBAN with valid check digits',
    params: { reason: 'iban_invalid' },
  });

const businessPhoneField = z
  .string()
  .max(32)
  .transform((value) => {
    const phoneNumber = parsePhoneNumberFromString(value, 'TR');
    return phoneNumber?.isValid() ? phoneNumber.formatInternational() : '';
  })
  .refine(Boolean, { error: 'must be a phone number', params: { reason: 'business_phone_invalid' } });

const createDigitsField = (pattern: RegExp, reason: string) =>
  z
    .string()
    .max(32)
    .transform((value) => value.replaceAll(/[\s-]/g, ''))
    .refine((value) => pattern.test(value), { error: `must match ${String(pattern)}`, params: { reason } });

export const carrierIdField = z.string().regex(/^[a-z0-9-]{1,40}$/);

const sellerSchema = z
  .object({
    tradeName: z.string(),
    address: z.string(),
    phone: z.string(),
    email: z.string(),
    taxOffice: z.string(),
    taxNumber: z.string(),
    mersisNumber: z.string().nullable(),
    kepAddress: z.string().nullable(),
    chamber: z.string().nullable(),
  })
  .meta({ id: 'Seller' });

export const sellerInputSchema = z.object({
  tradeName: createTextField(2, 150),
  address: createTextField(10, 300),
  phone: businessPhoneField,
  email: emailField,
  taxOffice: createTextField(2, 60),
  // A company's tax number has 10 digits; a sole trader uses the 11-digit identity number.
  taxNumber: createDigitsField(/^\d{10,11}$/, 'tax_number_invalid'),
  mersisNumber: createDigitsField(/^\d{16}$/, 'mersis_number_invalid')
    .nullable()
    .default(null),
  kepAddress: emailField.nullable().default(null),
  chamber: createTextField(2, 100).nullable().default(null),
  returnCarrierId: carrierIdField.nullable().default(null),
});

export const bankAccountSchema = z
  .object({ bankName: z.string(), accountHolder: z.string(), iban: z.string() })
  .meta({ id: 'BankAccount' });

export const bankAccountInputSchema = z.object({
  bankName: createTextField(2, 80),
  accountHolder: createTextField(2, 150),
  iban: ibanField,
});

const carrierSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    trackingUrlTemplate: z.string().meta({ description: '{n} stands for the tracking number' }),
    isActive: z.boolean().meta({ description: 'False hides the carrier from new shipments' }),
  })
  .meta({ id: 'Carrier' });

export const carrierInputSchema = z.object({
  name: createTextField(2, 40),
  trackingUrlTemplate: createTextField(1, 300)
    .refine((template) => /^https:\/\/[^\s/?#{}]+([/?]\S*)?$/i.test(template) && URL.canParse(template), {
      error: 'must be an https:// URL with {n} only in its path or query',
      params: { reason: 'tracking_url_invalid' },
    })
    .refine((template) => !/[{}]|%7B|%7D/i.test(template.replaceAll('{n}', '')), {
      error: 'must have no placeholder other than {n}',
      params: { reason: 'tracking_placeholder_invalid' },
    }),
  isActive: z.boolean().default(true),
});

export const newCarrierSchema = carrierInputSchema.extend({ id: clientIdField });

export const shopSettingsSchema = z
  .object({
    seller: z.union([sellerSchema, z.null()]),
    bankAccount: z.union([bankAccountSchema, z.null()]),
    carriers: z.array(carrierSchema),
    returnCarrier: z.union([carrierSchema, z.null()]),
  })
  .meta({ id: 'ShopSettings' });

const shopRulesSchema = z
  .object({
    transferPaymentHours: z.int(),
    maxDeliveryDays: z.int(),
    returnWindowDays: z.int(),
    returnShippingDays: z.int(),
    previousPriceDays: z.int(),
    codeLifetimeMinutes: z.int(),
    maxDeletionDays: z.int(),
    maxSessionIdleDays: z.int(),
    inboxRetentionDays: z.int(),
    duplicateSpotMeters: z.int(),
  })
  .meta({ id: 'ShopRules', examples: [SHOP_RULES] });

export const shopConfigSchema = z
  .object({
    seller: z.union([sellerSchema, z.null()]),
    returnCarrierName: z.string().nullable(),
    signInMethods: z.array(z.enum(['email', 'phone'])),
    paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
    rules: shopRulesSchema,
  })
  .meta({ id: 'ShopConfig' });

export type Seller = z.output<typeof sellerSchema>;
export type SellerInput = z.output<typeof sellerInputSchema>;
export type BankAccount = z.output<typeof bankAccountSchema>;
export type Carrier = z.output<typeof carrierSchema>;
export type NewCarrier = z.output<typeof newCarrierSchema>;
export type CarrierInput = z.output<typeof carrierInputSchema>;
export type ShopSettings = z.output<typeof shopSettingsSchema>;
export type ShopConfig = z.output<typeof shopConfigSchema>;
