import { createSmtpEmailSender } from './adapters/email/smtpEmailSender.ts';
import { createIyzicoPaymentProvider } from './adapters/payment/iyzicoPaymentProvider.ts';
import { createNativePushGateway } from './adapters/push/nativePushGateway.ts';
import { createSmppSmsSender } from './adapters/sms/smppSmsSender.ts';
import { createDiskMediaStorage } from './adapters/storage/diskMediaStorage.ts';
import { ffmpegVideoTranscoder } from './adapters/video/ffmpegVideoTranscoder.ts';
import { createApp } from './app.ts';
import { loadConfig, loadProviderConfig } from './config.ts';
import { createDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import type { ServerDependencies } from './dependencies.ts';
import { systemClock } from './lib/clock.ts';
import { createBufferedDestination, createLogger } from './lib/logger.ts';
import { runEntryPoint, serveUntilSignal } from './serve.ts';

await runEntryPoint(async () => {
  const config = loadConfig();
  const { smtp, smpp, iyzico, apns, fcm } = loadProviderConfig();
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger(config.logLevel, createBufferedDestination());
  const database = createDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const dependencies: ServerDependencies = {
    config,
    database,
    logger,
    clock: systemClock,
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    videoTranscoder: ffmpegVideoTranscoder,
    emailSender: createSmtpEmailSender(smtp),
    smsSender: smpp && createSmppSmsSender(smpp, logger),
    paymentProvider: iyzico && createIyzicoPaymentProvider(iyzico),
    pushGateway: createNativePushGateway({ database, clock: systemClock, logger, apns, fcm }),
  };
  await serveUntilSignal(createApp(dependencies), dependencies);
});
