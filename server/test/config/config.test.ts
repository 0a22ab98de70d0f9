import { describe, expect, it } from 'vitest';
import { loadConfig, loadProviderConfig } from '../../src/config.ts';
import { runScript } from './runScript.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://rampa:secret@127.0.0.1:1/rampa',
  PUBLIC_URL: 'https://rampa.test',
  MEDIA_DIRECTORY: 'media',
  CODE_HASH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://127.0.0.1:1',
  SMTP_FROM: 'shop@rampa.test',
};

const loadAllConfig = (environment) => ({ ...loadConfig(environment), ...loadProviderConfig(environment) });

describe('production configuration', () => {
  it.each(Object.keys(ENVIRONMENT))('reports %s as required when it is empty', (name) => {
    expect(() => loadAllConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`Invalid configuration: ${name} is required`);
  });

  it('names the expected protocol of an invalid URL', () => {
    expect(() => loadAllConfig({ ...ENVIRONMENT, PUBLIC_URL: 'rampa.test' })).toThrow(
      'PUBLIC_URL must be an http(s) URL',
    );
  });

  it('disables each optional provider that has no variable', () => {
    expect(loadAllConfig(ENVIRONMENT)).toMatchObject({ smpp: null, iyzico: null, apns: null, fcm: null });
  });

  it('allows 6 codes per recipient and hour by default', () => {
    expect(loadConfig(ENVIRONMENT).limits.codesPerRecipientPerHour).toBe(6);
  });

  it('names the missing variables of a partly configured provider', () => {
    expect(() => loadAllConfig({ ...ENVIRONMENT, SMPP_URL: 'smpp://127.0.0.1:1' })).toThrow(
      'SMPP_SYSTEM_ID is required; SMPP_PASSWORD is required; SMPP_SENDER_ID is required',
    );
  });

  it('does not print the value of an invalid variable', () => {
    expect(() => loadAllConfig({ ...ENVIRONMENT, CODE_HASH_SECRET: 'short-secret' })).toThrow(
      /^Invalid configuration: CODE_HASH_SECRET must have at least 32 characters$/,
    );
  });

  it('stops the server at start with exit code 1 and the name of the variable', async () => {
    const result = await runScript('src/main.ts', [], { ...ENVIRONMENT, SMTP_FROM: '' });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Invalid configuration: SMTP_FROM is required');
  });
});
