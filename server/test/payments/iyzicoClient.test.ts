import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { parseIyzicoCallback } from '../../src/adapters/payment/iyzicoCallback.ts';
import { createIyzicoPaymentProvider } from '../../src/adapters/payment/iyzicoPaymentProvider.ts';
import { formatRequestPrice } from '../../src/adapters/payment/iyzicoRequests.ts';
import { buildAuthorizationHeader } from '../../src/adapters/payment/iyzicoSignatures.ts';
import { IYZICO_FAULTS, IyzicoMock } from '../support/IyzicoMock.ts';

const AUTH_PATH = '/payment/v2/3dsecure/auth';
const PAYMENT = { attemptId: 'attempt-1', paymentId: '12345678', orderReference: 'ORD-1', amountKurus: 102_550 };
const REFUND = { refundId: 'refund-1', paymentId: '12345678', amountKurus: 102_550 };
const REQUEST = {
  ...PAYMENT,
  items: [{ id: 'variant-1', name: 'Tahta', priceKurus: 100_000 }],
  buyer: {
    id: 'user-1',
    fullName: 'Deniz Yılmaz',
    email: 'deniz@example.com',
    phone: '+905320000000',
    ip: '127.0.0.1',
    address: 'Moda Cad. 1, Kadıköy',
    city: 'İstanbul',
  },
  card: {
    cardHolderName: 'Deniz Yılmaz',
    cardNumber: '5528790000000008',
    expireMonth: 3,
    expireYear: 2040,
    cvc: '123',
  },
  callbackUrl: 'https://shop.example/payments/callback',
};

let mock;
let provider;

beforeEach(async () => {
  mock = await new IyzicoMock().start();
  provider = createIyzicoPaymentProvider(mock.config);
});
afterEach(() => mock.stop());

async function passChallenge() {
  await provider.initialize(REQUEST);
  mock.passChallenge(PAYMENT.attemptId);
}

function changeReply(path, changes) {
  mock.overrides[path] = (response, createReply) => response.json({ ...createReply(), ...changes });
}

describe('known-answer vectors', () => {
  it.each([
    [
      '/payment/detail',
      '{"locale":"tr","conversationId":"attempt-1","paymentId":"12345678"}',
      'IYZWSv2 YXBpS2V5OnRlc3QtYXBpLWtleSZyYW5kb21LZXk6MTcwMDAwMDAwMDAwMDEyMzQ1Njc4OSZzaWduYXR1cmU6NjQwYzAwYjlmMWY4MjQyNWY1YjE2N2ZiOTg2MzFkNjNhMzc1OGNiZDhjYjA0NGFmYjFlOGVjZWU0OTIyZDZkMQ==',
    ],
    [
      AUTH_PATH,
      '{"locale":"tr","conversationId":"attempt-1","paymentId":"12345678","paidPrice":"1025.5","basketId":"SİPARİŞ-1","currency":"TRY"}',
      'IYZWSv2 YXBpS2V5OnRlc3QtYXBpLWtleSZyYW5kb21LZXk6MTcwMDAwMDAwMDAwMDEyMzQ1Njc4OSZzaWduYXR1cmU6NTUxYWM1MWRmZWY4ZDM5OWY3OTlmMGZhYzI3ZTYwNzY2MGMzOTUyNWM4YjljZDI2NTFmNzJhYmU0YzY3ZjM3Ng==',
    ],
  ])('builds the authorization header of %s', (path, body, expectedHeader) => {
    expect(buildAuthorizationHeader(mock.config, '1700000000000123456789', path, body)).toBe(expectedHeader);
  });

  it('accepts the signature of an initialize reply, and decodes the page', async () => {
    changeReply('/payment/3dsecure/initialize', {
      signature: 'b072fcb5a9fae7e7966e5b26ca91393758bc92a5ca4055a4d4bbf935b1324f63',
    });

    expect(await provider.initialize(REQUEST)).toEqual({
      outcome: 'succeeded',
      paymentId: '12345678',
      html: '<p>Doğrulama</p>',
    });
  });

  it('accepts the signature of an auth reply whose prices have trailing zeros', async () => {
    const signature = 'd6b0a109f413f2b7d00d88d103f66f0a120894b75967e695a3fd46bbb18e4439';
    const reply = `{"status":"success","paymentId":"12345678","currency":"TRY","basketId":"ORD-1","conversationId":"attempt-1",
      "paidPrice":1025.50000000,"price":1000.00000000,"fraudStatus":1,"signature":"${signature}"}`;
    mock.overrides[AUTH_PATH] = (response) => response.type('json').send(reply);

    expect(await provider.authorize(PAYMENT)).toEqual({ outcome: 'succeeded', fraudStatus: 'approved' });
  });

  it('accepts the signature of a refund reply', async () => {
    await passChallenge();
    await provider.authorize(PAYMENT);
    changeReply('/v2/payment/refund', {
      signature: '78643551eb212bb069b0fe89e1f7c9660b2cee422601593aa2470b62a8e2e604',
    });

    expect(await provider.refund(REFUND)).toEqual({ outcome: 'succeeded' });
  });

  it.each([
    [
      { status: 'success', mdStatus: '1', paymentId: '12345678' },
      '5d064b1c36fc15f7890f449c545ebcbcc6dc64b7694b6c9cd0cfea0e95e00984',
      { isAuthenticated: true, paymentId: '12345678' },
    ],
    [
      { status: 'failure', mdStatus: '0', paymentId: '' },
      '62d1864a9cd00ac0f40258619cf522b0dcb9d51c2d300e35c363da10537fdc3f',
      { isAuthenticated: false, reason: 'authentication_cancelled' },
    ],
  ])('reads the callback %o', (fields, signature, expectedResult) => {
    const result = parseIyzicoCallback('test-secret-key', { ...fields, conversationId: 'attempt-1', signature });

    expect(result).toEqual({ attemptId: 'attempt-1', ...expectedResult });
  });

  it.each([
    [2200, '22.0'],
    [127_480, '1274.8'],
    [1534, '15.34'],
    [5, '0.05'],
  ])('formats %i kuruş as %s', (amountKurus, expectedPrice) => {
    expect(formatRequestPrice(amountKurus)).toBe(expectedPrice);
  });
});

