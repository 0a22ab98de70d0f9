import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildTrackingUrl } from '../../src/modules/settings/carriers.ts';
import { createTestSettings, TEST_BANK_ACCOUNT, TEST_SELLER } from '../builders/settings.ts';
import { createTestStaff } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CARRIER_INPUT = { name: 'Moda Kurye', trackingUrlTemplate: 'https://kurye.test/takip?no={n}' };

const getConfig = async () => (await server.guest.get('/config').expect(200)).body;

async function sendAsStaff(method, path, body) {
  const staff = await createTestStaff(server);
  return staff.api[method](`/staff/settings${path}`).send(body);
}

describe('GET /config', () => {
  it('offers no transfer and no seller in an empty shop', async () => {
    expect(await getConfig()).toEqual({
      seller: null,
      returnCarrierName: null,
      signInMethods: ['email', 'phone'],
      paymentMethods: ['card', 'cod'],
      rules: expect.objectContaining({ transferPaymentHours: 72, returnWindowDays: 14 }),
    });
  });

  it('omits the methods whose provider is not configured', async () => {
    Object.assign(server.dependencies, { smsSender: null, paymentProvider: null });

    expect(await getConfig()).toMatchObject({ signInMethods: ['email'], paymentMethods: ['cod'] });
  });
});

describe('seller', () => {
  it('is published with its return carrier', async () => {
    await sendAsStaff('put', '/seller', { ...TEST_SELLER, phone: '02160000000', returnCarrierId: 'aras' });

    expect(await getConfig()).toMatchObject({ seller: TEST_SELLER, returnCarrierName: 'Aras Kargo' });
  });

  it.each(['444 0 123', '0850 222 00 00', '0532 000 00 00'])('accepts the phone %s', async (phone) => {
    expect((await sendAsStaff('put', '/seller', { ...TEST_SELLER, phone })).status).toBe(200);
  });

  it.each([
    [{ taxNumber: '12345' }, 'tax_number_invalid'],
    [{ mersisNumber: '1' }, 'mersis_number_invalid'],
    [{ phone: '12' }, 'business_phone_invalid'],
    [{ returnCarrierId: 'unknown' }, 'invalid_value'],
  ])('returns 400 with the reason for %j', async (overrides, reason) => {
    const response = await sendAsStaff('put', '/seller', { ...TEST_SELLER, ...overrides });

    expect(response.body.details.fields).toMatchObject([{ path: Object.keys(overrides)[0], reason }]);
  });
});

describe('bank account', () => {
  it('normalizes the case and spacing of iban', async () => {
    const iban = ' tr33 0006 1005 1978 6457 8413 26 ';

    const response = await sendAsStaff('put', '/bank-account', { ...TEST_BANK_ACCOUNT, iban });

    expect(response.body.bankAccount).toEqual(TEST_BANK_ACCOUNT);
  });

  it.each(['TR330006100519786457841327', 'TR3300061005', 'DE89370400440532013000'])('refuses %s', async (iban) => {
    const response = await sendAsStaff('put', '/bank-account', { ...TEST_BANK_ACCOUNT, iban });

    expect(response.body.details.fields).toMatchObject([{ path: 'iban', reason: 'iban_invalid' }]);
  });

  it('enables transfer once it is set', async () => {
    await sendAsStaff('put', '/bank-account', TEST_BANK_ACCOUNT);

    expect((await getConfig()).paymentMethods).toContain('transfer');
  });

  it('disables transfer once it is removed, and keeps the seller', async () => {
    await createTestSettings(server);

    await sendAsStaff('delete', '/bank-account');

    expect(await getConfig()).toMatchObject({ seller: TEST_SELLER, paymentMethods: ['card', 'cod'] });
  });
});

describe('carriers', () => {
  it('appends a new carrier to the defaults', async () => {
    const { carriers } = (await sendAsStaff('post', '/carriers', CARRIER_INPUT)).body;

    expect([carriers[0], carriers.at(-1)]).toMatchObject([{ id: 'yurtici' }, { ...CARRIER_INPUT, isActive: true }]);
  });

  it('adds one carrier when a request repeats its id', async () => {
    const input = { ...CARRIER_INPUT, id: randomUUID() };
    await sendAsStaff('post', '/carriers', input);

    const { carriers } = (await sendAsStaff('post', '/carriers', input)).body;

    expect(carriers.filter((carrier) => carrier.name === input.name)).toHaveLength(1);
  });

  it('changes a default carrier at its index', async () => {
    const response = await sendAsStaff('put', '/carriers/yurtici', { ...CARRIER_INPUT, isActive: false });

    expect(response.body.carriers[0]).toEqual({ id: 'yurtici', ...CARRIER_INPUT, isActive: false });
  });

  it('keeps concurrently added carriers', async () => {
    const names = ['Kurye A', 'Kurye B', 'Kurye C'];

    await Promise.all(names.map((name) => sendAsStaff('post', '/carriers', { ...CARRIER_INPUT, name })));

    const { carriers } = (await sendAsStaff('get', '')).body;
    expect(carriers.map((carrier) => carrier.name)).toEqual(expect.arrayContaining(names));
  });

  it('returns 404 for an unknown id', async () => {
    expect((await sendAsStaff('put', '/carriers/unknown', CARRIER_INPUT)).status).toBe(404);
  });

  it.each(['javascript:alert(1)', 'http://kurye.test/{n}', 'https://{n}.kurye.test', 'kurye.test'])(
    'refuses the trackingUrlTemplate %s',
    async (trackingUrlTemplate) => {
      const response = await sendAsStaff('post', '/carriers', { ...CARRIER_INPUT, trackingUrlTemplate });

      expect(response.body.details.fields).toMatchObject([{ reason: 'tracking_url_invalid' }]);
    },
  );

  it.each(['{N}', '{no}', '{{n}}', '{n', '%7Bn%7D'])('refuses the placeholder %s', async (placeholder) => {
    const trackingUrlTemplate = `https://kurye.test/takip?no=${placeholder}`;

    const response = await sendAsStaff('post', '/carriers', { ...CARRIER_INPUT, trackingUrlTemplate });

    expect(response.body.details.fields).toMatchObject([{ reason: 'tracking_placeholder_invalid' }]);
  });

  it('URL-encodes the tracking number', () => {
    expect(buildTrackingUrl(CARRIER_INPUT, 'A 1&$&')).toBe('https://kurye.test/takip?no=A%201%26%24%26');
  });
});
