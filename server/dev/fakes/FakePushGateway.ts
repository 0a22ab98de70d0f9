import { DevicePushGateway, type PushGatewayDependencies } from '../../src/adapters/push/DevicePushGateway.ts';
import type { PushTransport } from '../../src/adapters/push/PushTransport.ts';
import type { Outbox } from './Outbox.ts';

/** Applies the real device and topic rules, and records each push in `outbox`. */
export class FakePushGateway extends DevicePushGateway {
  constructor(outbox: Outbox, dependencies: PushGatewayDependencies) {
    const transport: PushTransport = {
      send(token, { notificationId, title, body, deepLink }) {
        const text = `${title}: ${body}`;
        outbox.record({
          channel: 'push',
          recipient: token,
          text,
          title,
          notificationId,
          deepLink: deepLink ?? undefined,
        });
        return Promise.resolve({ status: 'accepted' });
      },
    };
    super(dependencies, { ios: transport, android: transport });
  }
}