describe('requests and replies', () => {
  it('sends a name and a surname for a buyer with a one-word name', async () => {
    const result = await provider.initialize({ ...REQUEST, buyer: { ...REQUEST.buyer, fullName: 'Deniz' } });

    expect(result.outcome).toBe('succeeded');
  });

  it('reports a wrong secret key as a merchant error', async () => {
    const result = await createIyzicoPaymentProvider({ ...mock.config, secretKey: 'wrong' }).initialize(REQUEST);

    expect(result).toEqual({ outcome: 'declined', reason: 'merchant_error', errorCode: '1000' });
  });

  it.each([
    [
      { errorCode: '99999', errorGroup: 'NOT_SUFFICIENT_FUNDS' },
      { outcome: 'declined', reason: 'insufficient_funds' },
    ],
    [
      { errorCode: '10043', errorGroup: 'STOLEN_CARD' },
      { outcome: 'declined', reason: 'card_declined' },
    ],
    [{ errorCode: '10219', errorGroup: 'REQUEST_TIMEOUT' }, { outcome: 'indeterminate' }],
    [{ errorCode: 50_000 }, { outcome: 'indeterminate' }],
  ])('maps the auth failure %o', async (failure, expectedResult) => {
    mock.overrides[AUTH_PATH] = (response) => response.status(400).json({ status: 'failure', ...failure });

    expect(await provider.authorize(PAYMENT)).toMatchObject(expectedResult);
  });

  it.each([
    [0, 'under_review'],
    [-1, 'rejected'],
  ])('maps fraudStatus %i to %s', async (fraudStatus, expectedStatus) => {
    await passChallenge();
    changeReply(AUTH_PATH, { fraudStatus });

    expect((await provider.authorize(PAYMENT)).fraudStatus).toBe(expectedStatus);
  });

  it('does not trust an auth reply with a wrong signature', async () => {
    await passChallenge();
    changeReply(AUTH_PATH, { signature: '0'.repeat(64) });

    expect(await provider.authorize(PAYMENT)).toEqual({ outcome: 'indeterminate' });
  });

  it('does not trust a signed reply about another amount', async () => {
    await passChallenge();
    await provider.authorize(PAYMENT);

    expect(await provider.retrieve({ ...PAYMENT, amountKurus: 200_000 })).toEqual({ outcome: 'indeterminate' });
  });

  it('retrieves a payment as uncharged until auth, although the reply is a signed success', async () => {
    await passChallenge();
    expect(await provider.retrieve(PAYMENT)).toEqual({ outcome: 'succeeded', state: 'uncharged' });

    await provider.authorize(PAYMENT);

    expect(await provider.retrieve(PAYMENT)).toEqual({
      outcome: 'succeeded',
      state: 'charged',
      fraudStatus: 'approved',
    });
  });

  it('reports the extent of a partial refund', async () => {
    await passChallenge();
    await provider.authorize(PAYMENT);
    await provider.refund({ ...REFUND, amountKurus: 100 });

    expect(await provider.retrieveRefundExtent(PAYMENT.paymentId)).toEqual({ outcome: 'succeeded', extent: 'partial' });
  });
});

describe.each(Object.keys(IYZICO_FAULTS))('when iyzico answers with %s', (faultName) => {
  it.each([
    ['initialize', '/payment/3dsecure/initialize', REQUEST],
    ['authorize', AUTH_PATH, PAYMENT],
    ['retrieve', '/payment/detail', PAYMENT],
    ['cancel', '/payment/cancel', REFUND],
    ['refund', '/v2/payment/refund', REFUND],
    ['retrieveRefundExtent', '/v2/reporting/payment/details', PAYMENT.paymentId],
  ])('%s is indeterminate', async (method, path, argument) => {
    mock.overrides[path] = IYZICO_FAULTS[faultName];
    const timeoutMs = faultName === 'hang' ? 50 : undefined;

    expect(await createIyzicoPaymentProvider(mock.config, timeoutMs)[method](argument)).toEqual({
      outcome: 'indeterminate',
    });
  });
});
