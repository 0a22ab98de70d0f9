import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { createDevApp } from '../../dev/createDevApp.ts';
import { createDevDependencies } from '../../dev/createDevDependencies.ts';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName, deleteAllRows } from '../../dev/databases.ts';
import { loadDevConfig } from '../../dev/devConfig.ts';
import { Outbox } from '../../dev/fakes/Outbox.ts';
import { createDatabase } from '../../src/db/database.ts';
import { createWorkerOptions, runSweeps } from '../../src/jobs/worker.ts';
import { createLogger } from '../../src/lib/logger.ts';

/** The API on loopback, with a database and a media directory of its own and a fake for every provider. */
export class LoopbackServer {
  url;
  database;
  /** Rebuilt before each test. A test may replace a member, such as `smsSender`, or change `config.limits`. */
  dependencies = {};
  /** The parsed log entries of the current test. */
  logEntries = [];
  #httpServer;
  #config;

  async start(templateName) {
    const databaseUrl = replaceDatabaseName(
      loadDevConfig().databaseUrl,
      `${templateName}_${randomBytes(4).toString('hex')}`,
    );
    await createDatabaseIfMissing(databaseUrl, templateName);
    this.#httpServer = createServer().listen(0, '127.0.0.1');
    await once(this.#httpServer, 'listening');
    this.url = `http://127.0.0.1:${this.#httpServer.address().port}`;
    this.#config = loadDevConfig({
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: this.url,
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'rampa-media-')),
    });
    this.database = createDatabase(databaseUrl, 10, createLogger('silent'));
  }

  /** Empties the database and the media directory, and resets the clock and every fake. */
  async reset() {
    await deleteAllRows(this.database.$client);
    await rm(this.#config.mediaDirectory, { recursive: true, force: true });

    this.logEntries = [];
    const logger = createLogger('info', { write: (line) => this.#recordLogEntry(JSON.parse(line)) });
    this.dependencies = createDevDependencies(structuredClone(this.#config), this.database, logger, new Outbox());
    this.#httpServer.removeAllListeners('request').on('request', createDevApp(this.dependencies));
  }

  #recordLogEntry(entry) {
    this.logEntries.push(entry);
    if (entry.err) console.error(entry.msg, entry.err);
  }

  async stop() {
    this.#httpServer.close();
    this.#httpServer.closeAllConnections();
    await this.database.$client.end();
    await dropDatabase(this.#config.databaseUrl);
    await rm(this.#config.mediaDirectory, { recursive: true, force: true });
  }

  /** A supertest agent; without `token`, a guest. */
  createClient(token) {
    const client = supertest.agent(this.url);
    return token ? client.auth(token, { type: 'bearer' }) : client;
  }

  get guest() {
    return this.createClient();
  }

  /** The emails, SMS and pushes sent so far, newest first. */
  get outbox() {
    return this.dependencies.outbox.messages;
  }

  /** Runs the due jobs until the queue has none. */
  runJobs() {
    return runOnce(createWorkerOptions(this.dependencies));
  }

  /** Moves the clock forward and runs every sweep. */
  async advanceMinutes(minuteCount) {
    this.dependencies.clock.advanceMinutes(minuteCount);
    await runSweeps(this.dependencies);
  }
}
