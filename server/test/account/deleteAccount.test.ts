import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/tables.ts';
import { signInWithCode } from '../builders/auth.ts';
import { listPushes, registerTestDevice, signInAgain } from '../builders/notifications.ts';
import { createTestShop, deliverTestOrder, placeTestOrder, toLine } from '../builders/orders.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const MINUTES_PER_DAY = 24 * 60;

const isStored = async (user) => (await server.database.$count(users, eq(users.id, user.id))) > 0;
const listConfirmations = () => server.outbox.filter((message) => message.text.startsWith('Rampa hesabın silindi'));

async function createShopWithOpenOrder() {
  const shop = await createTestShop(server);
  return { ...shop, order: await placeTestOrder(shop.shopper, [toLine(shop.variant)]) };
}

describe('DELETE /me without an open order', () => {
  it.each([
    [{ email: 'deniz@example.com' }, 'deniz@example.com'],
    [{ email: null, phone: '+905320000000' }, '+905320000000'],
  ])('confirms the deletion of %j to %s', async (identifiers, recipient) => {
    const user = await createTestUser(server, identifiers);

    await user.api.delete('/me').expect(200, { status: 'deleted' });

    expect(listConfirmations()).toMatchObject([{ recipient }]);
  });

  it('deletes the account when the confirmation cannot be sent', async () => {
    const user = await createTestUser(server);
    server.dependencies.emailSender = { send: () => Promise.reject(new Error('SMTP delivery failed')) };

    await user.api.delete('/me').expect(200);

    expect(await isStored(user)).toBe(false);
  });

  it('lets the email create a new, empty account', async () => {
    const user = await createTestUser(server, { pointsBalance: 100 });
    await user.api.delete('/me').expect(200);

    const response = await signInWithCode(server, { email: user.email });

    expect(response.body.user).toMatchObject({ displayName: '', pointsBalance: 0 });
  });

  it('deletes once for concurrent requests', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all([user.api.delete('/me'), user.api.delete('/me')]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });

  it('returns 409 for the last staff user', async () => {
    const staff = await createTestStaff(server);

    const response = await staff.api.delete('/me');

    expect([response.status, response.body.code, await isStored(staff)]).toEqual([409, 'last_staff', true]);
  });
});

describe('DELETE /me with an open order', () => {
  it('signs out every device at once', async () => {
    const { shopper } = await createShopWithOpenOrder();
    const otherDevice = await signInAgain(server, shopper);

    await shopper.api.delete('/me').expect(200, { status: 'pending' });

    await shopper.api.get('/me').expect(401);
    await otherDevice.api.get('/me').expect(401);
  });

  it('sends no further push', async () => {
    const { shopper, staff, order } = await createShopWithOpenOrder();
    await registerTestDevice(shopper);
    await shopper.api.delete('/me').expect(200);

    await deliverTestOrder(staff, order);
    await server.runJobs();

    expect(listPushes(server)).toEqual([]);
  });

  it('refuses sign-in until the purge', async () => {
    const { shopper } = await createShopWithOpenOrder();
    await shopper.api.delete('/me').expect(200);

    const response = await signInWithCode(server, { email: shopper.email });

    expect([response.status, response.body.code]).toEqual([409, 'account_deletion_pending']);
  });

  it('purges and confirms once when concurrent sweeps follow the delivery', async () => {
    const { shopper, staff, order } = await createShopWithOpenOrder();
    await shopper.api.delete('/me').expect(200);
    await deliverTestOrder(staff, order);

    await Promise.all([server.advanceMinutes(1), server.advanceMinutes(1)]);

    expect([await isStored(shopper), listConfirmations().length]).toEqual([false, 1]);
  });

  it.each([
    [29, true],
    [30, false],
  ])('after %i days with the order still open, stored is %s', async (dayCount, expectedIsStored) => {
    const { shopper } = await createShopWithOpenOrder();
    await shopper.api.delete('/me').expect(200);

    await server.advanceMinutes(dayCount * MINUTES_PER_DAY);

    expect(await isStored(shopper)).toBe(expectedIsStored);
  });
});
