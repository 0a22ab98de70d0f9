import { describe, expect, it } from 'vitest';
import {
  createIncorrectCode,
  createReauthenticationToken,
  requestNewIdentifierCode,
  requestReauthenticationCode,
  requestTestCode,
  signInWithCode,
} from '../builders/auth.ts';
import { signInAgain } from '../builders/notifications.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const MINUTES_PER_DAY = 24 * 60;
const email = 'deniz@example.com';
const phone = '+905320000000';
const newPhone = '+905331112233';

const getOutcome = (response) => [response.status, response.body.code];
const createUser = () => createTestUser(server, { email, phone });
const putIdentifier = (user, body) => user.api.put('/me/identifiers').send(body);

/** Without `reauthenticationToken`, the user's current phone authorizes the replacement. */
async function createReplacementBody(user, reauthenticationToken) {
  return {
    phone: newPhone,
    reauthenticationToken: reauthenticationToken ?? (await createReauthenticationToken(server, user, 'phone')),
    code: await requestNewIdentifierCode(server, user, { phone: newPhone }),
  };
}

async function replacePhone(user, reauthenticationToken) {
  return putIdentifier(user, await createReplacementBody(user, reauthenticationToken));
}

describe('a replacement', () => {
  it('lets the new phone sign in to the account', async () => {
    const user = await createUser();

    await replacePhone(user);

    expect((await signInWithCode(server, { phone: newPhone })).body.user.id).toBe(user.id);
  });

  it('gives the next holder of the previous phone a new account', async () => {
    await replacePhone(await createUser());

    expect((await signInWithCode(server, { phone })).body.user).toMatchObject({ displayName: '', email: null });
  });

  it('can be authorized by the email when the phone is lost', async () => {
    const user = await createUser();

    const response = await replacePhone(user, await createReauthenticationToken(server, user, 'phone', { email }));

    expect(response.body).toMatchObject({ email, phone: newPhone });
  });

  it('notifies the previous phone', async () => {
    await replacePhone(await createUser());

    expect(server.outbox[0]).toMatchObject({ recipient: phone, text: expect.stringContaining('numarası değişti') });
  });

  it('succeeds when the notice cannot be sent', async () => {
    const user = await createUser();
    const body = await createReplacementBody(user);
    server.dependencies.smsSender = { send: () => Promise.reject(new Error('The SMPP gateway timed out')) };

    await putIdentifier(user, body).expect(200);
  });

  it("signs out the user's other sessions only", async () => {
    const user = await createUser();
    const [otherDevice, otherUser] = [await signInAgain(server, user), await createTestUser(server)];

    await replacePhone(user);

    await otherDevice.api.get('/me').expect(401);
    await user.api.get('/me').expect(200);
    await otherUser.api.get('/me').expect(200);
  });

  it('returns the user for a retry after a lost response', async () => {
    const user = await createUser();
    const body = await createReplacementBody(user);
    await putIdentifier(user, body).expect(200);

    expect((await putIdentifier(user, body).expect(200)).body.phone).toBe(newPhone);
  });

  it('returns 400 for an incorrect code of the new phone', async () => {
    const user = await createUser();
    const body = await createReplacementBody(user);

    const response = await putIdentifier(user, { ...body, code: createIncorrectCode(body.code) });

    expect(getOutcome(response)).toEqual([400, 'code_incorrect']);
  });

  it('returns 409 and keeps every session when another account has the phone', async () => {
    await createTestUser(server, { phone: newPhone });
    const user = await createUser();
    const otherDevice = await signInAgain(server, user);

    expect(getOutcome(await replacePhone(user))).toEqual([409, 'identifier_in_use']);
    await otherDevice.api.get('/me').expect(200);
  });
});

