import { describe, expect, it } from 'vitest';
import { sessions, verificationCodes } from '../../src/modules/auth/tables.ts';
import { createIncorrectCode, readLatestCode, requestTestCode, signInWithCode } from '../builders/auth.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const email = 'deniz@example.com';

const requestCode = (identifier = { email }) => server.guest.post('/auth/request-code').send(identifier);
const verifyCode = (code) => server.guest.post('/auth/verify').send({ email, code });
const getOutcome = (response) => [response.status, response.body.code];

describe('identifiers', () => {
  it.each([' INFO@Example.com ', 'İNFO@example.com', 'ınfo@example.com'])(
    'signs %j in as info@example.com',
    async (typedEmail) => {
      const user = await createTestUser(server, { email: 'info@example.com' });

      const response = await signInWithCode(server, { email: typedEmail });

      expect(response.body.user.id).toBe(user.id);
    },
  );

  it.each(['0532 000 00 00', '5320000000', '+90 (532) 000 0000'])('signs %j in as +905320000000', async (phone) => {
    const user = await createTestUser(server, { phone: '+905320000000' });

    const response = await signInWithCode(server, { phone });

    expect(response.body.user.id).toBe(user.id);
  });

  it.each([
    [{ phone: '0212 555 00 00' }, 'phone', 'phone_not_mobile'],
    [{ phone: '0532' }, 'phone', 'phone_invalid'],
    [{ email: 'deniz@' }, 'email', 'email_invalid'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'email', 'email_invalid'],
    [{}, 'email', 'custom'],
    [{ email, phone: '05320000000' }, 'email', 'custom'],
  ])('returns 400 with the reason for %j', async (identifier, path, reason) => {
    const response = await requestCode(identifier).expect(400);

    expect(response.body.details.fields).toMatchObject([{ path, reason }]);
  });

  it('returns 400 for a phone when SMS is not configured', async () => {
    server.dependencies.smsSender = null;

    expect(getOutcome(await requestCode({ phone: '05320000000' }))).toEqual([400, 'phone_sign_in_unavailable']);
  });
});

describe('first sign-in', () => {
  it('creates a user with an empty displayName and marketing topics off', async () => {
    const response = await signInWithCode(server, { email });

    expect(response.body.user).toMatchObject({
      email,
      displayName: '',
      isStaff: false,
      notifPrefs: { products: false, discounts: false, campaigns: false, orders: true },
    });
  });

  it("stores the request's language", async () => {
    const code = await requestTestCode(server, { email });

    const response = await verifyCode(code).set('Accept-Language', 'en');

    expect(response.body.user.language).toBe('en');
  });

  it('returns a token that authenticates requests', async () => {
    const { body } = await signInWithCode(server, { email });

    const response = await server.createClient(body.token).get('/me').expect(200);

    expect(response.body.id).toBe(body.user.id);
  });
});

describe('code message', () => {
  it("uses an existing user's language", async () => {
    await createTestUser(server, { email, language: 'en' });

    await requestCode().set('Accept-Language', 'tr');

    expect(server.outbox[0].text).toMatch(/^Your Rampa sign-in code: \d{6}\n/);
  });

  it('sends one short SMS to the E.164 number', async () => {
    await requestCode({ phone: '0532 000 00 00' });

    expect(server.outbox).toMatchObject([
      { channel: 'sms', recipient: '+905320000000', text: expect.stringMatching(/^Rampa giriş kodun: \d{6}$/) },
    ]);
  });

  it('returns 503 when the provider fails, and allows an immediate retry', async () => {
    const { emailSender } = server.dependencies;
    server.dependencies.emailSender = { send: () => Promise.reject(new Error('SMTP delivery failed')) };
    expect(getOutcome(await requestCode())).toEqual([503, 'code_delivery_failed']);

    server.dependencies.emailSender = emailSender;

    await requestCode().expect(200);
  });
});

