import { z } from 'zod';
import { IDENTIFIER_KINDS, identifierFields, parseIdentifier } from '../users/identifier.ts';
import { userSchema } from '../users/schemas.ts';

const codeField = z
  .string()
  .max(16)
  .transform((value) => value.replaceAll(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), { error: 'must have 6 digits', params: { reason: 'code_format_invalid' } });

export const verificationSchema = identifierFields
  .extend({ code: codeField })
  .transform((body, context) => ({ identifier: parseIdentifier(body, context), code: body.code }));

export const replacementSchema = identifierFields
  .extend({ code: codeField, reauthenticationToken: z.string().max(100) })
  .transform(({ code, reauthenticationToken, ...fields }, context) => ({
    identifier: parseIdentifier(fields, context),
    code,
    reauthenticationToken,
  }));

export const kindParams = z.object({ kind: z.enum(IDENTIFIER_KINDS) });

export const reauthenticationSchema = z.object({ reauthenticationToken: z.string() });

export const codeDeliverySchema = z
  .object({
    recipient: z.string().meta({ description: 'The normalized email address or E.164 number' }),
    resendAfterSeconds: z.int(),
  })
  .meta({ id: 'CodeDelivery' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type Verification = z.output<typeof verificationSchema>;
export type Replacement = z.output<typeof replacementSchema>;
export type CodeDelivery = z.output<typeof codeDeliverySchema>;
