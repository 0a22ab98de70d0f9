import { describe, expect, it, vi } from 'vitest';
import { getStock } from '../builders/catalog.ts';
import { silenceErrorLog } from '../builders/errorLog.ts';
import { readInbox } from '../builders/notifications.ts';
import {
  answerChallenge,
  buildOrderRequest,
  createTestShop,
  createTestShopper,
  getLedger,
  getOrder,
  getStaffOrder,
  payTestOrder,
  placeTestOrder,
  postCallback,
  postCancellation,
  postOrder,
  postPayment,
  postTransition,
  toLine,
} from '../builders/orders.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();
const TOTAL_KURUS = 107_500;

async function createCardOrder() {
  const shop = await createTestShop(server, { stock: 1 });
  const order = await placeTestOrder(shop.shopper, [toLine(shop.variant)], { paymentMethod: 'card' });
  return { ...shop, order, provider: server.dependencies.paymentProvider };
}

/** Leaves the order with a charge request whose result the server does not know. */
async function createUnansweredCharge(fault) {
  const shop = await createCardOrder();
  shop.provider.faults = { authorize: fault, retrieve: 'lost_request' };
  await payTestOrder(server, shop.shopper, shop.order);
  return shop;
}

/** Leaves the order with an attempt that the server has given up on, and returns a function that charges it after all. */
async function createLateCharge() {
  const shop = await createUnansweredCharge('lost_request');
  shop.provider.faults = {};
  await server.advanceMinutes(2);
  const [paymentId] = shop.provider.payments.keys();
  return { ...shop, chargeLate: () => shop.provider.authorize({ paymentId, amountKurus: TOTAL_KURUS }) };
}

describe('the 3D Secure callback', () => {
  it('redirects to the result page that the app waits for', async () => {
    const { shopper, order, provider } = await createCardOrder();
    const { body: challenge } = await postPayment(shopper, order).expect(201);

    await postCallback(server, provider.completeChallenge(challenge.attemptId, 'pass')).expect(
      'Location',
      challenge.resultPath,
    );

    await server.guest.get(challenge.resultPath).expect(200);
  });

  it.each([
    ['a failure rewritten as a success', 'fail', { status: 'success', mdStatus: '1' }],
    ['a success rewritten as a failure', 'pass', { status: 'failure' }],
    ['a missing signature', 'pass', { signature: '' }],
  ])('changes nothing with %s', async (_name, decision, forgedFields) => {
    const { shopper, order } = await createCardOrder();
    const { path, fields } = await answerChallenge(server, shopper, order, { decision });

    await postCallback(server, { path, fields: { ...fields, ...forgedFields } }).expect(400);

    expect(await getOrder(shopper, order)).toMatchObject({
      paymentStatus: 'unpaid',
      lastPayment: { status: 'awaiting_bank' },
    });
  });

  it.each([
    ['tr', 'Ödemeni doğrulayamadık'],
    ['en', 'confirm your payment'],
  ])('that is refused shows a page in the language %s of the shopper', async (language, expectedText) => {
    const { variant } = await createTestShop(server);
    const shopper = await createTestShopper(server, { language });
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'card' });
    const { path } = await answerChallenge(server, shopper, order);

    const response = await postCallback(server, { path, fields: {} }).expect(400).expect('Content-Type', /html/);

    expect(response.text).toContain(expectedText);
  });

  it('that fails on the server shows a page', async () => {
    const { shopper, order, provider } = await createCardOrder();
    vi.spyOn(provider, 'authorize').mockRejectedValueOnce(new Error('simulated crash'));
    silenceErrorLog();

    await postCallback(server, await answerChallenge(server, shopper, order))
      .expect(500)
      .expect('Content-Type', /html/);
  });

  it('charges once when it arrives five times at once', async () => {
    const { shopper, order } = await createCardOrder();
    const callback = await answerChallenge(server, shopper, order);

    await Promise.all(Array.from({ length: 5 }, () => postCallback(server, callback).expect(303)));

    expect(getLedger(server, order).chargedKurus).toBe(TOTAL_KURUS);
  });

  it('charges once when two attempts pass at the same time', async () => {
    const { shopper, order } = await createCardOrder();
    const callbacks = [await answerChallenge(server, shopper, order), await answerChallenge(server, shopper, order)];

    await Promise.all(callbacks.map((callback) => postCallback(server, callback).expect(303)));

    expect(getLedger(server, order).chargedKurus).toBe(TOTAL_KURUS);
  });

  it('of an earlier failed attempt leaves a paid order paid', async () => {
    const { shopper, order } = await createCardOrder();
    const lateFailure = await answerChallenge(server, shopper, order, { decision: 'fail' });
    await payTestOrder(server, shopper, order);

    await postCallback(server, lateFailure).expect(303);

    expect(await getOrder(shopper, order)).toMatchObject({
      paymentStatus: 'paid',
      lastPayment: { status: 'succeeded' },
    });
  });

  it('charges nothing for a cancelled order', async () => {
    const { shopper, order } = await createCardOrder();
    const callback = await answerChallenge(server, shopper, order);
    await postCancellation(shopper, order).expect(200);

    await postCallback(server, callback).expect(303);

    expect(getLedger(server, order).chargedKurus).toBe(0);
  });

  it('never leaves a cancelled order with its money kept when it races a cancellation', async () => {
    const { shopper, variant } = await createTestShop(server);
    for (let round = 0; round < 8; round++) {
      const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'card' });
      const callback = await answerChallenge(server, shopper, order);

      await Promise.all([postCallback(server, callback), postCancellation(shopper, order)]);
      await server.runJobs();

      const { chargedKurus, refundedKurus } = getLedger(server, order);
      const isCancelled = (await getOrder(shopper, order)).status === 'cancelled';
      expect(chargedKurus - refundedKurus).toBe(isCancelled ? 0 : TOTAL_KURUS);
    }
  });
});

