import type { Device } from '../../modules/notifications/tables.ts';
import type { Topic } from '../../modules/notifications/topics.ts';

export type DeviceRegistration = Pick<Device, 'token' | 'platform' | 'userId' | 'sessionId'>;

export interface PushMessage {
  notificationId: string;
  userId: string;
  topic: Topic;
  title: string;
  body: string;
  deepLink: string | null;
}

export interface PushResult {
  /** The devices that need no retry: the message was accepted, or refused permanently. */
  completedDeviceIds: string[];
  /** The shortest delay that the providers allow before a retry; null when no device needs one. */
  retryAfterSeconds: number | null;
}

export interface PushGateway {
  /** Assigns the token to this user and session, replacing its previous owner and the session's previous token. */
  register(registration: DeviceRegistration): Promise<void>;
  /** Sends to the user's devices, unless the user has turned the topic off. A provider failure does not throw. */
  send(message: PushMessage, skippedDeviceIds?: string[]): Promise<PushResult>;
}
