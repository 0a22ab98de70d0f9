import { describe, expect, it } from 'vitest';
import { createTestVariant, getStock, setTestPrice } from '../builders/catalog.ts';
import {
  answerChallenge,
  buildOrderRequest,
  createTestCoupon,
  createTestShop,
  createTestShopper,
  getLedger,
  getOrder,
  getQuote,
  payTestOrder,
  placeTestOrder,
  postCallback,
  postOrder,
  postPayment,
  toLine,
} from '../builders/orders.ts';
import { TEST_CARDS } from '../support/FakePaymentProvider.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();
const CARD = { paymentMethod: 'card' };

async function createCardOrder(variantOverrides) {
  const shop = await createTestShop(server, variantOverrides);
  return { ...shop, order: await placeTestOrder(shop.shopper, [toLine(shop.variant)], CARD) };
}

async function dumpDatabase() {
  const { rows } = await server.database.$client.query(`
    select query_to_xml(format('select stored_row::text from %I.%I stored_row', schemaname, tablename), true, false, '')::text as content
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return rows.map((row) => row.content).join('\n');
}

describe('paying by card', () => {
  it('moves the order to preparing and paid when 3D Secure passes', async () => {
    const { shopper, order } = await createCardOrder();

    const paidOrder = await payTestOrder(server, shopper, order);

    expect(paidOrder).toMatchObject({
      status: 'preparing',
      paymentStatus: 'paid',
      lastPayment: { status: 'succeeded' },
    });
    expect(getLedger(server, order).chargedKurus).toBe(107_500);
  });

  it.each([
    [{ decision: 'fail' }, 'authentication_failed'],
    [{ decision: 'cancel' }, 'authentication_cancelled'],
    [{ cardNumber: TEST_CARDS.authenticationFails }, 'authentication_failed'],
    [{ cardNumber: '4141111111111115' }, 'authentication_unavailable'],
    [{ cardNumber: TEST_CARDS.insufficientFunds }, 'insufficient_funds'],
    [{ cardNumber: TEST_CARDS.stolen }, 'card_declined'],
  ])('leaves the order payable after %o, with the reason %s', async (options, failureReason) => {
    const { shopper, order } = await createCardOrder();

    expect(await payTestOrder(server, shopper, order, options)).toMatchObject({
      status: 'pending_payment',
      paymentStatus: 'failed',
      lastPayment: { status: 'failed', failureReason },
      allowedActions: ['pay', 'cancel'],
    });
  });

  it('charges ₺925 once for ₺900 with the ₺50 coupon when 3D Secure fails and then passes', async () => {
    const { shopper, variant } = await createTestShop(server, { priceKurus: 90_000 });
    const { id: couponId } = await createTestCoupon(server, shopper);
    const order = await placeTestOrder(shopper, [toLine(variant)], { ...CARD, couponId });

    await payTestOrder(server, shopper, order, { decision: 'fail' });
    await payTestOrder(server, shopper, order);

    expect((await shopper.api.get('/orders')).body.items).toMatchObject([{ status: 'preparing' }]);
    expect(getLedger(server, order).chargedKurus).toBe(92_500);
  });

  it('returns 402 with the reason when the provider refuses to start 3D Secure', async () => {
    const { shopper, order } = await createCardOrder();

    const response = await postPayment(shopper, order, { cardNumber: TEST_CARDS.initializeFails }).expect(402);

    expect(response.body.details).toEqual({ reason: 'card_declined' });
  });

  it("logs the provider's error code of a failed attempt", async () => {
    const { shopper, order } = await createCardOrder();

    await payTestOrder(server, shopper, order, { cardNumber: TEST_CARDS.stolen });

    expect(server.logEntries).toContainEqual(expect.objectContaining({ errorCode: '10043' }));
  });

  it('keeps the order unpaid and payable while the provider is down', async () => {
    const { shopper, order } = await createCardOrder();
    server.dependencies.paymentProvider.faults = { initialize: 'lost_request' };

    const response = await postPayment(shopper, order).expect(402);

    expect(response.body.details).toEqual({ reason: 'bank_unreachable' });
    expect(await getOrder(shopper, order)).toMatchObject({
      paymentStatus: 'unpaid',
      allowedActions: ['pay', 'cancel'],
    });
  });

  it('accepts a card number with spaces', async () => {
    const { shopper, order } = await createCardOrder();

    await postPayment(shopper, order, { cardNumber: '5528 7900 0000 0008' }).expect(201);
  });

  it('returns 400 for a card number that fails the Luhn check', async () => {
    const { shopper, order } = await createCardOrder();

    const response = await postPayment(shopper, order, { cardNumber: '5528790000000009' }).expect(400);

    expect(response.body.details.fields).toMatchObject([{ path: 'cardNumber', reason: 'card_number_invalid' }]);
  });

  it('requires an email from a user who has none', async () => {
    const { variant } = await createTestShop(server);
    const shopper = await createTestShopper(server, { email: null, phone: '+905320000001' });
    const order = await placeTestOrder(shopper, [toLine(variant)], CARD);

    expect((await postPayment(shopper, order).expect(400)).body.code).toBe('email_required');
    await postPayment(shopper, order, { email: 'deniz@example.com' }).expect(201);
  });

  it('returns 409 for an order that is already paid', async () => {
    const { shopper, order } = await createCardOrder();
    await payTestOrder(server, shopper, order);

    expect((await postPayment(shopper, order).expect(409)).body.code).toBe('order_state_changed');
  });

  it("returns 404 for another user's order", async () => {
    const { order } = await createCardOrder();

    await postPayment(await createTestShopper(server), order).expect(404);
  });

  it('returns 429 after 20 attempts in an hour', async () => {
    const { shopper, order } = await createCardOrder();
    await Promise.all(Array.from({ length: 20 }, () => postPayment(shopper, order).expect(201)));

    await postPayment(shopper, order).expect(429);
  });

  it('writes no card field to the logs, the database or an error reply', async () => {
    const { shopper, order } = await createCardOrder();
    const card = { cardHolderName: 'Zeynep Kartsahibi', cvc: '7391' };
    const invalidReply = await postPayment(shopper, order, { ...card, expireMonth: 13 }).expect(400);
    await payTestOrder(server, shopper, order, { ...card, cardNumber: TEST_CARDS.insufficientFunds });
    await payTestOrder(server, shopper, order, card);

    const recordedText = [JSON.stringify(server.logEntries), await dumpDatabase(), invalidReply.text].join('\n');

    expect(recordedText).toContain(order.reference);
    expect(recordedText).not.toMatch(/5528790000000008|4111111111111129|Kartsahibi|[",(]7391[",)]/);
  });
});

describe('paying after the 30-minute reservation', () => {
  it('reserves the stock again when 3D Secure completes at minute 31', async () => {
    const { shopper, variant, order } = await createCardOrder({ stock: 1 });
    const callback = await answerChallenge(server, shopper, order);
    await server.advanceMinutes(31);

    await postCallback(server, callback).expect(303);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'preparing', paymentStatus: 'paid' });
    expect(await getStock(server, variant)).toBe(0);
  });

  it('charges nothing when 3D Secure completes at minute 31 and the stock is sold', async () => {
    const { shopper, variant, order } = await createCardOrder({ stock: 1 });
    const callback = await answerChallenge(server, shopper, order);
    await server.advanceMinutes(31);
    await placeTestOrder(await createTestShopper(server), [toLine(variant)]);

    await postCallback(server, callback).expect(303);

    expect((await getOrder(shopper, order)).lastPayment.failureReason).toBe('cart_changed');
    expect(getLedger(server, order).chargedKurus).toBe(0);
  });

  it('refuses to start a payment when the price has changed', async () => {
    const { shopper, variant, order } = await createCardOrder();
    await server.advanceMinutes(31);
    await setTestPrice(server, variant, 120_000);

    const response = await postPayment(shopper, order).expect(409);

    expect(response.body.details.lines).toMatchObject([{ reason: 'price_changed' }]);
  });
});

describe('a new order after an unpaid card order', () => {
  it("quotes the earlier order's stock and coupon as available", async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 1 });
    const { id: couponId } = await createTestCoupon(server, shopper);
    await placeTestOrder(shopper, [toLine(variant)], { ...CARD, couponId });

    const quote = await getQuote(shopper.api, [toLine(variant)], { couponId });

    expect(quote).toMatchObject({ isOrderable: true, appliedCouponId: couponId });
  });

  it('cancels the earlier order and takes over its last unit and its coupon', async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 1 });
    const { id: couponId } = await createTestCoupon(server, shopper);
    const earlierOrder = await placeTestOrder(shopper, [toLine(variant)], { ...CARD, couponId });

    const order = await placeTestOrder(shopper, [toLine(variant)], { couponId });

    expect(order.couponId).toBe(couponId);
    expect(await getOrder(shopper, earlierOrder)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'replaced',
    });
    expect(await getStock(server, variant)).toBe(0);
  });

  it('releases the stock that the new order does not need', async () => {
    const { shopper, variant } = await createCardOrder();

    await placeTestOrder(shopper, [toLine(await createTestVariant(server))]);

    expect(await getStock(server, variant)).toBe(10);
  });

  it('keeps the earlier order when the new one is refused', async () => {
    const { shopper, variant, order } = await createCardOrder();
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    await postOrder(shopper, { ...request, expectedTotalKurus: 1 }).expect(409);

    expect((await getOrder(shopper, order)).status).toBe('pending_payment');
  });
});
