import { once } from 'node:events';
import { promisify } from 'node:util';
import type { Express } from 'express';
import { StartupError } from './config.ts';
import type { ServerDependencies } from './dependencies.ts';
import { createHttpServer } from './http/createHttpServer.ts';
import { superviseWorker } from './jobs/superviseWorker.ts';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_CLOSE_INTERVAL_MS = 100;

/** Serves HTTP and runs the job worker until SIGINT or SIGTERM, then finishes the requests and jobs in flight. */
export async function serveUntilSignal(app: Express, dependencies: ServerDependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  const shutdown = new AbortController();
  const workerStopped = superviseWorker(dependencies, shutdown.signal);
  const server = createHttpServer(app).listen(config.port);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on PORT ${config.port}: ${error.message}`);
  });
  logger.info({ port: config.port }, 'listening');

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  // close() waits for keep-alive connections that become idle only after it was called.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CLOSE_INTERVAL_MS).unref();
  shutdown.abort();
  await Promise.all([promisify(server.close.bind(server))(), workerStopped]);
  await database.$client.end();
}

/** Runs an entry point and exits the process. A StartupError is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<never> {
  try {
    await main();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
