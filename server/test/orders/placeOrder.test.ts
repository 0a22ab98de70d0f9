import { describe, expect, it } from 'vitest';
import { shopSettings } from '../../src/modules/settings/tables.ts';
import { archiveTestProduct, createTestSale, createTestVariant, getStock, setTestPrice } from '../builders/catalog.ts';
import { readInbox } from '../builders/notifications.ts';
import {
  buildOrderRequest,
  createTestCoupon,
  createTestShop,
  createTestShopper,
  getOrder,
  placeTestOrder,
  postCancellation,
  postOrder,
  toLine,
} from '../builders/orders.ts';
import { createTestSettings, TEST_BANK_ACCOUNT } from '../builders/settings.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

const countStatus = (responses, status) => responses.filter((response) => response.status === status).length;

describe('POST /orders', () => {
  it('starts a cash-on-delivery order as preparing, with its fee and reserved stock', async () => {
    const { shopper, variant } = await createTestShop(server);

    const order = await placeTestOrder(shopper, [toLine(variant)]);

    expect(order).toMatchObject({
      reference: expect.stringMatching(/^RP-\d{5}$/),
      status: 'preparing',
      paymentStatus: 'unpaid',
      subtotalKurus: 100_000,
      shippingKurus: 7500,
      codFeeKurus: 3000,
      totalKurus: 110_500,
      earnedPoints: 100,
      allowedActions: ['cancel'],
      timeline: [{ type: 'placed', status: 'preparing' }],
    });
    expect(await getStock(server, variant)).toBe(9);
  });

  it('returns the same representation as GET /orders/{id}', async () => {
    const { shopper, variant } = await createTestShop(server);

    const order = await placeTestOrder(shopper, [toLine(variant, 2)], { paymentMethod: 'transfer' });

    expect(await getOrder(shopper, order)).toEqual(order);
  });

  it('gives a transfer order the bank account and a deadline of 72 hours', async () => {
    const { shopper, variant } = await createTestShop(server);

    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'transfer' });

    expect(order).toMatchObject({ status: 'pending_payment', bankAccount: TEST_BANK_ACCOUNT });
    expect(Date.parse(order.paymentDeadline) - Date.parse(order.createdAt)).toBe(72 * 3_600_000);
  });

  it('notifies staff of a new order', async () => {
    const { staff, shopper, variant } = await createTestShop(server);

    const order = await placeTestOrder(shopper, [toLine(variant)]);

    expect(await readInbox(staff)).toMatchObject([{ deepLink: `rampa://staff/orders/${order.id}` }]);
  });

  it('charges the sale price while a sale runs', async () => {
    const { shopper, variant } = await createTestShop(server);
    await createTestSale(server, variant, 80_000);

    const order = await placeTestOrder(shopper, [toLine(variant)]);

    expect(order.lines).toMatchObject([{ unitPriceKurus: 80_000 }]);
  });

  it('accepts exactly 5 of 50 simultaneous buyers when the stock is 5', async () => {
    const { variant } = await createTestShop(server, { stock: 5 });
    const shoppers = await Promise.all(Array.from({ length: 50 }, () => createTestShopper(server)));
    const requests = await Promise.all(shoppers.map((shopper) => buildOrderRequest(shopper, [toLine(variant)])));

    const responses = await Promise.all(shoppers.map((shopper, index) => postOrder(shopper, requests[index])));

    expect([countStatus(responses, 201), countStatus(responses, 409)]).toEqual([5, 45]);
    expect(await getStock(server, variant)).toBe(0);
  });

  it('does not deadlock when simultaneous orders list the same variants in opposite order', async () => {
    const { variant } = await createTestShop(server);
    const lines = [toLine(variant), toLine(await createTestVariant(server))];
    const shoppers = await Promise.all(Array.from({ length: 10 }, () => createTestShopper(server)));

    await Promise.all(
      shoppers.map((shopper, index) => placeTestOrder(shopper, index % 2 ? lines : lines.toReversed())),
    );

    expect(await getStock(server, variant)).toBe(0);
  });

  it('stores two lines of one variant as one line', async () => {
    const { shopper, variant } = await createTestShop(server);

    const order = await placeTestOrder(shopper, [toLine(variant, 2), toLine(variant, 3)]);

    expect(order.lines).toMatchObject([{ qty: 5 }]);
  });

  it('checks the stock against the sum of the lines of one variant', async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 3 });
    const request = await buildOrderRequest(shopper, [toLine(variant, 2), toLine(variant, 2)]);

    const response = await postOrder(shopper, request).expect(409);

    expect(response.body.details.lines).toMatchObject([{ reason: 'insufficient_stock', stock: 3 }]);
  });

  it('returns 400 when the lines of one variant sum to more than 10', async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 20 });
    const request = await buildOrderRequest(shopper, [toLine(variant, 6)]);

    await postOrder(shopper, { ...request, lines: [...request.lines, ...request.lines] }).expect(400);
  });

  it('returns 409 with the changed line when unitPriceKurus differs from the variant price', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);
    await setTestPrice(server, variant, 110_000);

    const response = await postOrder(shopper, request).expect(409);

    expect(response.body).toEqual({
      code: 'cart_changed',
      message: 'Prices or stock changed, please review your cart',
      details: { lines: [{ variantId: variant.id, reason: 'price_changed', unitPriceKurus: 110_000, stock: 10 }] },
    });
  });

  it('returns 409 for an archived product', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);
    await archiveTestProduct(server, variant.productId);

    const response = await postOrder(shopper, request).expect(409);

    expect(response.body.details.lines).toMatchObject([{ reason: 'unavailable' }]);
  });

  it('returns 409 when expectedTotalKurus differs from the total', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    const response = await postOrder(shopper, { ...request, expectedTotalKurus: 100_000 }).expect(409);

    expect(response.body.code).toBe('cart_changed');
  });

  it('returns 400 unless termsAccepted is true', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    await postOrder(shopper, { ...request, termsAccepted: false }).expect(400);
  });

  it("returns 404 for another user's address", async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    await postOrder(await createTestShopper(server), request).expect(404);
  });

  it('refuses a transfer while the shop has no bank account', async () => {
    const { shopper, variant } = await createTestShop(server);
    await createTestSettings(server, { bankAccount: null });
    const request = await buildOrderRequest(shopper, [toLine(variant)], { paymentMethod: 'transfer' });

    expect((await postOrder(shopper, request).expect(409)).body.code).toBe('payment_method_unavailable');
  });

  it('refuses every order while the shop has no seller details', async () => {
    const { shopper, variant } = await createTestShop(server);
    await server.database.delete(shopSettings);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    expect((await postOrder(shopper, request).expect(409)).body.code).toBe('shop_not_open');
  });

  it('accepts only as many simultaneous unpaid orders as the limit allows', async () => {
    const { shopper, variant } = await createTestShop(server);
    const requests = await Promise.all(Array.from({ length: 7 }, () => buildOrderRequest(shopper, [toLine(variant)])));

    const responses = await Promise.all(requests.map((request) => postOrder(shopper, request)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['too_many_open_orders', 'too_many_open_orders']);
  });
});

