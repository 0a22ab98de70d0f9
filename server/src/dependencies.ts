import type { Logger } from 'pino';
import type { EmailSender } from './adapters/email/EmailSender.ts';
import type { PaymentProvider } from './adapters/payment/PaymentProvider.ts';
import type { PushGateway } from './adapters/push/PushGateway.ts';
import type { SmsSender } from './adapters/sms/SmsSender.ts';
import type { MediaStorage } from './adapters/storage/MediaStorage.ts';
import type { VideoTranscoder } from './adapters/video/VideoTranscoder.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { Clock } from './lib/clock.ts';

/** Everything that a route, job or sweep needs. Each entry point builds one. */
export interface ServerDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mediaStorage: MediaStorage;
  videoTranscoder: VideoTranscoder;
  emailSender: EmailSender;
  pushGateway: PushGateway;
  /** Null disables sign-in by phone. */
  smsSender: SmsSender | null;
  /** Null disables card payment. */
  paymentProvider: PaymentProvider | null;
}
