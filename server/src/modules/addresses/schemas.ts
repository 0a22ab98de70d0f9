import { z } from 'zod';
import { createTextField, idField, mobilePhoneField } from '../../http/fields.ts';
import { findDistrict, findProvince } from './provinces.ts';

export const provinceSchema = z.object({ name: z.string(), districts: z.array(z.string()) }).meta({ id: 'Province' });

export const addressSchema = z
  .object({
    id: idField,
    fullName: z.string(),
    phone: z.string(),
    city: z.string(),
    district: z.string(),
    line: z.string(),
    postalCode: z.string().nullable(),
  })
  .meta({ id: 'Address' });

const postalCodeField = z
  .string()
  .max(16)
  .nullish()
  .transform((value) => value?.replaceAll(/\s/g, '') || null)
  .refine((value) => value === null || /^\d{5}$/.test(value), {
    error: 'must have 5 digits',
    params: { reason: 'postal_code_invalid' },
  });

/** Yields the official spelling of `city` and `district`. */
export const addressInputSchema = z
  .object({
    fullName: createTextField(2, 80),
    phone: mobilePhoneField,
    city: createTextField(1, 40),
    district: createTextField(1, 40),
    line: createTextField(5, 250),
    postalCode: postalCodeField,
  })
  .transform((address, context) => {
    const province = findProvince(address.city);
    const district = province && findDistrict(province, address.district);
    if (province && district) return { ...address, city: province.name, district };

    const [path, message] = province
      ? ['district', `must be a district of ${province.name}`]
      : ['city', 'must be a province of Türkiye'];
    context.addIssue({ code: 'custom', path: [path], message, params: { reason: `${path}_unknown` } });
    return z.NEVER;
  });

export type AddressInput = z.output<typeof addressInputSchema>;
