import { describe, expect, it } from 'vitest';
import { notifyStaff, notifyUsers } from '../../src/modules/notifications/notify.ts';
import { createTestNotification, listPushes, readInbox, registerTestDevice } from '../builders/notifications.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const CONTENT = { title: { tr: 'Başlık', en: 'Title' }, body: { tr: 'Metin', en: 'Text' } };

describe('notifyUser', () => {
  it("writes the inbox entry in the recipient's language", async () => {
    const user = await createTestUser(server, { language: 'en' });

    await createTestNotification(server, user);

    expect(await readInbox(user)).toMatchObject([
      { topic: 'orders', title: 'Your order has shipped', body: 'Tracking number 123', read: false },
    ]);
  });

  it("pushes to the recipient's device only", async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    const token = await registerTestDevice(user);
    await registerTestDevice(otherUser);

    await createTestNotification(server, user);
    await server.runJobs();

    expect(listPushes(server)).toMatchObject([
      { recipient: token, text: 'Siparişin kargoda: Takip numarası 123', deepLink: 'rampa://points' },
    ]);
  });

  it('writes no entry and no push for a disabled topic', async () => {
    const user = await createTestUser(server);
    await registerTestDevice(user);
    await user.api.patch('/me').send({ notifPrefs: { orders: false } });

    await createTestNotification(server, user);
    await server.runJobs();

    expect(await readInbox(user)).toEqual([]);
    expect(listPushes(server)).toEqual([]);
  });

  it('sends no push when the topic is disabled while the push is queued', async () => {
    const user = await createTestUser(server);
    await registerTestDevice(user);
    await createTestNotification(server, user);

    await user.api.patch('/me').send({ notifPrefs: { orders: false } });
    await server.runJobs();

    expect(listPushes(server)).toEqual([]);
  });

  it('delivers a spot decision when every preference is off', async () => {
    const notifPrefs = { products: false, discounts: false, campaigns: false, orders: false };
    const user = await createTestUser(server, { notifPrefs });

    await createTestNotification(server, user, { topic: 'spots' });

    expect(await readInbox(user)).toMatchObject([{ topic: 'spots' }]);
  });

  it('skips a user who has requested deletion', async () => {
    const user = await createTestUser(server, { deletionRequestedAt: new Date() });

    await createTestNotification(server, user);

    expect(await readInbox(user)).toEqual([]);
  });
});

describe('notifyUsers', () => {
  it('notifies the listed users only', async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

    await notifyUsers(server.database, { ...CONTENT, topic: 'orders', userIds: [user.id] }, new Date());

    expect(await readInbox(user)).toHaveLength(1);
    expect(await readInbox(otherUser)).toEqual([]);
  });
});

describe('notifyStaff', () => {
  it('notifies staff and no shopper', async () => {
    const [staff, shopper] = [await createTestStaff(server), await createTestUser(server)];

    await notifyStaff(server.database, CONTENT, new Date());

    expect(await readInbox(staff)).toMatchObject([{ topic: 'staff', title: 'Başlık', deepLink: null }]);
    expect(await readInbox(shopper)).toEqual([]);
  });

  it('leaves no entry and no push when the transaction rolls back', async () => {
    const staff = await createTestStaff(server);
    await registerTestDevice(staff);

    const result = server.database.transaction(async (transaction) => {
      await notifyStaff(transaction, CONTENT, new Date());
      transaction.rollback();
    });
    await expect(result).rejects.toThrow('Rollback');
    await server.runJobs();

    expect(await readInbox(staff)).toEqual([]);
    expect(listPushes(server)).toEqual([]);
  });
});
