import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApnsTransport } from '../../src/adapters/push/apnsTransport.ts';
import { decodeJwt, leaveUnanswered, PUSH_MESSAGE, respondWithGarbage, respondWithJson } from './pushFixtures.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'rampa-apns-'));
const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const config = {
  keyFile: path.join(directory, 'key.p8'),
  keyId: 'KEY123',
  teamId: 'TEAM123',
  bundleId: 'com.example.rampa',
  environment: 'production',
};
let certificate;

beforeAll(() => {
  writeFileSync(config.keyFile, signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  certificate = execFileSync('openssl', ['req', '-new', '-x509', '-key', config.keyFile, '-subj', '/CN=localhost']);
});
afterAll(() => rmSync(directory, { recursive: true }));

const acceptPush = (response) => response.writeHead(200).end();

/** Returns a transport connected to an HTTP/2 mock on loopback, which answers with `responders` in order. */
async function startApnsMock(responders, requestTimeout = 10_000) {
  const requests = [];
  const mock = createSecureServer({ key: readFileSync(config.keyFile), cert: certificate });
  mock.on('request', async (request, response) => {
    const respond = responders.shift();
    requests.push({ headers: request.headers, body: await json(request) });
    respond(response);
  });
  const sessions = [];
  mock.on('session', (session) => sessions.push(session));
  await once(mock.listen(0, 'localhost'), 'listening');
  onTestFinished(() => {
    sessions.forEach((session) => session.destroy());
    mock.close();
  });

  const connection = { address: 'localhost', port: mock.address().port, ca: [certificate], requestTimeout };
  const transport = createApnsTransport(config, connection);
  return { requests, sendPush: () => transport.send('a1b2c3', PUSH_MESSAGE) };
}

describe('APNs transport', () => {
  it('posts an alert to the device path with the bundle id as its topic', async () => {
    const { sendPush, requests } = await startApnsMock([acceptPush]);

    expect(await sendPush()).toEqual({ status: 'accepted' });
    expect(requests[0].headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/a1b2c3',
      'apns-topic': 'com.example.rampa',
      'apns-push-type': 'alert',
      'apns-collapse-id': PUSH_MESSAGE.notificationId,
    });
  });

  it('puts the deep link under the top-level body key', async () => {
    const { sendPush, requests } = await startApnsMock([acceptPush]);

    await sendPush();

    expect(requests[0].body).toEqual({
      aps: { alert: { title: PUSH_MESSAGE.title, body: PUSH_MESSAGE.body }, sound: 'default', 'thread-id': 'orders' },
      body: { notificationId: PUSH_MESSAGE.notificationId, deepLink: 'rampa://orders/1' },
    });
  });

  it('authenticates with an ES256 JWT', async () => {
    const { sendPush, requests } = await startApnsMock([acceptPush]);

    await sendPush();

    expect(decodeJwt(requests[0].headers.authorization.replace('bearer ', ''), signingKeys.publicKey)).toMatchObject({
      header: { alg: 'ES256', kid: 'KEY123' },
      claims: { iss: 'TEAM123', iat: expect.any(Number) },
      hasValidSignature: true,
    });
  });

  it('uses a new JWT after ExpiredProviderToken', async () => {
    const refusal = respondWithJson(403, { reason: 'ExpiredProviderToken' });
    const { sendPush, requests } = await startApnsMock([refusal, acceptPush]);

    expect(await sendPush()).toMatchObject({ status: 'retry' });
    await sendPush();

    expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
  });

  it('reports since when an unregistered token is invalid', async () => {
    const refusal = respondWithJson(410, { reason: 'Unregistered', timestamp: 1_700_000_000_000 });
    const { sendPush } = await startApnsMock([refusal]);

    expect(await sendPush()).toMatchObject({ status: 'invalid_token', invalidSince: new Date(1_700_000_000_000) });
  });

  it.each([
    [400, 'BadDeviceToken', { status: 'invalid_token' }],
    [400, 'DeviceTokenNotForTopic', { status: 'invalid_token' }],
    [403, 'InvalidProviderToken', { status: 'rejected' }],
    [413, 'PayloadTooLarge', { status: 'rejected' }],
    [429, 'TooManyRequests', { status: 'retry' }],
    [500, 'InternalServerError', { status: 'retry', retryAfterSeconds: 900 }],
    [503, 'ServiceUnavailable', { status: 'retry', retryAfterSeconds: 900 }],
  ])('maps %i %s to %o after one request', async (status, reason, expectedOutcome) => {
    const { sendPush, requests } = await startApnsMock([respondWithJson(status, { reason })]);

    expect(await sendPush()).toMatchObject(expectedOutcome);
    expect(requests).toHaveLength(1);
  });

  it.each([200, 410, 502])('retries a %i response that is not JSON', async (status) => {
    const { sendPush } = await startApnsMock([respondWithGarbage(status)]);

    expect(await sendPush()).toMatchObject({ status: 'retry' });
  });

  it('retries a request that times out', async () => {
    const { sendPush } = await startApnsMock([leaveUnanswered], 200);

    expect(await sendPush()).toMatchObject({ status: 'retry' });
  });
});
