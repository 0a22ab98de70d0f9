import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/http/pagination.ts';
import { exportNotificationData } from '../../src/modules/notifications/notificationUserData.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { createTestNotification, readInbox, registerTestDevice } from '../builders/notifications.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function createUserWithEntries(entryCount) {
  const user = await createTestUser(server);
  for (let index = 0; index < entryCount; index += 1) {
    server.dependencies.clock.advanceMinutes(1);
    await createTestNotification(server, user, { title: { tr: String(index), en: String(index) } });
  }
  return user;
}

const readUnreadCount = async (user) => (await user.api.get('/notifications/unread-count')).body.unreadCount;

describe('the inbox', () => {
  it('lists the newest entry first', async () => {
    const user = await createUserWithEntries(3);

    expect((await readInbox(user)).map((entry) => entry.title)).toEqual(['2', '1', '0']);
  });

  it('continues from the cursor when an entry arrives between pages', async () => {
    const user = await createUserWithEntries(PAGE_SIZE + 1);
    const firstPage = await user.api.get('/notifications');
    await createTestNotification(server, user);

    const secondPage = await user.api.get('/notifications').query({ cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ title: '0' }], nextCursor: null });
  });

  it("follows a change of the user's language", async () => {
    const user = await createTestUser(server, { language: 'tr' });
    await createTestNotification(server, user);

    await user.api.patch('/me').send({ language: 'en' });

    expect(await readInbox(user)).toMatchObject([{ title: 'Your order has shipped' }]);
  });

  it('lowers the unread count when an entry is marked read', async () => {
    const user = await createUserWithEntries(3);
    const [entry] = await readInbox(user);

    await user.api.post(`/notifications/${entry.id}/read`).expect(204);

    expect(await readUnreadCount(user)).toBe(2);
  });

  it("returns 404 for another user's entry", async () => {
    const [entry] = await readInbox(await createUserWithEntries(1));
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.post(`/notifications/${entry.id}/read`);

    expect(response.status).toBe(404);
  });

  it("marks all of the caller's entries read, and no other user's", async () => {
    const [user, otherUser] = [await createUserWithEntries(2), await createUserWithEntries(2)];

    await user.api.post('/notifications/read').expect(204);

    expect(await readUnreadCount(user)).toBe(0);
    expect(await readUnreadCount(otherUser)).toBe(2);
  });

  it.each([
    [364, 1],
    [365, 0],
  ])('after %i days holds %i of 1 entry', async (dayCount, expectedEntryCount) => {
    await createUserWithEntries(1);

    await server.advanceMinutes(dayCount * 24 * 60);

    expect(await server.database.$count(notifications)).toBe(expectedEntryCount);
  });

  it('is exported with the devices, without their tokens', async () => {
    const user = await createUserWithEntries(1);
    await registerTestDevice(user);

    expect(await exportNotificationData(server.database, user.id)).toEqual({
      notifications: [expect.objectContaining({ title: '0', read: false })],
      devices: [{ platform: 'ios', registeredAt: expect.any(Date) }],
    });
  });
});
