import { describe, expect, it } from 'vitest';
import { readInbox } from '../builders/notifications.ts';
import {
  createTestShop,
  deliverTestOrder,
  getLedger,
  getOrder,
  getStaffOrder,
  placePaidCardOrder,
  placeTestOrder,
  postCancellation,
  postReturn,
  postReturnDecision,
  postTransition,
  TEST_IBAN,
  toLine,
} from '../builders/orders.ts';
import { TEST_CARDS } from '../support/FakePaymentProvider.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();

/** An order of 3 units, ₺3.000 in all. */
async function createPaidCardOrder(payment) {
  const shop = await createTestShop(server);
  const order = await placePaidCardOrder(server, shop.shopper, [toLine(shop.variant, 3)], payment);
  return { ...shop, order, provider: server.dependencies.paymentProvider };
}

async function createFailedRefund() {
  const shop = await createPaidCardOrder({ cardNumber: TEST_CARDS.refundFails });
  const { body } = await postCancellation(shop.shopper, shop.order).expect(200);
  await server.runJobs();
  return { ...shop, refundPath: `/staff/orders/${shop.order.id}/refunds/${body.refunds[0].id}` };
}

async function createTransferRefund(cancellation) {
  const shop = await createTestShop(server);
  const order = await placeTestOrder(shop.shopper, [toLine(shop.variant)], { paymentMethod: 'transfer' });
  await postTransition(shop.staff, order, 'preparing').expect(200);
  const { body } = await postCancellation(shop.shopper, order, cancellation).expect(200);
  return { ...shop, order: body, refundPath: `/staff/orders/${order.id}/refunds/${body.refunds[0].id}` };
}

async function returnOneUnit({ staff, shopper, order }) {
  const { body } = await postReturn(shopper, order, [{ orderLineId: order.lines[0].id, qty: 1 }]).expect(201);
  await postReturnDecision(staff, order, body.returns.at(-1).id).expect(200);
  await server.runJobs();
}

describe('a card refund', () => {
  it('returns the whole payment when a paid order is cancelled', async () => {
    const { shopper, order } = await createPaidCardOrder();

    await postCancellation(shopper, order).expect(200);
    await server.runJobs();

    expect(await getOrder(shopper, order)).toMatchObject({ paymentStatus: 'refunded', refundedKurus: 300_000 });
    expect(getLedger(server, order).refundedKurus).toBe(300_000);
  });

  it('returns the whole payment when a parcel is lost', async () => {
    const { staff, order } = await createPaidCardOrder();
    await postTransition(staff, order, 'shipped').expect(200);

    await postTransition(staff, order, 'returned').expect(200);
    await server.runJobs();

    expect(getLedger(server, order).refundedKurus).toBe(300_000);
  });

  it('is sent once when the job and two sweeps run at the same time', async () => {
    const shop = await createPaidCardOrder();
    await deliverTestOrder(shop.staff, shop.order);

    await Promise.all([returnOneUnit(shop), server.advanceMinutes(0), server.advanceMinutes(0)]);

    expect(getLedger(server, shop.order).refundedKurus).toBe(100_000);
  });

  it.each(['lost_request', 'lost_reply'])('is paid exactly once after a %s', async (fault) => {
    const shop = await createPaidCardOrder();
    await deliverTestOrder(shop.staff, shop.order);
    shop.provider.faults = { refund: fault };
    await returnOneUnit(shop);
    shop.provider.faults = {};

    await server.advanceMinutes(10);

    expect((await getOrder(shop.shopper, shop.order)).refunds).toMatchObject([{ status: 'succeeded' }]);
    expect(getLedger(server, shop.order).refundedKurus).toBe(100_000);
  });

  it('goes to staff instead of being repeated when the report cannot show its result', async () => {
    const shop = await createPaidCardOrder();
    await deliverTestOrder(shop.staff, shop.order);
    await returnOneUnit(shop);
    shop.provider.faults = { refund: 'lost_reply' };
    await returnOneUnit(shop);
    shop.provider.faults = {};

    await server.advanceMinutes(10);

    expect((await getStaffOrder(shop.staff, shop.order)).refunds[1].failureCode).toBe('result_unknown');
    expect(getLedger(server, shop.order).refundedKurus).toBe(200_000);
  });

  it('that fails stays visible to staff, who are notified', async () => {
    const { staff, order } = await createFailedRefund();

    expect(await getStaffOrder(staff, order)).toMatchObject({
      paymentStatus: 'paid',
      hasOpenRefund: true,
      refunds: [{ status: 'failed', failureCode: '10202' }],
    });
    expect((await readInbox(staff))[0].title).toBe('Karta iade yapılamadı');
  });

  it('that failed can be retried', async () => {
    const { staff, order, provider, refundPath } = await createFailedRefund();
    for (const payment of provider.payments.values()) payment.cardNumber = TEST_CARDS.success;

    await staff.api.post(`${refundPath}/retry`).expect(200);
    await server.runJobs();

    expect((await getStaffOrder(staff, order)).paymentStatus).toBe('refunded');
  });

  it('that failed can be recorded as made by hand', async () => {
    const { staff, refundPath } = await createFailedRefund();

    expect((await staff.api.post(`${refundPath}/complete`).expect(200)).body.paymentStatus).toBe('refunded');
  });
});

describe('a refund by bank transfer', () => {
  it('waits for staff with the IBAN as the shopper typed it', async () => {
    const { order } = await createTransferRefund({ refundIban: 'tr33 0006 1005 1978 6457 8413 26' });

    expect(order).toMatchObject({ paymentStatus: 'paid', refunds: [{ status: 'pending', iban: TEST_IBAN }] });
  });

  it('is completed once when staff confirm it twice', async () => {
    const { staff, order, refundPath } = await createTransferRefund({ refundIban: TEST_IBAN });

    const responses = await Promise.all([1, 2].map(() => staff.api.post(`${refundPath}/complete`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await getStaffOrder(staff, order)).paymentStatus).toBe('refunded');
  });

  it('cannot be completed without an IBAN', async () => {
    const { staff, refundPath } = await createTransferRefund();

    expect((await staff.api.post(`${refundPath}/complete`).expect(400)).body.code).toBe('iban_required');
  });

  it('takes a missing IBAN from the shopper', async () => {
    const { shopper, order } = await createTransferRefund();
    expect(order.allowedActions).toEqual(['provide_iban']);

    const response = await shopper.api.put(`/orders/${order.id}/refund-account`).send({ iban: TEST_IBAN }).expect(200);

    expect(response.body).toMatchObject({ allowedActions: [], refunds: [{ iban: TEST_IBAN }] });
  });
});
