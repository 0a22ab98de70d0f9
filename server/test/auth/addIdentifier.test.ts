import { describe, expect, it } from 'vitest';
import { requestNewIdentifierCode, signInWithCode } from '../builders/auth.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const phone = '+905320000000';

async function addIdentifier(user, identifier) {
  const code = await requestNewIdentifierCode(server, user, identifier);
  return user.api.post('/me/identifiers').send({ ...identifier, code });
}

describe('POST /me/identifiers', () => {
  it('lets the added phone sign in to the same account', async () => {
    const user = await createTestUser(server);

    await addIdentifier(user, { phone: '0532 000 00 00' });

    expect((await signInWithCode(server, { phone })).body.user).toMatchObject({ id: user.id, phone });
  });

  it('adds an email to an account that has only a phone', async () => {
    const user = await createTestUser(server, { email: null, phone });

    const response = await addIdentifier(user, { email: 'Deniz@Example.com' });

    expect(response.body).toMatchObject({ email: 'deniz@example.com', phone });
  });

  it.each([
    [{ email: 'deniz@example.com' }, { phone }, 'deniz@example.com'],
    [{ email: null, phone }, { email: 'deniz@example.com' }, phone],
  ])('notifies the existing identifier of %j', async (identifiers, addedIdentifier, recipient) => {
    await addIdentifier(await createTestUser(server, identifiers), addedIdentifier);

    await server.runJobs();

    expect(server.outbox[0]).toMatchObject({ recipient, text: expect.stringContaining('eklendi. Sen eklemediysen') });
  });

  it('returns the user for a retry after a lost response', async () => {
    const user = await createTestUser(server);
    const body = { phone, code: await requestNewIdentifierCode(server, user, { phone }) };
    await user.api.post('/me/identifiers').send(body).expect(200);

    const response = await user.api.post('/me/identifiers').send(body).expect(200);

    expect(response.body.phone).toBe(phone);
  });

  it("sends no code to the user's current identifier", async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/me/identifiers/request-code').send({ email: user.email });

    expect([response.status, response.body.code]).toEqual([409, 'identifier_unchanged']);
  });

  it('returns 409 when another account has the identifier', async () => {
    await createTestUser(server, { phone });

    const response = await addIdentifier(await createTestUser(server), { phone });

    expect([response.status, response.body.code]).toEqual([409, 'identifier_in_use']);
  });

  it('returns 409 instead of replacing an identifier', async () => {
    const response = await addIdentifier(await createTestUser(server), { email: 'other@example.com' });

    expect([response.status, response.body.code]).toEqual([409, 'identifier_already_set']);
  });

  it('returns 400 without a requested code', async () => {
    const user = await createTestUser(server);

    await user.api.post('/me/identifiers').send({ phone, code: '123456' }).expect(400);
  });

  it('sends a code that is not valid for sign-in', async () => {
    const code = await requestNewIdentifierCode(server, await createTestUser(server), { phone });

    await server.guest.post('/auth/verify').send({ phone, code }).expect(400);
  });
});
