import { describe, expect, it } from 'vitest';
import { consentChanges } from '../../src/modules/users/tables.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const patchPreferences = (user, notifPrefs) => user.api.patch('/me').send({ notifPrefs }).expect(200);

describe('PATCH /me', () => {
  it('changes displayName and language', async () => {
    const user = await createTestUser(server);

    await user.api.patch('/me').send({ displayName: '  Çağla  ', language: 'en' }).expect(200);

    expect((await user.api.get('/me')).body).toMatchObject({ displayName: 'Çağla', language: 'en' });
  });

  it('ignores fields that a user must not set', async () => {
    const user = await createTestUser(server);

    const response = await user.api.patch('/me').send({ isStaff: true, pointsBalance: 500, email: 'a@example.com' });

    expect(response.body).toMatchObject({ isStaff: false, pointsBalance: 0, email: user.email });
  });

  it('keeps concurrent changes to different topics', async () => {
    const user = await createTestUser(server);

    await Promise.all([patchPreferences(user, { products: true }), patchPreferences(user, { orders: false })]);

    expect((await user.api.get('/me')).body.notifPrefs).toEqual({
      products: true,
      discounts: false,
      campaigns: false,
      orders: false,
    });
  });

  it('logs each changed topic, and no unchanged one', async () => {
    const user = await createTestUser(server);

    await patchPreferences(user, { campaigns: true, orders: true });
    server.dependencies.clock.advanceMinutes(1);
    await patchPreferences(user, { campaigns: false });

    expect(await server.database.select().from(consentChanges).orderBy(consentChanges.createdAt)).toMatchObject([
      { userId: user.id, topic: 'campaigns', isEnabled: true, textVersion: 1 },
      { userId: user.id, topic: 'campaigns', isEnabled: false, textVersion: 1 },
    ]);
  });
});
