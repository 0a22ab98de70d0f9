import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.ts';
import { emailField, mobilePhoneField } from '../../http/fields.ts';
import { users, type User } from './tables.ts';

export const IDENTIFIER_KINDS = ['email', 'phone'] as const;
export type IdentifierKind = (typeof IDENTIFIER_KINDS)[number];

/** A normalized email address or E.164 number. `kind` is also the name of its column in `users`. */
export interface Identifier {
  kind: IdentifierKind;
  value: string;
}

export const identifierFields = z.object({ email: emailField.optional(), phone: mobilePhoneField.optional() });

export function parseIdentifier(
  { email, phone }: z.output<typeof identifierFields>,
  context: z.RefinementCtx,
): Identifier {
  if (email && !phone) return { kind: 'email', value: email };
  if (phone && !email) return { kind: 'phone', value: phone };
  context.addIssue({ code: 'custom', path: ['email'], message: 'exactly one of email and phone is required' });
  return z.NEVER;
}

export const identifierSchema = identifierFields.transform(parseIdentifier);

export async function findUserByIdentifier(executor: QueryExecutor, identifier: Identifier): Promise<User | undefined> {
  const [user] = await executor.select().from(users).where(eq(users[identifier.kind], identifier.value));
  return user;
}
