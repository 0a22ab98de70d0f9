import { describe, expect, it, vi } from 'vitest';
import { DevicePushGateway } from '../../src/adapters/push/DevicePushGateway.ts';
import { startBroadcast } from '../../src/modules/notifications/broadcasts.ts';
import {
  deliverPushesJob,
  MAX_PUSH_ATTEMPT_COUNT,
  PUSH_BATCH_SIZE,
} from '../../src/modules/notifications/deliverPushes.ts';
import { devices, pendingPushes } from '../../src/modules/notifications/tables.ts';
import {
  createTestNotification,
  listPushes,
  readInbox,
  registerTestDevice,
  signInAgain,
} from '../builders/notifications.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { createSubscribers, lockQueuedJobs, runNextJob } from './queueFixtures.ts';

const server = useTestServer();
const ACCEPTED = { status: 'accepted' };
const UNAVAILABLE = { status: 'retry', reason: 'ServiceUnavailable' };

/** Replaces the iOS transport with a mock of its `send`; Android is not configured. */
function mockTransport(send) {
  const sendMock = vi.fn(send);
  server.dependencies.pushGateway = new DevicePushGateway(server.dependencies, {
    ios: { send: sendMock },
    android: null,
  });
  return sendMock;
}

async function notifyUserWithDevice(overrides) {
  const user = await createTestUser(server);
  await registerTestDevice(user, { token: 'first' });
  await createTestNotification(server, user, overrides);
  return user;
}

async function runJobsAfter(minuteCount) {
  await server.advanceMinutes(minuteCount);
  await server.runJobs();
}

describe('a failed push', () => {
  it('leaves the inbox entry', async () => {
    mockTransport(() => Promise.reject(new Error('timeout')));
    const user = await notifyUserWithDevice();

    await server.runJobs();

    expect(await readInbox(user)).toHaveLength(1);
  });

  it('is retried when the transport throws', async () => {
    const send = mockTransport(async () => ACCEPTED).mockRejectedValueOnce(new Error('timeout'));
    await notifyUserWithDevice();
    await server.runJobs();

    await runJobsAfter(1);
    await runJobsAfter(60);

    expect(send).toHaveBeenCalledTimes(2);
  });

  it('is retried after 1, 2 and 4 minutes', async () => {
    const send = mockTransport(async () => UNAVAILABLE);
    await notifyUserWithDevice();
    await server.runJobs();

    const attemptCounts = [];
    for (let minute = 1; minute <= 7; minute += 1) {
      await runJobsAfter(1);
      attemptCounts.push(send.mock.calls.length);
    }

    expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  });

  it("waits for the provider's retryAfterSeconds", async () => {
    const send = mockTransport(async () => ({ ...UNAVAILABLE, retryAfterSeconds: 900 }));
    await notifyUserWithDevice();
    await server.runJobs();

    await runJobsAfter(10);
    expect(send).toHaveBeenCalledTimes(1);
    await runJobsAfter(5);
    expect(send).toHaveBeenCalledTimes(2);
  });

  it('is abandoned after MAX_PUSH_ATTEMPT_COUNT attempts', async () => {
    const send = mockTransport(async () => UNAVAILABLE);
    await notifyUserWithDevice();

    for (let index = 0; index <= MAX_PUSH_ATTEMPT_COUNT; index += 1) await runJobsAfter(180);

    expect(send).toHaveBeenCalledTimes(MAX_PUSH_ATTEMPT_COUNT);
  });

  it('is retried only on the device that failed', async () => {
    const send = mockTransport(async (token) => (token === 'first' ? ACCEPTED : UNAVAILABLE));
    const user = await notifyUserWithDevice();
    await registerTestDevice(await signInAgain(server, user), { token: 'second' });
    await server.runJobs();
    send.mockClear();

    await runJobsAfter(1);

    expect(send.mock.calls.map(([token]) => token)).toEqual(['second']);
  });

  it('is not retried when the provider rejects it', async () => {
    const send = mockTransport(async () => ({ status: 'rejected', reason: 'InvalidProviderToken' }));
    await notifyUserWithDevice();
    await server.runJobs();

    await runJobsAfter(60);

    expect(send).toHaveBeenCalledTimes(1);
  });
});

describe('an invalid token', () => {
  it('is deleted', async () => {
    mockTransport(async () => ({ status: 'invalid_token', reason: 'Unregistered' }));
    await notifyUserWithDevice();

    await server.runJobs();

    expect(await server.database.$count(devices)).toBe(0);
  });

  it('is kept when it was registered after invalidSince', async () => {
    mockTransport(async () => ({ status: 'invalid_token', reason: 'Unregistered', invalidSince: new Date(0) }));
    await notifyUserWithDevice();

    await server.runJobs();

    expect(await server.database.$count(devices)).toBe(1);
  });
});

describe('the push queue', () => {
  it('skips a device whose platform is not configured', async () => {
    const send = mockTransport(async () => ACCEPTED);
    const user = await createTestUser(server);
    await registerTestDevice(user, { platform: 'android' });
    await createTestNotification(server, user);

    await server.runJobs();

    expect(send).not.toHaveBeenCalled();
    expect(await server.database.$count(pendingPushes)).toBe(0);
  });

  it('truncates a long body between code points', async () => {
    const send = mockTransport(async () => ACCEPTED);
    await notifyUserWithDevice({ body: { tr: '🛹'.repeat(2000), en: '' } });

    await server.runJobs();

    expect(send.mock.calls[0][1].body).toBe(`${'🛹'.repeat(399)}…`);
  });

  it('sends each push once when two workers run concurrently', async () => {
    await notifyUserWithDevice();

    await Promise.all([1, 2].map(() => deliverPushesJob.run({}, server.dependencies)));

    expect(listPushes(server)).toHaveLength(1);
  });

  it('resends a push 2 minutes after its worker died', async () => {
    const send = mockTransport(async () => ACCEPTED).mockReturnValueOnce(new Promise(() => {}));
    await notifyUserWithDevice();
    await lockQueuedJobs(server);
    void deliverPushesJob.run({}, server.dependencies);
    await vi.waitUntil(() => send.mock.calls.length === 1, 20_000);

    await runJobsAfter(2);

    expect(send).toHaveBeenCalledTimes(2);
  });

  it('sends an order update in the first batch while a broadcast is waiting', async () => {
    await createSubscribers(server, PUSH_BATCH_SIZE * 2);
    const text = { tr: 'Kampanya', en: 'Campaign' };
    await startBroadcast(server.database, { topic: 'campaigns', title: text, body: text }, new Date());
    await runNextJob(server);
    await notifyUserWithDevice();

    await runNextJob(server);

    expect(listPushes(server)).toHaveLength(PUSH_BATCH_SIZE);
    expect(listPushes(server)).toContainEqual(expect.objectContaining({ recipient: 'first' }));
  });
});
