import { z } from 'zod';

type Environment = Record<string, string | undefined>;

/** A start-up failure that the operator can correct; entry points print only its message. */
export class StartupError extends Error {}

const requiredText = z.string({ error: 'is required' });
const positiveInteger = z.coerce.number().int().positive();
const createUrlField = (protocol: RegExp, error: string) => requiredText.pipe(z.url({ protocol, error }));
const httpUrl = createUrlField(/^https?$/, 'must be an http(s) URL');

const databaseVariables = z.object({
  DATABASE_URL: createUrlField(/^postgres(ql)?$/, 'must be a postgres:// URL'),
});

const coreVariables = databaseVariables
  .extend({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrl,
    MEDIA_DIRECTORY: requiredText,
    CODE_HASH_SECRET: requiredText.min(32, 'must have at least 32 characters'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
    DATABASE_POOL_SIZE: positiveInteger.default(20),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    MAX_CODES_PER_IP_PER_HOUR: positiveInteger.default(120),
    MAX_CODES_PER_RECIPIENT_PER_HOUR: positiveInteger.default(6),
    MAX_UPLOADS_PER_USER_PER_HOUR: positiveInteger.default(60),
    MAX_OPEN_UNPAID_ORDERS: positiveInteger.default(5),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    mediaDirectory: variables.MEDIA_DIRECTORY,
    codeHashSecret: variables.CODE_HASH_SECRET,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    limits: {
      codesPerIpPerHour: variables.MAX_CODES_PER_IP_PER_HOUR,
      codesPerRecipientPerHour: variables.MAX_CODES_PER_RECIPIENT_PER_HOUR,
      uploadsPerUserPerHour: variables.MAX_UPLOADS_PER_USER_PER_HOUR,
      openUnpaidOrders: variables.MAX_OPEN_UNPAID_ORDERS,
    },
  }));

const smtpVariables = z
  .object({
    SMTP_URL: createUrlField(/^smtps?$/, 'must be an smtp:// or smtps:// URL'),
    SMTP_FROM: requiredText,
  })
  .transform((variables) => ({ url: variables.SMTP_URL, from: variables.SMTP_FROM }));

const smppVariables = z
  .object({
    SMPP_URL: createUrlField(/^s?smpp$/, 'must be an smpp:// or ssmpp:// URL'),
    SMPP_SYSTEM_ID: requiredText,
    SMPP_PASSWORD: requiredText,
    SMPP_SENDER_ID: requiredText.max(11),
  })
  .transform((variables) => ({
    url: variables.SMPP_URL,
    systemId: variables.SMPP_SYSTEM_ID,
    password: variables.SMPP_PASSWORD,
    senderId: variables.SMPP_SENDER_ID,
  }));

const iyzicoVariables = z
  .object({
    IYZICO_BASE_URL: httpUrl,
    IYZICO_API_KEY: requiredText,
    IYZICO_SECRET_KEY: requiredText,
    IYZICO_BUYER_IDENTITY_NUMBER: requiredText.default('11111111111'),
  })
  .transform((variables) => ({
    baseUrl: variables.IYZICO_BASE_URL,
    apiKey: variables.IYZICO_API_KEY,
    secretKey: variables.IYZICO_SECRET_KEY,
    buyerIdentityNumber: variables.IYZICO_BUYER_IDENTITY_NUMBER,
  }));

const apnsVariables = z
  .object({
    APNS_KEY_FILE: requiredText,
    APNS_KEY_ID: requiredText,
    APNS_TEAM_ID: requiredText,
    APNS_BUNDLE_ID: requiredText,
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  })
  .transform((variables) => ({
    keyFile: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    bundleId: variables.APNS_BUNDLE_ID,
    environment: variables.APNS_ENVIRONMENT,
  }));

const fcmVariables = z
  .object({ FCM_SERVICE_ACCOUNT_FILE: requiredText })
  .transform((variables) => ({ serviceAccountFile: variables.FCM_SERVICE_ACCOUNT_FILE }));

export type Config = z.output<typeof coreVariables>;
export type SmtpConfig = z.output<typeof smtpVariables>;
export type SmppConfig = z.output<typeof smppVariables>;
export type IyzicoConfig = z.output<typeof iyzicoVariables>;
export type ApnsConfig = z.output<typeof apnsVariables>;
export type FcmConfig = z.output<typeof fcmVariables>;

function parseVariables<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
}

/** Returns null when no variable starts with `prefix`; a partly configured provider is an error. */
function parseOptionalVariables<Output>(prefix: string, schema: z.ZodType<Output>, environment: Environment) {
  const isConfigured = Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  return isConfigured ? parseVariables(schema, environment) : null;
}

export function loadDatabaseUrl(environment: Environment = process.env): string {
  return parseVariables(databaseVariables, environment).DATABASE_URL;
}

export function loadConfig(environment: Environment = process.env): Config {
  return parseVariables(coreVariables, environment);
}

export function loadProviderConfig(environment: Environment = process.env) {
  return {
    smtp: parseVariables(smtpVariables, environment),
    smpp: parseOptionalVariables('SMPP_', smppVariables, environment),
    iyzico: parseOptionalVariables('IYZICO_', iyzicoVariables, environment),
    apns: parseOptionalVariables('APNS_', apnsVariables, environment),
    fcm: parseOptionalVariables('FCM_', fcmVariables, environment),
  };
}
