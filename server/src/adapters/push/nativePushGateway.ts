import type { ApnsConfig, FcmConfig } from '../../config.ts';
import { createApnsTransport } from './apnsTransport.ts';
import { DevicePushGateway, type PushGatewayDependencies } from './DevicePushGateway.ts';
import { createFcmTransport } from './fcmTransport.ts';
import type { PushGateway } from './PushGateway.ts';

interface NativePushGatewayOptions extends PushGatewayDependencies {
  apns: ApnsConfig | null;
  fcm: FcmConfig | null;
}

export function createNativePushGateway({ apns, fcm, ...dependencies }: NativePushGatewayOptions): PushGateway {
  if (!apns) dependencies.logger.warn('APNS_* is not set; iOS devices receive no push');
  if (!fcm) dependencies.logger.warn('FCM_SERVICE_ACCOUNT_FILE is not set; Android devices receive no push');
  return new DevicePushGateway(dependencies, {
    ios: apns && createApnsTransport(apns),
    android: fcm && createFcmTransport(fcm),
  });
}
