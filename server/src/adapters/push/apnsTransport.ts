import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import type { ApnsConfig } from '../../config.ts';
import { PUSH_TIMEOUT_MS, type PushOutcome, type PushTransport } from './PushTransport.ts';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
/** Apple asks for this delay after a 5xx response. */
const SERVER_ERROR_RETRY_SECONDS = 15 * 60;

type ConnectionOptions = Pick<ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'>;

function classifyFailure({ status = 0, response, error }: ResponseFailure): PushOutcome {
  const reason = response?.reason ?? error?.message ?? `status ${status}`;
  if (status === 410) {
    const timestamp = Number(response?.timestamp);
    return { status: 'invalid_token', reason, invalidSince: timestamp ? new Date(timestamp) : undefined };
  }
  if (INVALID_TOKEN_REASONS.includes(reason)) return { status: 'invalid_token', reason };
  if (status >= 500) return { status: 'retry', reason, retryAfterSeconds: SERVER_ERROR_RETRY_SECONDS };
  // The library sets `error` for a network failure, a timeout, an unreadable body and an expired JWT, which it renews.
  if (error || status === 429) return { status: 'retry', reason };
  return { status: 'rejected', reason };
}

export function createApnsTransport(config: ApnsConfig, connectionOptions: ConnectionOptions = {}): PushTransport {
  const provider = new apn.Provider({
    token: { key: config.keyFile, keyId: config.keyId, teamId: config.teamId },
    production: config.environment === 'production',
    requestTimeout: PUSH_TIMEOUT_MS,
    // The library would retry without a delay; the push queue retries with backoff.
    connectionRetryLimit: 0,
    ...connectionOptions,
  });

  return {
    async send(token, { notificationId, topic, title, body, deepLink }) {
      const notification = new apn.Notification({
        topic: config.bundleId,
        pushType: 'alert',
        // A repeated delivery replaces the first one on the device.
        collapseId: notificationId,
        threadId: topic,
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads custom data from the top-level `body` key only.
        payload: { body: { notificationId, deepLink } },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      return failure ? classifyFailure(failure) : { status: 'accepted' };
    },
  };
}
