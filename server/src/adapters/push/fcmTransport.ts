import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { StartupError, type FcmConfig } from '../../config.ts';
import type { PushMessage } from './PushGateway.ts';
import { PUSH_TIMEOUT_MS, type PushOutcome, type PushTransport } from './PushTransport.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountSchema = z.object({ project_id: z.string(), client_email: z.string(), private_key: z.string() });
const sendResponseSchema = z.object({ name: z.string() });
const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })).default([]),
  }),
});

function readServiceAccount(filePath: string) {
  try {
    return serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch {
    // The cause is left out because a JSON syntax error quotes the file, which holds a private key.
    throw new StartupError(`FCM_SERVICE_ACCOUNT_FILE must name a readable service account key; received ${filePath}`);
  }
}

function createRequestBody(token: string, { notificationId, topic, title, body, deepLink }: PushMessage) {
  return {
    message: {
      token,
      notification: { title, body },
      // expo-notifications parses `data.body` as the custom data.
      data: { body: JSON.stringify({ notificationId, deepLink }) },
      // A repeated delivery with the same tag replaces the first one on the device.
      android: { priority: 'HIGH', notification: { channel_id: topic, tag: notificationId } },
    },
  };
}

function classifyFailure(response: Response, responseBody: unknown): PushOutcome {
  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  const errorCode = error?.details.find((detail) => detail.errorCode)?.errorCode;
  const reason = errorCode ?? error?.status ?? `status ${response.status} with an unexpected body`;
  // A BadRequest detail blames the payload rather than the token.
  const isPayloadError = error?.details.some((detail) => detail['@type'].endsWith('.BadRequest'));

  if (errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && !isPayloadError)) {
    return { status: 'invalid_token', reason };
  }
  if (error && [400, 403, 404].includes(response.status)) return { status: 'rejected', reason };
  return { status: 'retry', reason, retryAfterSeconds: Number(response.headers.get('retry-after')) || 0 };
}

/** Sends through FCM HTTP v1. Both the OAuth token exchange and the messages go through `fetchImplementation`. */
export function createFcmTransport(
  config: FcmConfig,
  { fetchImplementation = fetch, timeoutMs = PUSH_TIMEOUT_MS } = {},
): PushTransport {
  const serviceAccount = readServiceAccount(config.serviceAccountFile);
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: { fetchImplementation, timeout: timeoutMs, retryConfig: { retry: 0 } },
  });
  const sendUrl = `https://fcm.googleapis.com/v1/projects/${serviceAccount.project_id}/messages:send`;

  return {
    async send(token, message) {
      const { token: accessToken } = await authClient.getAccessToken();
      const response = await fetchImplementation(sendUrl, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(createRequestBody(token, message)),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const responseBody: unknown = await response.json().catch(() => null);
      const isAccepted = response.ok && sendResponseSchema.safeParse(responseBody).success;
      return isAccepted ? { status: 'accepted' } : classifyFailure(response, responseBody);
    },
  };
}
