import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IyzicoConfig } from '../../config.ts';

const signText = (secretKey: string, text: string) => createHmac('sha256', secretKey).update(text).digest('hex');

/** The IYZWSv2 scheme. `body` must be the exact text that is sent. */
export function buildAuthorizationHeader(
  { apiKey, secretKey }: Pick<IyzicoConfig, 'apiKey' | 'secretKey'>,
  randomKey: string,
  path: string,
  body: string,
): string {
  const signature = signText(secretKey, randomKey + path + body);
  return `IYZWSv2 ${Buffer.from(`apiKey:${apiKey}&randomKey:${randomKey}&signature:${signature}`).toString('base64')}`;
}

/** Signs `values` joined by colons. A missing value is empty, and a price has no trailing zeros. */
export function signValues(secretKey: string, values: (string | number | null | undefined)[]): string {
  return signText(secretKey, values.join(':'));
}

export function verifySignature(
  secretKey: string,
  values: (string | number | null | undefined)[],
  signature: string | undefined,
): boolean {
  const expected = Buffer.from(signValues(secretKey, values));
  const received = Buffer.from(signature ?? '');
  return expected.length === received.length && timingSafeEqual(expected, received);
}
