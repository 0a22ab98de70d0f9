import type { PushMessage } from './PushGateway.ts';

export const PUSH_TIMEOUT_MS = 10_000;

export type PushOutcome =
  | { status: 'accepted' }
  /** The token is dead. A registration after `invalidSince` is valid nevertheless. */
  | { status: 'invalid_token'; reason: string; invalidSince?: Date }
  /** A retry cannot succeed: the configuration or the payload is wrong. */
  | { status: 'rejected'; reason: string }
  | { status: 'retry'; reason: string; retryAfterSeconds?: number };

/** One platform's push provider. A thrown error counts as `retry`. */
export interface PushTransport {
  send(token: string, message: PushMessage): Promise<PushOutcome>;
}
