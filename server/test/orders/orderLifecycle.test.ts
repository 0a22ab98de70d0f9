import { describe, expect, it } from 'vitest';
import { getStock } from '../builders/catalog.ts';
import { silenceErrorLog } from '../builders/errorLog.ts';
import { listPushes, readInbox, registerTestDevice } from '../builders/notifications.ts';
import {
  createTestShop,
  createTestShopper,
  deliverTestOrder,
  getOrder,
  getStaffOrder,
  placeTestOrder,
  postCancellation,
  postTransition,
  TEST_SHIPMENT,
  toLine,
} from '../builders/orders.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

/** An order of 2 units from a stock of 5. */
async function createOrder(paymentMethod = 'cod') {
  const shop = await createTestShop(server, { stock: 5 });
  return { ...shop, order: await placeTestOrder(shop.shopper, [toLine(shop.variant, 2)], { paymentMethod }) };
}

describe("the owner's orders", () => {
  it('are listed newest first, 20 a page, without those of other users', async () => {
    const { shopper, variant } = await createTestShop(server, { stock: 30 });
    server.dependencies.config.limits.openUnpaidOrders = 30;
    const references = [];
    for (let index = 0; index < 21; index++) {
      references.unshift((await placeTestOrder(shopper, [toLine(variant)])).reference);
    }
    await placeTestOrder(await createTestShopper(server), [toLine(variant)]);

    const { body: firstPage } = await shopper.api.get('/orders').expect(200);
    const { body: lastPage } = await shopper.api.get('/orders').query({ cursor: firstPage.nextCursor }).expect(200);

    expect([...firstPage.items, ...lastPage.items].map((order) => order.reference)).toEqual(references);
  });

  it('cannot be read or cancelled by another user', async () => {
    const { order } = await createOrder();
    const otherShopper = await createTestShopper(server);

    await otherShopper.api.get(`/orders/${order.id}`).expect(404);
    await postCancellation(otherShopper, order).expect(404);
  });

  it('do not name the staff member who acted', async () => {
    const { staff, shopper, order } = await createOrder();
    await postTransition(staff, order, 'shipped').expect(200);

    expect(JSON.stringify(await getOrder(shopper, order))).not.toContain(staff.displayName);
  });
});

describe('cancelling', () => {
  it('releases the stock once when it is sent twice', async () => {
    const { shopper, variant, order } = await createOrder();

    const responses = await Promise.all([postCancellation(shopper, order), postCancellation(shopper, order)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getStock(server, variant)).toBe(5);
  });

  it('is refused with the current status once the order is shipped', async () => {
    const { staff, shopper, order } = await createOrder();
    await postTransition(staff, order, 'shipped').expect(200);

    const response = await postCancellation(shopper, order).expect(409);

    expect(response.body).toMatchObject({ code: 'order_state_changed', details: { status: 'shipped' } });
  });

  it('has exactly one winner when staff ship at the same time', async () => {
    const { staff, shopper, order } = await createOrder();

    const responses = await Promise.all([postTransition(staff, order, 'shipped'), postCancellation(shopper, order)]);

    const [winner, loser] = responses.toSorted((first, second) => first.status - second.status);
    expect([winner.status, loser.status]).toEqual([200, 409]);
    expect(loser.body.details.status).toBe(winner.body.status);
  });
});

describe('expiry', () => {
  it('holds the stock of an unpaid card order for 29 minutes', async () => {
    const { variant } = await createOrder('card');

    await server.advanceMinutes(29);

    expect(await getStock(server, variant)).toBe(3);
  });

  it('releases the stock of an unpaid card order at 30 minutes and keeps the order payable', async () => {
    const { shopper, variant, order } = await createOrder('card');

    await server.advanceMinutes(30);

    expect(await getStock(server, variant)).toBe(5);
    expect(await getOrder(shopper, order)).toMatchObject({
      status: 'pending_payment',
      allowedActions: ['pay', 'cancel'],
    });
  });

  it('does not release the stock again when the order is cancelled afterwards', async () => {
    const { shopper, variant, order } = await createOrder('card');
    await server.advanceMinutes(30);

    await postCancellation(shopper, order).expect(200);

    expect(await getStock(server, variant)).toBe(5);
  });

  it.each([
    ['card', 24],
    ['transfer', 72],
  ])('cancels an unpaid %s order at %i hours', async (paymentMethod, hourCount) => {
    const { shopper, variant, order } = await createOrder(paymentMethod);
    await server.advanceMinutes(hourCount * 60 - 1);
    expect((await getOrder(shopper, order)).status).toBe('pending_payment');

    await server.advanceMinutes(1);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'cancelled', cancellationReason: 'expired' });
    expect(await getStock(server, variant)).toBe(5);
  });

  it('holds the stock of a transfer order until it expires', async () => {
    const { variant } = await createOrder('transfer');

    await server.advanceMinutes(71 * 60);

    expect(await getStock(server, variant)).toBe(3);
  });

  it('cancels the other orders when cancelling one fails', async ({ onTestFinished }) => {
    const { shopper, variant, order: failingOrder } = await createOrder('transfer');
    const order = await placeTestOrder(shopper, [toLine(variant)], { paymentMethod: 'transfer' });
    const pool = server.database.$client;
    await pool.query(`alter table orders add constraint test_fault check (id <> '${failingOrder.id}') not valid`);
    onTestFinished(() => pool.query('alter table orders drop constraint test_fault'));
    silenceErrorLog();

    await expect(server.advanceMinutes(72 * 60)).rejects.toThrow('sweeps failed');

    expect((await getOrder(shopper, order)).status).toBe('cancelled');
  });

  it('takes effect once when sweeps run concurrently', async () => {
    const { shopper } = await createOrder('transfer');
    server.dependencies.clock.advanceMinutes(72 * 60);

    await Promise.all([server.advanceMinutes(0), server.advanceMinutes(0)]);

    expect(await readInbox(shopper)).toMatchObject([{ title: 'Siparişin iptal edildi' }]);
  });
});

