import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/modules/auth/tables.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const advanceDays = (dayCount) => server.advanceMinutes(dayCount * 24 * 60);

describe('a session', () => {
  it.each([
    [179, 200],
    [181, 401],
  ])('unused for %i days gets %i', async (dayCount, expectedStatus) => {
    const user = await createTestUser(server);

    await advanceDays(dayCount);

    await user.api.get('/me').expect(expectedStatus);
  });

  it('is renewed by a request', async () => {
    const user = await createTestUser(server);
    await advanceDays(100);
    await user.api.get('/me').expect(200);

    await advanceDays(100);

    await user.api.get('/me').expect(200);
  });

  it('is not written to within a day of its recorded use', async () => {
    const user = await createTestUser(server);
    await server.advanceMinutes(23 * 60);

    await user.api.get('/me').expect(200);

    expect(await server.database.select().from(sessions)).toMatchObject([{ lastUsedAt: user.createdAt }]);
  });
});