describe('reauthenticationToken', () => {
  const REFUSAL = [403, 'reauthentication_required'];

  it.each(['', 'token', '9999999999999.signature'])('is refused when it is %j', async (token) => {
    expect(getOutcome(await replacePhone(await createUser(), token))).toEqual(REFUSAL);
  });

  it('is refused when it belongs to another user', async () => {
    const otherUser = await createTestUser(server, { phone: '+905440000000' });
    const token = await createReauthenticationToken(server, otherUser, 'phone');

    expect(getOutcome(await replacePhone(await createUser(), token))).toEqual(REFUSAL);
  });

  it('is refused for the other kind of identifier', async () => {
    const user = await createUser();
    const token = await createReauthenticationToken(server, user, 'email');

    expect(getOutcome(await replacePhone(user, token))).toEqual(REFUSAL);
  });

  it('expires after 30 minutes', async () => {
    const user = await createUser();
    const token = await createReauthenticationToken(server, user, 'phone');
    server.dependencies.clock.advanceMinutes(30);

    expect(getOutcome(await replacePhone(user, token))).toEqual(REFUSAL);
  });

  it('authorizes one of two concurrent replacements', async () => {
    const user = await createUser();
    const body = await createReplacementBody(user);
    const otherPhone = '+905440000000';
    const otherCode = await requestNewIdentifierCode(server, user, { phone: otherPhone });

    const responses = await Promise.all([
      putIdentifier(user, body),
      putIdentifier(user, { ...body, phone: otherPhone, code: otherCode }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });

  it('is not issued for a sign-in code', async () => {
    const user = await createUser();
    const code = await requestTestCode(server, { phone });

    await user.api.post('/me/identifiers/phone/reauthentication').send({ phone, code }).expect(400);
  });

  it("is not issued for a code sent to another account's identifier", async () => {
    const otherUser = await createTestUser(server, { phone: newPhone });
    const code = await requestReauthenticationCode(server, otherUser, 'phone', { phone: newPhone });
    const user = await createUser();

    const response = await user.api.post('/me/identifiers/phone/reauthentication').send({ phone: newPhone, code });

    expect(getOutcome(response)).toEqual([409, 'identifier_not_current']);
  });
});

describe('a phone that a session has added', () => {
  async function createUserWithAddedPhone() {
    const user = await createTestUser(server, { email });
    const code = await requestNewIdentifierCode(server, user, { phone });
    await user.api.post('/me/identifiers').send({ phone, code }).expect(200);
    return { ...user, phone };
  }

  const requestCodeToReplaceEmail = (user, identifier = { phone }) =>
    user.api.post('/me/identifiers/email/reauthentication/request-code').send(identifier);

  it('cannot authorize the replacement of the email within 7 days', async () => {
    const user = await createUserWithAddedPhone();
    server.dependencies.clock.advanceMinutes(5 * MINUTES_PER_DAY);

    const response = await requestCodeToReplaceEmail(user).expect(409);

    expect(response.body).toMatchObject({ code: 'identifier_too_new', details: { remainingDayCount: 2 } });
  });

  it('cannot do so with a code that was requested for its own replacement', async () => {
    const user = await createUserWithAddedPhone();
    const code = await requestReauthenticationCode(server, user, 'phone', { phone });

    const response = await user.api.post('/me/identifiers/email/reauthentication').send({ phone, code });

    expect(getOutcome(response)).toEqual([409, 'identifier_too_new']);
  });

  it('passes the delay on to the phone that replaces it', async () => {
    const user = await createUserWithAddedPhone();
    await replacePhone(user);

    expect(getOutcome(await requestCodeToReplaceEmail(user, { phone: newPhone }))).toEqual([409, 'identifier_too_new']);
  });

  it('can authorize the replacement of the email after 7 days', async () => {
    const user = await createUserWithAddedPhone();
    server.dependencies.clock.advanceMinutes(7 * MINUTES_PER_DAY);

    await requestCodeToReplaceEmail(user).expect(200);
  });

  it("can be replaced at once with a code to the owner's email", async () => {
    const user = await createUserWithAddedPhone();

    const response = await replacePhone(user, await createReauthenticationToken(server, user, 'phone', { email }));

    expect(response.body.phone).toBe(newPhone);
  });
});
