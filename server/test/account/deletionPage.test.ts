import { describe, expect, it } from 'vitest';
import { createIncorrectCode, readLatestCode, requestTestCode } from '../builders/auth.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const postForm = (path, fields) => server.guest.post(path).set('Accept-Language', 'en').type('form').send(fields);
const confirmDeletion = (recipient, code) => postForm('/account/delete/confirm', { recipient, code });

async function requestDeletionCode(recipient) {
  await postForm('/account/delete', { recipient }).expect(200);
  return readLatestCode(server);
}

describe('/account/delete', () => {
  it.each([
    ['tr', 'Neler saklanır'],
    ['en', 'What is kept'],
  ])('says what is kept in %s', async (language, expectedText) => {
    const response = await server.guest.get('/account/delete').set('Accept-Language', language).expect(200);

    expect(response.text).toContain(expectedText);
  });

  it.each([' DENIZ@example.com', '0532 000 00 00'])('deletes the account of %j with its code', async (recipient) => {
    const user = await createTestUser(server, { email: 'deniz@example.com', phone: '+905320000000' });

    const response = await confirmDeletion(recipient, await requestDeletionCode(recipient));

    expect(response.text).toContain('Your account is deleted');
    await user.api.get('/me').expect(401);
  });

  it('shows the form again, and keeps the account, for an incorrect code', async () => {
    const user = await createTestUser(server);
    const code = await requestDeletionCode(user.email);

    const response = await confirmDeletion(user.email, createIncorrectCode(code)).expect(400);

    expect(response.text).toContain('That code is not right');
    await user.api.get('/me').expect(200);
  });

  it('refuses a code that was sent for sign-in', async () => {
    const user = await createTestUser(server);

    await confirmDeletion(user.email, await requestTestCode(server, { email: user.email })).expect(400);
  });

  it('says that no account exists only after the code is verified', async () => {
    const code = await requestDeletionCode('nobody@example.com');

    expect((await confirmDeletion('nobody@example.com', code)).text).toContain('No account found');
  });

  it('shows an invalid recipient escaped, with the reason', async () => {
    const response = await postForm('/account/delete', { recipient: '"><b>x' }).expect(400);

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;x"');
    expect(response.text).toContain('Enter an email address or a mobile number');
  });
});
