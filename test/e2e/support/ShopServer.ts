import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../../server/dev/databases.ts';
import { loadDevConfig } from '../../../server/dev/devConfig.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../../server', import.meta.url));
const START_TIMEOUT_MS = 300_000;

const getMediaDirectory = (name) => path.join(tmpdir(), name);

/** The server's dev entry as a child process, with a database and a media directory called `name`. */
export class ShopServer {
  url;
  #process;
  #environment;
  #tokensByEmail = new Map();

  constructor(name) {
    this.#environment = {
      ...process.env,
      DATABASE_URL: replaceDatabaseName(loadDevConfig().databaseUrl, name),
      MEDIA_DIRECTORY: getMediaDirectory(name),
    };
  }

  async copyData(templateName) {
    await createDatabaseIfMissing(this.#environment.DATABASE_URL, templateName);
    await cp(getMediaDirectory(templateName), this.#environment.MEDIA_DIRECTORY, { recursive: true });
  }

  /** Leaves a database whose only row is the staff user, which the dev entry therefore does not seed. */
  async createFirstStaff(email) {
    await createDatabaseIfMissing(this.#environment.DATABASE_URL);
    await this.runScript('src/commands/createStaff.ts', email);
  }

  /** Runs a script of the server package on this shop's data. */
  async runScript(scriptPath, ...scriptArguments) {
    const commandArguments = ['--import', 'tsx', scriptPath, ...scriptArguments];
    await promisify(execFile)(process.execPath, commandArguments, { cwd: SERVER_DIRECTORY, env: this.#environment });
  }

  /** After `stop`, starts again on the same port and data. */
  async start() {
    this.url ??= `http://127.0.0.1:${await getPort()}`;
    this.#process = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: { ...this.#environment, PORT: new URL(this.url).port, PUBLIC_URL: this.url },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const isSettled = async () =>
      this.#process.exitCode !== null ||
      (await fetch(`${this.url}/health`).then(
        (response) => response.ok,
        () => false,
      ));
    await expect.poll(isSettled, { timeout: START_TIMEOUT_MS, intervals: [100] }).toBe(true);
    expect(this.#process.exitCode, 'exit code of the server').toBeNull();
  }

  async stop() {
    if (this.#process?.kill()) await once(this.#process, 'exit');
  }

  async deleteData() {
    await dropDatabase(this.#environment.DATABASE_URL);
    await rm(this.#environment.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  /** Calls the API, as the user with `email` if given, and returns the JSON body. Throws unless the status is 2xx. */
  async sendRequest(method, requestPath, { email, body } = {}) {
    const headers = { 'Content-Type': 'application/json' };
    if (email) headers.Authorization = `Bearer ${await this.getToken(email)}`;
    const response = await fetch(this.url + requestPath, { method, headers, body: body && JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${requestPath} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** The emails, SMS and pushes sent so far, newest first. */
  async readOutbox() {
    return (await this.sendRequest('GET', '/dev/outbox')).items;
  }

  async waitForSignInCode(recipient) {
    const findCode = async () => {
      const message = (await this.readOutbox()).find((item) => item.recipient === recipient);
      return message?.text.match(/\b\d{6}\b/)?.[0];
    };
    await expect.poll(findCode).toBeDefined();
    return findCode();
  }

  /** Signs in through the API. An unknown email becomes a new user with a display name. */
  async getToken(email) {
    if (!this.#tokensByEmail.has(email)) {
      await this.sendRequest('POST', '/auth/request-code', { body: { email } });
      const code = await this.waitForSignInCode(email);
      const { token, user } = await this.sendRequest('POST', '/auth/verify', { body: { email, code } });
      this.#tokensByEmail.set(email, token);
      if (!user.displayName) await this.sendRequest('PATCH', '/me', { email, body: { displayName: 'Ada Kaya' } });
    }
    return this.#tokensByEmail.get(email);
  }

  /** Moves the server's clock forward and runs every sweep. */
  advanceMinutes(minutes) {
    return this.sendRequest('POST', '/dev/clock/advance', { body: { minutes } });
  }
}
