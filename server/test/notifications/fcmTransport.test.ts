import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createFcmTransport } from '../../src/adapters/push/fcmTransport.ts';
import { decodeJwt, leaveUnanswered, PUSH_MESSAGE, respondWithGarbage, respondWithJson } from './pushFixtures.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'rampa-fcm-'));
const serviceAccountFile = path.join(directory, 'service-account.json');
const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

beforeAll(() => {
  const serviceAccount = {
    project_id: 'rampa-test',
    client_email: 'push@example.com',
    private_key: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  writeFileSync(serviceAccountFile, JSON.stringify(serviceAccount));
});
afterAll(() => rmSync(directory, { recursive: true }));

const grantToken = respondWithJson(200, { access_token: 'access-1', expires_in: 3600, token_type: 'Bearer' });
const acceptPush = respondWithJson(200, { name: 'projects/rampa-test/messages/1' });
const createFcmDetail = (errorCode) => ({ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode });
const BAD_REQUEST_DETAIL = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };

/** Returns a transport whose every request goes to a mock on loopback, which answers with `responders` in order. */
async function startFcmMock(responders, timeoutMs = 10_000) {
  const requests = [];
  const mock = createServer(async (request, response) => {
    const respond = responders.shift() ?? leaveUnanswered;
    requests.push({
      url: decodeURIComponent(request.url.slice(1)),
      headers: request.headers,
      body: await text(request),
    });
    respond(response);
  });
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => mock.close().closeAllConnections());

  const fetchImplementation = (url, options) =>
    fetch(`http://127.0.0.1:${mock.address().port}/${encodeURIComponent(url)}`, options);
  const transport = createFcmTransport({ serviceAccountFile }, { fetchImplementation, timeoutMs });
  return { requests, sendPush: () => transport.send('device:token', PUSH_MESSAGE) };
}

describe('FCM token exchange', () => {
  it('trades an RS256 JWT with the messaging scope for an access token', async () => {
    const { sendPush, requests } = await startFcmMock([grantToken, acceptPush]);

    await sendPush();

    const assertion = new URLSearchParams(requests[0].body).get('assertion');
    expect(requests[0].url).toBe('https://oauth2.googleapis.com/token');
    expect(decodeJwt(assertion, signingKeys.publicKey)).toMatchObject({
      header: { alg: 'RS256' },
      claims: { iss: 'push@example.com', scope: 'https://www.googleapis.com/auth/firebase.messaging' },
      hasValidSignature: true,
    });
  });

  it('uses one access token for concurrent and later messages', async () => {
    const { sendPush, requests } = await startFcmMock([grantToken, acceptPush, acceptPush, acceptPush]);

    await Promise.all([sendPush(), sendPush()]);
    await sendPush();

    expect(requests.slice(1).map((request) => request.headers.authorization)).toEqual(Array(3).fill('Bearer access-1'));
  });

  it.each([
    ['a 500', respondWithJson(500, { error: 'internal_failure' })],
    ['a body that is not JSON', respondWithGarbage(200)],
  ])('throws on %s and recovers on the next send', async (_description, failure) => {
    const { sendPush } = await startFcmMock([failure, grantToken, acceptPush]);

    await expect(sendPush()).rejects.toThrow();

    expect(await sendPush()).toEqual({ status: 'accepted' });
  });

  it('throws when the exchange times out', async () => {
    const { sendPush } = await startFcmMock([leaveUnanswered], 200);

    await expect(sendPush()).rejects.toThrow(/timeout/);
  });

  it('names FCM_SERVICE_ACCOUNT_FILE when the file is missing', () => {
    const config = { serviceAccountFile: path.join(directory, 'missing.json') };

    expect(() => createFcmTransport(config)).toThrow(/FCM_SERVICE_ACCOUNT_FILE/);
  });
});

describe('FCM transport', () => {
  it("posts a notification on the topic's channel, with the deep link as a JSON string", async () => {
    const { sendPush, requests } = await startFcmMock([grantToken, acceptPush]);

    expect(await sendPush()).toEqual({ status: 'accepted' });
    expect(requests[1].url).toBe('https://fcm.googleapis.com/v1/projects/rampa-test/messages:send');
    expect(JSON.parse(requests[1].body).message).toEqual({
      token: 'device:token',
      notification: { title: PUSH_MESSAGE.title, body: PUSH_MESSAGE.body },
      data: { body: `{"notificationId":"${PUSH_MESSAGE.notificationId}","deepLink":"rampa://orders/1"}` },
      android: { priority: 'HIGH', notification: { channel_id: 'orders', tag: PUSH_MESSAGE.notificationId } },
    });
  });

  it.each([
    [404, 'NOT_FOUND', 'invalid_token', [createFcmDetail('UNREGISTERED')]],
    [404, 'NOT_FOUND', 'rejected', []],
    [400, 'INVALID_ARGUMENT', 'invalid_token', [createFcmDetail('INVALID_ARGUMENT')]],
    [400, 'INVALID_ARGUMENT', 'rejected', [createFcmDetail('INVALID_ARGUMENT'), BAD_REQUEST_DETAIL]],
    [403, 'PERMISSION_DENIED', 'rejected', [createFcmDetail('SENDER_ID_MISMATCH')]],
    [429, 'RESOURCE_EXHAUSTED', 'retry', [createFcmDetail('QUOTA_EXCEEDED')]],
    [500, 'INTERNAL', 'retry', [createFcmDetail('INTERNAL')]],
  ])('maps %i %s to %s given the details %j', async (httpStatus, status, expectedStatus, details) => {
    const { sendPush } = await startFcmMock([grantToken, respondWithJson(httpStatus, { error: { status, details } })]);

    expect(await sendPush()).toMatchObject({ status: expectedStatus });
  });

  it('reports Retry-After', async () => {
    const refusal = respondWithJson(503, { error: { status: 'UNAVAILABLE' } }, { 'retry-after': '300' });
    const { sendPush } = await startFcmMock([grantToken, refusal]);

    expect(await sendPush()).toMatchObject({ status: 'retry', retryAfterSeconds: 300 });
  });

  it.each([200, 404, 502])('retries a %i response that is not JSON', async (status) => {
    const { sendPush } = await startFcmMock([grantToken, respondWithGarbage(status)]);

    expect(await sendPush()).toMatchObject({ status: 'retry' });
  });

  it('throws when the request times out', async () => {
    const { sendPush } = await startFcmMock([grantToken, leaveUnanswered], 200);

    await expect(sendPush()).rejects.toThrow(/timeout/);
  });
});
