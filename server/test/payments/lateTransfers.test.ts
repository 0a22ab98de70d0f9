import { describe, expect, it } from 'vitest';
import { readInbox } from '../builders/notifications.ts';
import {
  createTestShop,
  getOrder,
  getStaffOrder,
  placeTestOrder,
  postCancellation,
  postTransition,
  TEST_IBAN,
  toLine,
} from '../builders/orders.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

const postLateTransfer = ({ staff, order }, amountKurus = order.totalKurus) =>
  staff.api.post(`/staff/orders/${order.id}/late-transfer`).send({ amountKurus });

async function createOrder(paymentMethod = 'transfer') {
  const shop = await createTestShop(server);
  return { ...shop, order: await placeTestOrder(shop.shopper, [toLine(shop.variant)], { paymentMethod }) };
}

async function createExpiredOrder() {
  const shop = await createOrder();
  await server.advanceMinutes(72 * 60);
  return shop;
}

describe('a transfer that arrives after its order was cancelled', () => {
  it('can be recorded', async () => {
    const { staff, order } = await createExpiredOrder();

    expect((await getStaffOrder(staff, order)).canRecordLateTransfer).toBe(true);
  });

  it.each([50_000, 107_500, 200_000])('of %i kuruş becomes a refund of that amount for staff', async (amountKurus) => {
    const response = await postLateTransfer(await createExpiredOrder(), amountKurus).expect(200);

    expect(response.body).toMatchObject({
      status: 'cancelled',
      hasOpenRefund: true,
      refunds: [{ method: 'bank_transfer', reason: 'late_transfer', status: 'pending', amountKurus }],
    });
  });

  it('asks the shopper for an IBAN', async () => {
    const shop = await createExpiredOrder();

    await postLateTransfer(shop).expect(200);

    expect((await readInbox(shop.shopper))[0].body).toContain('₺1.075 bize ulaştı');
    expect((await getOrder(shop.shopper, shop.order)).allowedActions).toEqual(['provide_iban']);
  });

  it("is refunded to the shopper's IBAN, also above the order's total", async () => {
    const shop = await createExpiredOrder();
    const { staff, shopper, order } = shop;
    const { body } = await postLateTransfer(shop, 200_000).expect(200);
    await shopper.api.put(`/orders/${order.id}/refund-account`).send({ iban: TEST_IBAN }).expect(200);

    await staff.api.post(`/staff/orders/${order.id}/refunds/${body.refunds[0].id}/complete`).expect(200);

    expect((await getOrder(shopper, order)).refunds).toMatchObject([{ status: 'succeeded', iban: TEST_IBAN }]);
  });

  it('is recorded once when two staff record it at the same time', async () => {
    const shop = await createExpiredOrder();

    const responses = await Promise.all([postLateTransfer(shop), postLateTransfer(shop)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 400 for an amount of 0', async () => {
    await postLateTransfer(await createExpiredOrder(), 0).expect(400);
  });
});

describe('recording a late transfer returns 409', () => {
  it('for an order that still awaits its transfer', async () => {
    await postLateTransfer(await createOrder()).expect(409);
  });

  it('for a cancelled cash order', async () => {
    const shop = await createOrder('cod');
    await postCancellation(shop.shopper, shop.order).expect(200);

    await postLateTransfer(shop).expect(409);
  });

  it('for an order whose transfer was confirmed before the cancellation', async () => {
    const shop = await createOrder();
    await postTransition(shop.staff, shop.order, 'preparing').expect(200);
    await postCancellation(shop.shopper, shop.order).expect(200);

    await postLateTransfer(shop).expect(409);
  });
});