describe('code validity', () => {
  it('returns 400 with remainingAttemptCount for an incorrect code', async () => {
    const code = await requestTestCode(server, { email });

    const response = await verifyCode(createIncorrectCode(code)).expect(400);

    expect(response.body).toMatchObject({ code: 'code_incorrect', details: { remainingAttemptCount: 4 } });
  });

  it('accepts a code typed with spaces', async () => {
    const code = await requestTestCode(server, { email });

    await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
  });

  it.each([
    [9, [200, undefined]],
    [10, [400, 'code_expired']],
  ])('after %i minutes returns %j', async (minuteCount, expectedOutcome) => {
    const code = await requestTestCode(server, { email });
    server.dependencies.clock.advanceMinutes(minuteCount);

    expect(getOutcome(await verifyCode(code))).toEqual(expectedOutcome);
  });

  it('accepts only the newest code', async () => {
    const previousCode = await requestTestCode(server, { email });
    server.dependencies.clock.advanceMinutes(1);
    const newestCode = await requestTestCode(server, { email });

    await verifyCode(previousCode).expect(400);
    await verifyCode(newestCode).expect(200);
  });

  it('accepts a code once when it is sent concurrently', async () => {
    const code = await requestTestCode(server, { email });

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  it("refuses another recipient's code", async () => {
    await requestTestCode(server, { email });
    const otherCode = await requestTestCode(server, { email: 'ece@example.com' });

    await verifyCode(otherCode).expect(400);
  });
});

describe('limits', () => {
  it.each([
    [4, [200, undefined]],
    [5, [429, 'too_many_attempts']],
  ])('after %i incorrect attempts the correct code returns %j', async (attemptCount, expectedOutcome) => {
    const code = await requestTestCode(server, { email });
    for (let index = 0; index < attemptCount; index++) await verifyCode(createIncorrectCode(code)).expect(400);

    expect(getOutcome(await verifyCode(code))).toEqual(expectedOutcome);
  });

  it('compares only 5 of 20 concurrent attempts', async () => {
    const incorrectCode = createIncorrectCode(await requestTestCode(server, { email }));

    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(incorrectCode)));

    expect(responses.filter((response) => response.body.code === 'code_incorrect')).toHaveLength(5);
  });

  it('returns 429 for a second request within 60 seconds and keeps the first code', async () => {
    const code = await requestTestCode(server, { email });

    const response = await requestCode().expect(429);

    expect(response.body).toMatchObject({
      code: 'code_requested_too_soon',
      details: { recipient: email, retryAfterSeconds: expect.any(Number) },
    });
    await verifyCode(code).expect(200);
  });

  it('sends one message for concurrent requests', async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);

    expect(server.outbox).toHaveLength(1);
    await verifyCode(readLatestCode(server)).expect(200);
  });

  it('returns 429 for the seventh code to one recipient within an hour', async () => {
    server.dependencies.config.limits.codesPerRecipientPerHour = 6;
    for (let index = 0; index < 6; index++) {
      await requestCode().expect(200);
      server.dependencies.clock.advanceMinutes(1);
    }

    expect(getOutcome(await requestCode())).toEqual([429, 'rate_limited']);
  });

  it('returns 429 past the hourly limit of one IP address', async () => {
    server.dependencies.config.limits.codesPerIpPerHour = 1;
    await requestCode().expect(200);

    expect(getOutcome(await requestCode({ email: 'ece@example.com' }))).toEqual([429, 'rate_limited']);
  });
});

describe('storage', () => {
  it('stores neither the code nor its recipient', async () => {
    const code = await requestTestCode(server, { email });

    const storedText = JSON.stringify(await server.database.select().from(verificationCodes));

    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(email);
  });

  it('does not store the token', async () => {
    const { body } = await signInWithCode(server, { email });

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(body.token);
  });

  it('deletes expired codes', async () => {
    await requestCode();

    await server.advanceMinutes(11);

    expect(await server.database.$count(verificationCodes)).toBe(0);
  });
});

describe('POST /auth/sign-out', () => {
  it("revokes only the request's token", async () => {
    const user = await createTestUser(server, { email });
    const otherDevice = server.createClient((await signInWithCode(server, { email })).body.token);

    await user.api.post('/auth/sign-out').expect(204);

    await user.api.get('/me').expect(401);
    await otherDevice.get('/me').expect(200);
  });
});
