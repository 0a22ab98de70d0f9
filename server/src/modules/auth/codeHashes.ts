import { createHmac } from 'node:crypto';
import type { Config } from '../../config.ts';
import type { Identifier } from '../users/identifier.ts';

export type CodePurpose = 'signIn' | 'addIdentifier' | 'reauthenticate' | 'deleteAccount';

// The hash is keyed because 6-digit codes and phone numbers are few enough to enumerate.
export const hashWithSecret = (config: Config, parts: string[]) =>
  createHmac('sha256', config.codeHashSecret).update(parts.join('\n')).digest('base64url');

export const hashRecipient = (config: Config, identifier: Identifier) => hashWithSecret(config, [identifier.value]);

/** Including `purpose` makes a code valid only for the action that its message names. */
export const hashCode = (config: Config, identifier: Identifier, purpose: CodePurpose, code: string) =>
  hashWithSecret(config, [identifier.value, purpose, code]);
