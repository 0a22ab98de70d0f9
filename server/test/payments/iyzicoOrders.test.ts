import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createIyzicoPaymentProvider } from '../../src/adapters/payment/iyzicoPaymentProvider.ts';
import { createTestVariant } from '../builders/catalog.ts';
import {
  createTestCoupon,
  createTestShop,
  getOrder,
  placeTestOrder,
  postCallback,
  postCancellation,
  postPayment,
  toLine,
} from '../builders/orders.ts';
import { IYZICO_FAULTS, IyzicoMock } from '../support/IyzicoMock.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();
let mock;

beforeEach(async () => {
  mock = await new IyzicoMock().start();
  server.dependencies.paymentProvider = createIyzicoPaymentProvider(mock.config);
});
afterEach(() => mock.stop());

/** ₺999,90 + ₺249,90 − the ₺50 coupon + ₺75 shipping. */
async function createCardOrder() {
  const { shopper, variant } = await createTestShop(server, { priceKurus: 99_990 });
  const lines = [toLine(variant), toLine(await createTestVariant(server, { priceKurus: 24_990 }))];
  const { id: couponId } = await createTestCoupon(server, shopper);
  return { shopper, order: await placeTestOrder(shopper, lines, { paymentMethod: 'card', couponId }) };
}

async function payOrder({ shopper, order }) {
  const { body: challenge } = await postPayment(shopper, order).expect(201);
  await postCallback(server, mock.passChallenge(challenge.attemptId)).expect(303);
  return getOrder(shopper, order);
}

const listRequestedPaths = () => mock.requests.map((request) => request.path);

describe('an order paid through the iyzico client', () => {
  it('sends items that sum to price, and the discounted total as paidPrice', async () => {
    const order = await payOrder(await createCardOrder());

    expect(mock.requests[0].body).toMatchObject({
      price: '1324.8',
      paidPrice: '1274.8',
      basketItems: [{ price: '999.9' }, { price: '249.9' }, { price: '75.0' }],
    });
    expect(order).toMatchObject({ paymentStatus: 'paid', earnedPoints: 119 });
  });

  it('is initialized, authorized and retrieved, in that order', async () => {
    await payOrder(await createCardOrder());

    expect(listRequestedPaths()).toEqual([
      '/payment/3dsecure/initialize',
      '/payment/v2/3dsecure/auth',
      '/payment/detail',
    ]);
  });

  it('is paid when iyzico charges the card and then answers auth with garbage', async () => {
    mock.overrides['/payment/v2/3dsecure/auth'] = (response, createReply) => {
      createReply();
      IYZICO_FAULTS['an HTML page'](response);
    };

    expect((await payOrder(await createCardOrder())).paymentStatus).toBe('paid');
  });

  it('is paid within an hour when iyzico charges the card and reports a failure', async () => {
    mock.overrides['/payment/v2/3dsecure/auth'] = (response, createReply) =>
      response.json({ ...createReply(), status: 'failure', errorCode: '1' });
    const shop = await createCardOrder();
    await payOrder(shop);

    await server.advanceMinutes(60);

    expect(await getOrder(shop.shopper, shop.order)).toMatchObject({ status: 'preparing', paymentStatus: 'paid' });
  });

  it('can be paid after initialize has failed with HTTP 500', async () => {
    const shop = await createCardOrder();
    mock.overrides['/payment/3dsecure/initialize'] = IYZICO_FAULTS['HTTP 500'];
    await postPayment(shop.shopper, shop.order).expect(402);
    mock.overrides = {};

    expect((await payOrder(shop)).paymentStatus).toBe('paid');
  });

  it.each([
    [true, ['/payment/cancel']],
    [false, ['/payment/cancel', '/v2/payment/refund']],
  ])('with isCancelAllowed %s is refunded through %s', async (isCancelAllowed, expectedPaths) => {
    const shop = await createCardOrder();
    await payOrder(shop);
    Object.assign(mock, { isCancelAllowed, requests: [] });

    await postCancellation(shop.shopper, shop.order).expect(200);
    await server.runJobs();

    expect(listRequestedPaths()).toEqual(expectedPaths);
    expect((await getOrder(shop.shopper, shop.order)).paymentStatus).toBe('refunded');
  });
});
