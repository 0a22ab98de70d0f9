import { createHash } from 'node:crypto';

export function hashSha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}