describe('staff transitions', () => {
  it('mark a transfer order paid when the transfer is received', async () => {
    const { staff, order } = await createOrder('transfer');

    const response = await postTransition(staff, order, 'preparing').expect(200);

    expect(response.body).toMatchObject({ status: 'preparing', paymentStatus: 'paid', bankAccount: null });
  });

  it.each([
    ['card', 'preparing'],
    ['transfer', 'shipped'],
    ['cod', 'delivered'],
    ['cod', 'returned'],
    ['cod', 'pending_payment'],
  ])('refuse to move a new %s order to %s', async (paymentMethod, status) => {
    const { staff, order } = await createOrder(paymentMethod);

    await postTransition(staff, order, status).expect(409);
  });

  it.each([
    [{ carrier: 'yurtici' }, 'trackingNo'],
    [{ carrier: 'yurtici', trackingNo: '  ' }, 'trackingNo'],
    [{ trackingNo: '123456' }, 'carrier'],
    [{ carrier: 'unknown', trackingNo: '123456' }, 'carrier'],
  ])('refuse to ship with %o', async (shipment, path) => {
    const { staff, order } = await createOrder();

    const response = await postTransition(staff, order, 'shipped', shipment).expect(400);

    expect(response.body.details.fields).toMatchObject([{ path }]);
  });

  it('give a shipped order its tracking URL and a timeline entry', async () => {
    const { staff, shopper, order } = await createOrder();

    await postTransition(staff, order, 'shipped', { carrier: 'yurtici', trackingNo: '7340 1182 9056' }).expect(200);

    expect(await getOrder(shopper, order)).toMatchObject({
      carrierName: 'Yurtiçi Kargo',
      trackingUrl: 'https://www.yurticikargo.com/tr/online-servisler/gonderi-sorgula?code=734011829056',
      timeline: [{ type: 'placed' }, { type: 'status_changed', status: 'shipped' }],
    });
  });

  it('send the push about a shipment to the owner only', async () => {
    const { staff, shopper, order } = await createOrder();
    const ownerToken = await registerTestDevice(shopper);
    await registerTestDevice(await createTestShopper(server));

    await postTransition(staff, order, 'shipped').expect(200);
    await server.runJobs();

    expect(listPushes(server)).toMatchObject([{ recipient: ownerToken, deepLink: `rampa://orders/${order.id}` }]);
  });

  it('record who acted', async () => {
    const { staff, order } = await createOrder();

    await postTransition(staff, order, 'shipped').expect(200);

    expect((await getStaffOrder(staff, order)).timeline).toMatchObject([
      { actorRole: 'shopper', actorName: null },
      { actorRole: 'staff', actorName: staff.displayName },
    ]);
  });

  it('mark a cash order paid on delivery', async () => {
    const { staff, order } = await createOrder();

    expect((await deliverTestOrder(staff, order)).paymentStatus).toBe('paid');
  });

  it.each([
    [true, 5],
    [false, 3],
  ])('close an undelivered cash parcel without a refund; restock %s leaves a stock of %i', async (restock, stock) => {
    const { staff, variant, order } = await createOrder();
    await postTransition(staff, order, 'shipped').expect(200);

    const response = await postTransition(staff, order, 'returned', { restock }).expect(200);

    expect(response.body).toMatchObject({ status: 'returned', paymentStatus: 'unpaid', refunds: [] });
    expect(await getStock(server, variant)).toBe(stock);
  });
});

describe('PUT /staff/orders/{id}/shipment', () => {
  it('corrects the carrier and tracking number', async () => {
    const { staff, order } = await createOrder();
    await postTransition(staff, order, 'shipped').expect(200);

    const response = await staff.api
      .put(`/staff/orders/${order.id}/shipment`)
      .send({ carrier: 'ups', trackingNo: '1Z99' });

    expect(response.body).toMatchObject({ status: 'shipped', carrierName: 'UPS', trackingNo: '1Z99' });
    expect(response.body.timeline.at(-1).type).toBe('tracking_corrected');
  });

  it('returns 409 before the order is shipped', async () => {
    const { staff, order } = await createOrder();

    await staff.api.put(`/staff/orders/${order.id}/shipment`).send(TEST_SHIPMENT).expect(409);
  });
});
