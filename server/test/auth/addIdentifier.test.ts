import { describe, expect, it } from 'vitest';
import { readLatestCode, signInWithCode } from '../builders/auth.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const phone = '+905320000000';

async function requestVerificationCode(user, identifier) {
  await user.api.post('/me/identifiers/request-code').send(identifier).expect(200);
  return readLatestCode(server);
}

async function addIdentifier(user, identifier) {
  const code = await requestVerificationCode(user, identifier);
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
    const code = await requestVerificationCode(await createTestUser(server), { phone });

    await server.guest.post('/auth/verify').send({ phone, code }).expect(400);
  });
});