describe('idempotencyKey', () => {
  it('returns the first order and reserves once when the request is repeated', async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 1 });
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    const responses = await Promise.all([1, 2, 3].map(() => postOrder(shopper, request).expect(201)));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await getStock(server, variant)).toBe(0);
  });

  it('finds the order of a request whose response was lost', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);
    const { body: order } = await postOrder(shopper, request).expect(201);
    await placeTestOrder(shopper, [toLine(variant)]);

    const response = await shopper.api.get('/orders').query({ idempotencyKey: request.idempotencyKey }).expect(200);

    expect(response.body.items).toMatchObject([{ id: order.id }]);
  });

  it('returns 409 when the key is repeated with a different body', async () => {
    const { shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);
    await postOrder(shopper, request).expect(201);

    const response = await postOrder(shopper, { ...request, paymentMethod: 'transfer' }).expect(409);

    expect(response.body.code).toBe('idempotency_key_reused');
  });
});

describe('an order with a coupon', () => {
  it('refuses the second of two simultaneous orders instead of repricing it', async () => {
    const { shopper, variant } = await createTestShop(server);
    const { id: couponId } = await createTestCoupon(server, shopper);
    const requests = await Promise.all([1, 2].map(() => buildOrderRequest(shopper, [toLine(variant)], { couponId })));

    const responses = await Promise.all(requests.map((request) => postOrder(shopper, request)));

    expect(responses.map(({ body }) => body.code ?? body.discountKurus).sort()).toEqual([5000, 'coupon_unavailable']);
  });

  it('does not use up a coupon that would not lower the total', async () => {
    const { shopper, variant } = await createTestShop(server, { priceKurus: 152_000 });
    const { id: couponId } = await createTestCoupon(server, shopper);

    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'transfer', couponId });

    expect(order).toMatchObject({ totalKurus: 152_000, couponId: null });
  });

  it('gives the coupon back on cancellation, with at least 7 days left', async () => {
    const { shopper, variant } = await createTestShop(server);
    const { id: couponId } = await createTestCoupon(server, shopper);
    server.dependencies.clock.advanceMinutes(89 * 1440);
    const order = await placeTestOrder(shopper, [toLine(variant)], { couponId });

    const { body: cancelledOrder } = await postCancellation(shopper, order).expect(200);

    const { body: points } = await shopper.api.get('/points');
    expect(Date.parse(points.coupons[0].expiresAt) - Date.parse(cancelledOrder.timeline[1].at)).toBe(7 * 86_400_000);
  });
});
