import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

export const idField = z.guid().toLowerCase();
export const idParams = z.object({ id: idField });

export const clientIdField = idField
  .optional()
  .meta({ description: 'A new id from the client; repeating it updates that resource instead of creating another' });

/** A response timestamp: the handler returns a Date and the client receives an ISO 8601 string. */
export const timestampField = z.date();

/** A request timestamp in ISO 8601 form, parsed to a Date. */
export const timestampInputField = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value))
  .refine((date) => date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2200, 'year must be 2000 to 2199');

export const booleanQueryField = z.enum(['true', 'false']).transform((value) => value === 'true');

export const createTextField = (minLength: number, maxLength: number) =>
  z.string().trim().normalize().min(minLength).max(maxLength);

/** A Turkish keyboard capitalizes "i" to "İ" and lowercases "I" to "ı"; both stand for "i" in an address. */
export const emailField = z
  .string()
  .max(254)
  .transform((value) => value.trim().replaceAll(/[İı]/g, 'i').toLowerCase())
  .refine((value) => z.regexes.email.test(value), {
    error: 'must be an email address',
    params: { reason: 'email_invalid' },
  });

/** Accepts a Turkish mobile number in any common notation and yields its E.164 form. */
export const mobilePhoneField = z
  .string()
  .max(32)
  .transform((value, context) => {
    const phoneNumber = parsePhoneNumberFromString(value, 'TR');
    if (phoneNumber?.country === 'TR' && phoneNumber.getType() === 'MOBILE') return String(phoneNumber.number);
    const reason = phoneNumber?.isValid() ? 'phone_not_mobile' : 'phone_invalid';
    context.addIssue({
      code: 'custom',
      message: 'must be a Turkish mobile number (05XX XXX XX XX)',
      params: { reason },
    });
    return z.NEVER;
  });
