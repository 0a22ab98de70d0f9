import { describe, expect, it } from 'vitest';
import { createTestVariant, getStock } from '../builders/catalog.ts';
import { readInbox } from '../builders/notifications.ts';
import {
  createTestCoupon,
  createTestShop,
  createTestShopper,
  deliverTestOrder,
  getLedger,
  getOrder,
  getPoints,
  placePaidCardOrder,
  placeTestOrder,
  postReturn,
  postReturnDecision,
  postTransition,
  TEST_IBAN,
  toLine,
} from '../builders/orders.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

/** ₺999,90 + ₺249,90 − the ₺50 coupon + ₺75 shipping = ₺1.274,80, paid by card and delivered. */
async function createDeliveredOrder() {
  const { staff, shopper, variant } = await createTestShop(server, { priceKurus: 99_990 });
  const cheapVariant = await createTestVariant(server, { priceKurus: 24_990 });
  const { id: couponId } = await createTestCoupon(server, shopper);
  const order = await placePaidCardOrder(server, shopper, [toLine(variant), toLine(cheapVariant)], { couponId });
  await deliverTestOrder(staff, order);
  const [expensiveLine, cheapLine] = order.lines.map(({ id }) => ({ orderLineId: id, qty: 1 }));
  return { staff, shopper, order, cheapVariant, expensiveLine, cheapLine };
}

async function requestReturn({ shopper, order }, lines, overrides) {
  return (await postReturn(shopper, order, lines, overrides).expect(201)).body.returns.at(-1);
}

async function acceptReturn(shop, lines, restock = true) {
  const { id } = await requestReturn(shop, lines);
  await postReturnDecision(shop.staff, shop.order, id, { status: 'accepted', restock }).expect(200);
  await server.runJobs();
}

describe('requesting a return', () => {
  it('quotes the refund and the reversed points', async () => {
    const { shopper, order, cheapLine } = await createDeliveredOrder();

    await shopper.api
      .post(`/orders/${order.id}/returns/quote`)
      .send({ lines: [cheapLine] })
      .expect(200, { refundKurus: 23_990, reversedPoints: 24 });
  });

  it('shows the request in the order and takes its lines out of returnableQty', async () => {
    const shop = await createDeliveredOrder();

    await requestReturn(shop, [shop.cheapLine]);

    expect(await getOrder(shop.shopper, shop.order)).toMatchObject({
      lines: [{ returnableQty: 1 }, { returnableQty: 0 }],
      returns: [{ status: 'requested', refundKurus: 23_990, lines: [shop.cheapLine] }],
    });
  });

  it('confirms the receipt by email, with the return carrier', async () => {
    const shop = await createDeliveredOrder();
    await server.runJobs();

    await requestReturn(shop, [shop.cheapLine]);
    await server.runJobs();

    expect(server.outbox[0]).toMatchObject({
      recipient: shop.shopper.email,
      text: expect.stringContaining('Yurtiçi Kargo'),
    });
  });

  it('accepts one of two simultaneous requests for the same unit', async () => {
    const { shopper, order, cheapLine } = await createDeliveredOrder();

    const responses = await Promise.all([1, 2].map(() => postReturn(shopper, order, [cheapLine])));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['23:55 on day 14', 14 * 24 * 60 + 11 * 60 + 55, 201],
    ['00:00 on day 15', 14 * 24 * 60 + 12 * 60, 409],
  ])(
    'after a delivery at noon, Istanbul time, at %s (%i minutes later) returns %i',
    async (_time, minuteCount, status) => {
      const { clock } = server.dependencies;
      clock.setTime(new Date('2027-03-01T12:00:00+03:00'));
      const { shopper, order, cheapLine } = await createDeliveredOrder();
      clock.advanceMinutes(minuteCount);

      await postReturn(shopper, order, [cheapLine]).expect(status);
    },
  );

  it('returns 409 before delivery', async () => {
    const { shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)]);

    await postReturn(shopper, order, [{ orderLineId: order.lines[0].id, qty: 1 }]).expect(409);
  });

  it('returns 400 when a line is named twice', async () => {
    const { shopper, order, cheapLine } = await createDeliveredOrder();

    await postReturn(shopper, order, [cheapLine, cheapLine]).expect(400);
  });

  it("returns 404 for another user's order", async () => {
    const { order, cheapLine } = await createDeliveredOrder();

    await postReturn(await createTestShopper(server), order, [cheapLine]).expect(404);
  });
});