describe('a charge with an unknown result', () => {
  it('is resolved at once by retrieve when only the reply to auth is lost', async () => {
    const { shopper, order, provider } = await createCardOrder();
    provider.faults = { authorize: 'lost_reply' };

    expect((await payTestOrder(server, shopper, order)).paymentStatus).toBe('paid');
  });

  it('blocks cancelling, paying again and a new order', async () => {
    const { shopper, variant, order } = await createUnansweredCharge('lost_reply');

    const responses = [
      await postCancellation(shopper, order),
      await postPayment(shopper, order),
      await postOrder(shopper, await buildOrderRequest(shopper, [toLine(variant)])),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('payment_in_progress'));
  });

  it('is neither released nor cancelled while the provider stays down', async () => {
    const { shopper, variant, order } = await createUnansweredCharge('lost_reply');

    await server.advanceMinutes(25 * 60);

    expect((await getOrder(shopper, order)).status).toBe('pending_payment');
    expect(await getStock(server, variant)).toBe(0);
  });

  it('is reported to staff once while the provider stays down', async () => {
    const { staff, order } = await createUnansweredCharge('lost_reply');

    await server.advanceMinutes(2);
    await server.advanceMinutes(2);

    expect(await readInbox(staff)).toMatchObject([{ deepLink: `rampa://staff/orders/${order.id}` }]);
  });

  it.each([
    ['lost_reply', { status: 'preparing', paymentStatus: 'paid' }],
    ['lost_request', { paymentStatus: 'unpaid', allowedActions: ['pay', 'cancel'] }],
  ])('is reconciled by the sweep after a %s', async (fault, expectedOrder) => {
    const { shopper, order, provider } = await createUnansweredCharge(fault);
    provider.faults = {};

    await server.advanceMinutes(2);

    expect(await getOrder(shopper, order)).toMatchObject(expectedOrder);
  });

  it('is reconciled when the request dies between auth and the commit', async () => {
    const { shopper, order, provider } = await createCardOrder();
    vi.spyOn(provider, 'retrieve').mockRejectedValueOnce(new Error('simulated crash'));
    silenceErrorLog();
    await postCallback(server, await answerChallenge(server, shopper, order)).expect(500);

    await server.advanceMinutes(31);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'preparing', paymentStatus: 'paid' });
    expect(getLedger(server, order).chargedKurus).toBe(TOTAL_KURUS);
  });
});

describe('a charge that takes effect after its attempt was given up', () => {
  it('is refunded when the order was cancelled', async () => {
    const { shopper, order, chargeLate } = await createLateCharge();
    await postCancellation(shopper, order).expect(200);
    await chargeLate();

    await server.advanceMinutes(60);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' });
    expect(getLedger(server, order)).toEqual({ chargedKurus: TOTAL_KURUS, refundedKurus: TOTAL_KURUS });
  });

  it('is refunded when the stock was sold', async () => {
    const { shopper, variant, order, chargeLate } = await createLateCharge();
    await server.advanceMinutes(30);
    await placeTestOrder(await createTestShopper(server), [toLine(variant)]);
    await chargeLate();

    await server.advanceMinutes(30);

    expect(await getOrder(shopper, order)).toMatchObject({
      cancellationReason: 'unavailable',
      paymentStatus: 'refunded',
    });
  });

  it('is refunded when another attempt paid the order', async () => {
    const { shopper, order, chargeLate } = await createLateCharge();
    await payTestOrder(server, shopper, order);
    await chargeLate();

    await server.advanceMinutes(60);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'preparing', paymentStatus: 'paid' });
    expect(getLedger(server, order)).toEqual({ chargedKurus: 2 * TOTAL_KURUS, refundedKurus: TOTAL_KURUS });
  });
});

describe('a payment under fraud review', () => {
  async function createReviewedOrder() {
    const shop = await createCardOrder();
    shop.provider.fraudStatus = 'under_review';
    await payTestOrder(server, shop.shopper, shop.order);
    return shop;
  }

  it('blocks shipping for as long as the review lasts', async () => {
    const { staff, order } = await createReviewedOrder();

    await server.advanceMinutes(60);

    expect((await postTransition(staff, order, 'shipped').expect(409)).body.code).toBe('payment_under_review');
  });

  it('allows shipping once it is approved', async () => {
    const { staff, order, provider } = await createReviewedOrder();
    provider.fraudStatus = 'approved';

    await server.advanceMinutes(5);

    await postTransition(staff, order, 'shipped').expect(200);
  });

  it('cancels and refunds the order once it is rejected', async () => {
    const { staff, order, provider } = await createReviewedOrder();
    provider.fraudStatus = 'rejected';

    await server.advanceMinutes(5);

    expect(await getStaffOrder(staff, order)).toMatchObject({
      cancellationReason: 'payment_rejected',
      paymentStatus: 'refunded',
    });
  });
});
