import { fileURLToPath } from 'node:url';
import { loadConfig, type Config } from '../src/config.ts';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/rampa',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
  CODE_HASH_SECRET: 'development-only-code-hash-secret',
  TRUSTED_PROXY_COUNT: '0',
  LOG_LEVEL: 'warn',
  MAX_CODES_PER_IP_PER_HOUR: '100000',
  MAX_CODES_PER_RECIPIENT_PER_HOUR: '100000',
};

export function loadDevConfig(overrides: Record<string, string> = {}): Config {
  const PUBLIC_URL = `http://localhost:${process.env.PORT ?? 3000}`;
  return loadConfig({ ...DEV_DEFAULTS, PUBLIC_URL, ...process.env, ...overrides });
}