describe('deciding a return', () => {
  it('refunds ₺239,90 and reverses 24 of 119 points for the ₺249,90 line', async () => {
    const shop = await createDeliveredOrder();

    await acceptReturn(shop, [shop.cheapLine]);

    expect(getLedger(server, shop.order)).toEqual({ chargedKurus: 127_480, refundedKurus: 23_990 });
    expect((await getPoints(shop.shopper)).balance).toBe(119 - 24);
    expect(await getOrder(shop.shopper, shop.order)).toMatchObject({ status: 'delivered', paymentStatus: 'paid' });
  });

  it('includes the delivery charges with the last line, so that the refunds sum to ₺1.274,80', async () => {
    const shop = await createDeliveredOrder();
    await acceptReturn(shop, [shop.cheapLine]);

    await acceptReturn(shop, [shop.expensiveLine]);

    expect(getLedger(server, shop.order).refundedKurus).toBe(127_480);
    expect((await getPoints(shop.shopper)).balance).toBe(0);
    expect(await getOrder(shop.shopper, shop.order)).toMatchObject({ status: 'returned', paymentStatus: 'refunded' });
  });

  it('refunds only the remainder when staff refund the whole order after a return', async () => {
    const shop = await createDeliveredOrder();
    await acceptReturn(shop, [shop.cheapLine]);

    const response = await postTransition(shop.staff, shop.order, 'returned').expect(200);

    expect(response.body.refunds.map((refund) => refund.amountKurus)).toEqual([23_990, 103_490]);
  });

  it('refuses a whole-order refund while a request is open', async () => {
    const shop = await createDeliveredOrder();
    await requestReturn(shop, [shop.cheapLine]);

    await postTransition(shop.staff, shop.order, 'returned').expect(409);
  });

  it.each([
    [true, 10],
    [false, 9],
  ])('with restock %s leaves a stock of %i', async (restock, stock) => {
    const shop = await createDeliveredOrder();

    await acceptReturn(shop, [shop.cheapLine], restock);

    expect(await getStock(server, shop.cheapVariant)).toBe(stock);
  });

  it('takes effect once when two staff members accept at the same time', async () => {
    const shop = await createDeliveredOrder();
    const { id } = await requestReturn(shop, [shop.cheapLine]);

    const responses = await Promise.all([1, 2].map(() => postReturnDecision(shop.staff, shop.order, id)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('tells the shopper why it is refused, and refunds nothing', async () => {
    const shop = await createDeliveredOrder();
    const { id } = await requestReturn(shop, [shop.cheapLine]);

    const decision = { status: 'refused', refusalReason: 'Ürün kullanılmış.' };
    const response = await postReturnDecision(shop.staff, shop.order, id, decision).expect(200);

    expect(response.body).toMatchObject({ returns: [decision], refunds: [] });
    expect((await readInbox(shop.shopper))[0].body).toContain('Ürün kullanılmış.');
  });

  it("refunds a cash order in full, with its fee, to the request's IBAN", async () => {
    const { staff, shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant)]);
    await deliverTestOrder(staff, order);
    const { id } = await requestReturn({ shopper, order }, [{ orderLineId: order.lines[0].id, qty: 1 }], {
      iban: TEST_IBAN,
    });

    const response = await postReturnDecision(staff, order, id).expect(200);

    expect(response.body.refunds).toMatchObject([{ method: 'bank_transfer', amountKurus: 110_500, iban: TEST_IBAN }]);
  });
});
