import type { ApnsConfig, FcmConfig } from '../../config.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { PushGateway } from './PushGateway.ts';

interface NativePushGatewayOptions extends Pick<ServerDependencies, 'database' | 'clock' | 'logger'> {
  apns: ApnsConfig | null;
  fcm: FcmConfig | null;
}

export function createNativePushGateway(_options: NativePushGatewayOptions): PushGateway {
  throw new Error('createNativePushGateway is not implemented');
}
