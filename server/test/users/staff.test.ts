import { describe, expect, it } from 'vitest';
import { signInWithCode } from '../builders/auth.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { runScript } from '../config/runScript.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe('/staff/members', () => {
  it('lists only staff users', async () => {
    const staff = await createTestStaff(server);
    await createTestUser(server);

    const response = await staff.api.get('/staff/members').expect(200);

    expect(response.body.items).toEqual([{ id: staff.id, displayName: 'Ece Karaca', email: staff.email, phone: null }]);
  });

  it.each([{ email: ' MERT@example.com' }, { phone: '0532 000 00 00' }])('adds the account of %j', async (body) => {
    const staff = await createTestStaff(server);
    const user = await createTestUser(server, { email: 'mert@example.com', phone: '+905320000000' });

    await staff.api.post('/staff/members').send(body).expect(200);

    await user.api.get('/staff/members').expect(200);
  });

  it('returns 404 for an email without an account', async () => {
    const staff = await createTestStaff(server);

    const response = await staff.api.post('/staff/members').send({ email: 'mert@example.com' });

    expect([response.status, response.body.code]).toEqual([404, 'account_not_found']);
  });

  it("revokes a removed user's access at once", async () => {
    const [staff, removedStaff] = [await createTestStaff(server), await createTestStaff(server)];

    await staff.api.delete(`/staff/members/${removedStaff.id}`).expect(204);

    await removedStaff.api.get('/staff/members').expect(403);
  });

  it('returns 409 for the last staff user', async () => {
    const staff = await createTestStaff(server);

    const response = await staff.api.delete(`/staff/members/${staff.id}`);

    expect([response.status, response.body.code]).toEqual([409, 'last_staff']);
  });

  it('keeps one staff user when all remove themselves concurrently', async () => {
    const staffUsers = await Promise.all(Array.from({ length: 4 }, () => createTestStaff(server)));

    const responses = await Promise.all(staffUsers.map((staff) => staff.api.delete(`/staff/members/${staff.id}`)));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 204, 204, 409]);
  });
});

describe('create-staff command', () => {
  const runCreateStaff = (email) =>
    runScript('src/commands/createStaff.ts', [email], { DATABASE_URL: server.dependencies.config.databaseUrl });

  it('creates an account that signs in as staff', async () => {
    expect((await runCreateStaff('Owner@Example.com')).exitCode).toBe(0);

    const response = await signInWithCode(server, { email: 'owner@example.com' });

    expect(response.body.user.isStaff).toBe(true);
  });

  it('makes an existing user staff', async () => {
    const user = await createTestUser(server);

    await runCreateStaff(user.email);

    await user.api.get('/staff/members').expect(200);
  });

  it('prints the usage for an invalid EMAIL', async () => {
    const result = await runCreateStaff('owner');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Usage: npm run create-staff') });
  });
});
