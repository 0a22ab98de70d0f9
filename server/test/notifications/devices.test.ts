import { describe, expect, it } from 'vitest';
import { createTestNotification, listPushes, registerTestDevice, signInAgain } from '../builders/notifications.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function listNotifiedTokens(user) {
  await createTestNotification(server, user);
  await server.runJobs();
  return listPushes(server)
    .map((push) => push.recipient)
    .sort();
}

async function createUserWithTwoDevices() {
  const user = await createTestUser(server);
  await registerTestDevice(user, { token: 'first' });
  await registerTestDevice(await signInAgain(server, user), { token: 'second', platform: 'android' });
  return user;
}

describe('POST /me/devices', () => {
  it("pushes to each of a user's devices", async () => {
    const user = await createUserWithTwoDevices();

    expect(await listNotifiedTokens(user)).toEqual(['first', 'second']);
  });

  it('stores a repeated token once', async () => {
    const user = await createTestUser(server);

    await Promise.all([1, 2, 3].map(() => registerTestDevice(user, { token: 'first' })));

    expect(await listNotifiedTokens(user)).toEqual(['first']);
  });

  it("replaces the session's previous token", async () => {
    const user = await createTestUser(server);
    await registerTestDevice(user, { token: 'previous' });

    await registerTestDevice(user, { token: 'rotated' });

    expect(await listNotifiedTokens(user)).toEqual(['rotated']);
  });

  it('drops the device when its session is revoked', async () => {
    const user = await createUserWithTwoDevices();

    await user.api.post('/auth/sign-out').expect(204);

    expect(await listNotifiedTokens(user)).toEqual(['second']);
  });

  it('stops pushing to a phone on which another user has signed in after an offline sign-out', async () => {
    const user = await createUserWithTwoDevices();

    await registerTestDevice(await createTestUser(server), { token: 'first' });

    expect(await listNotifiedTokens(user)).toEqual(['second']);
  });

  it("keeps the new owner's device when the previous owner's session is revoked", async () => {
    const previousOwner = await createUserWithTwoDevices();
    const newOwner = await createTestUser(server);
    await registerTestDevice(newOwner, { token: 'first' });

    await previousOwner.api.post('/auth/sign-out').expect(204);

    expect(await listNotifiedTokens(newOwner)).toEqual(['first']);
  });

  it.each(['', '..', 'a/b', 'a b', 'a'.repeat(513)])('returns 400 for the malformed token %#', async (token) => {
    const user = await createTestUser(server);

    const response = await user.api.post('/me/devices').send({ token, platform: 'ios' });

    expect(response.status).toBe(400);
  });
});
