import type { Logger } from 'pino';
import { createDiskMediaStorage } from '../src/adapters/storage/diskMediaStorage.ts';
import { ffmpegVideoTranscoder } from '../src/adapters/video/ffmpegVideoTranscoder.ts';
import type { Config } from '../src/config.ts';
import type { Database } from '../src/db/database.ts';
import type { ServerDependencies } from '../src/dependencies.ts';
import { FakePaymentProvider } from '../test/support/FakePaymentProvider.ts';
import { AdjustableClock } from './fakes/AdjustableClock.ts';
import { FakeEmailSender } from './fakes/FakeEmailSender.ts';
import { FakePushGateway } from './fakes/FakePushGateway.ts';
import { FakeSmsSender } from './fakes/FakeSmsSender.ts';
import type { Outbox } from './fakes/Outbox.ts';

export interface DevDependencies extends ServerDependencies {
  clock: AdjustableClock;
  paymentProvider: FakePaymentProvider;
  outbox: Outbox;
}

/** Real PostgreSQL, disk and ffmpeg; fakes for every provider. The dev entry and the tests share it. */
export function createDevDependencies(
  config: Config,
  database: Database,
  logger: Logger,
  outbox: Outbox,
): DevDependencies {
  const clock = new AdjustableClock();
  return {
    config,
    database,
    logger,
    clock,
    outbox,
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    videoTranscoder: ffmpegVideoTranscoder,
    emailSender: new FakeEmailSender(outbox),
    smsSender: new FakeSmsSender(outbox),
    pushGateway: new FakePushGateway(outbox, { database, clock, logger }),
    paymentProvider: new FakePaymentProvider(),
  };
}
