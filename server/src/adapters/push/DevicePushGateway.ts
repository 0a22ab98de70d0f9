import { and, eq, getTableColumns, lte, ne, notInArray } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { devices, type Device } from '../../modules/notifications/tables.ts';
import { isSubscribedTo } from '../../modules/notifications/topics.ts';
import { users } from '../../modules/users/tables.ts';
import type { DeviceRegistration, PushGateway, PushMessage, PushResult } from './PushGateway.ts';
import type { PushOutcome, PushTransport } from './PushTransport.ts';

// These lengths keep a payload within both providers' limit of 4,096 bytes.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 400;

export type PushGatewayDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'logger'>;

/** Null for a platform that is not configured; its devices are skipped. */
type PushTransports = Record<Device['platform'], PushTransport | null>;

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/** Stores device tokens and sends each message through the transport of the device's platform. */
export class DevicePushGateway implements PushGateway {
  constructor(
    private readonly dependencies: PushGatewayDependencies,
    private readonly transports: PushTransports,
  ) {}

  async register(registration: DeviceRegistration): Promise<void> {
    const { database, clock } = this.dependencies;
    const device = { ...registration, registeredAt: clock.now() };
    await database.insert(devices).values(device).onConflictDoUpdate({ target: devices.token, set: device });
    await database.delete(devices).where(and(eq(devices.sessionId, device.sessionId), ne(devices.token, device.token)));
  }

  async send(message: PushMessage, skippedDeviceIds: string[] = []): Promise<PushResult> {
    const recipients = await this.dependencies.database
      .select(getTableColumns(devices))
      .from(devices)
      .innerJoin(users, eq(users.id, devices.userId))
      .where(
        and(eq(users.id, message.userId), isSubscribedTo(message.topic), notInArray(devices.id, skippedDeviceIds)),
      );
    const truncatedMessage = {
      ...message,
      title: truncateText(message.title, MAX_TITLE_LENGTH),
      body: truncateText(message.body, MAX_BODY_LENGTH),
    };

    const completedDeviceIds: string[] = [];
    const retryDelays: number[] = [];
    await Promise.all(
      recipients.map(async (device) => {
        const outcome = await this.sendToDevice(device, truncatedMessage);
        if (outcome.status === 'invalid_token') await this.deleteDevice(device, outcome.invalidSince);
        if (outcome.status === 'retry') retryDelays.push(outcome.retryAfterSeconds ?? 0);
        else completedDeviceIds.push(device.id);
      }),
    );
    return { completedDeviceIds, retryAfterSeconds: retryDelays.length > 0 ? Math.max(...retryDelays) : null };
  }

  private async sendToDevice({ id, platform, token }: Device, message: PushMessage): Promise<PushOutcome> {
    const transport = this.transports[platform];
    if (!transport) return { status: 'rejected', reason: `Push for platform ${platform} is not configured` };

    const outcome = await transport
      .send(token, message)
      .catch((error: Error): PushOutcome => ({ status: 'retry', reason: error.message }));
    if (outcome.status !== 'accepted') {
      this.dependencies.logger.warn({ deviceId: id, platform, ...outcome }, 'push not accepted');
    }
    return outcome;
  }

  private async deleteDevice(device: Device, invalidSince = device.registeredAt): Promise<void> {
    await this.dependencies.database
      .delete(devices)
      .where(and(eq(devices.id, device.id), lte(devices.registeredAt, invalidSince)));
  }
}
