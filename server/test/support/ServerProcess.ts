import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';

const SOURCE_ENTRY = ['--import', 'tsx', 'src/main.ts'];
export const BUILT_ENTRY = ['dist/main.js'];

const START_TIMEOUT_MS = 60_000;

async function findFreePort() {
  const netServer = createServer();
  await once(netServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = netServer.address();
  await once(netServer.close(), 'close');
  return port;
}

export function toIyzicoVariables({ baseUrl, apiKey, secretKey }) {
  return { IYZICO_BASE_URL: baseUrl, IYZICO_API_KEY: apiKey, IYZICO_SECRET_KEY: secretKey };
}

/** The production entry in a child process, on the database and media directory of a LoopbackServer. */
export class ServerProcess {
  url;
  #child;
  #exit;

  /** `variables` must include SMTP_URL. */
  async start({ config }, variables, entry = SOURCE_ENTRY) {
    const port = await findFreePort();
    this.url = `http://127.0.0.1:${port}`;
    const env = {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      PORT: String(port),
      PUBLIC_URL: this.url,
      DATABASE_URL: config.databaseUrl,
      MEDIA_DIRECTORY: config.mediaDirectory,
      CODE_HASH_SECRET: config.codeHashSecret,
      SMTP_FROM: 'Rampa <shop@example.com>',
      ...variables,
    };
    const cwd = new URL('../..', import.meta.url);
    this.#child = spawn(process.execPath, entry, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
    this.#exit = once(this.#child, 'exit');
    await this.#waitUntilHealthy();
    return this;
  }

  async #waitUntilHealthy() {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (this.#child.exitCode === null && Date.now() < deadline) {
      const response = await fetch(`${this.url}/health`).catch(() => undefined);
      if (response?.ok) return;
      await sleep(50);
    }
    this.#child.kill('SIGKILL');
    throw new Error(`The server at ${this.url} did not become healthy; exitCode=${this.#child.exitCode}`);
  }

  /** A supertest agent; without `token`, a guest. */
  createClient(token) {
    const client = supertest.agent(this.url);
    return token ? client.auth(token, { type: 'bearer' }) : client;
  }

  /** The same user, with an `api` client that calls this process. */
  connectUser(user) {
    return { ...user, api: this.createClient(user.token) };
  }

  readMemoryMiB() {
    return Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(this.#child.pid)])) / 1024);
  }

  /** Resolves to the exit code, which is null after SIGKILL. */
  async stop(signal = 'SIGKILL') {
    this.#child.kill(signal);
    const [exitCode] = await this.#exit;
    return exitCode;
  }
}
