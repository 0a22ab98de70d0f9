import { describe, expect, it } from 'vitest';
import { getStock } from '../builders/catalog.ts';
import { readInbox } from '../builders/notifications.ts';
import {
  createTestShop,
  createUnknownCharge,
  getLedger,
  getOrder,
  getStaffOrder,
  payTestOrder,
  placeTestOrder,
  postCancellation,
  postReturn,
  postReturnDecision,
  postTransition,
  toLine,
} from '../builders/orders.ts';
import { expectProviderAgreement } from '../support/conservation.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';

const server = useOrderTestServer();
const TOTAL_KURUS = 107_500;
const CHARGED = 'lost_reply';
const NOT_CHARGED = 'lost_request';

const postResolution = ({ staff, order, attempt }, isCharged) =>
  staff.api.post(`/staff/orders/${order.id}/payments/${attempt.id}/resolution`).send({ isCharged });

async function createCardOrder() {
  const shop = await createTestShop(server, { stock: 1 });
  const order = await placeTestOrder(shop.shopper, [toLine(shop.variant)], { paymentMethod: 'card' });
  return { ...shop, order, provider: server.dependencies.paymentProvider };
}

async function createBlockedOrder(fault) {
  const shop = await createCardOrder();
  return { ...shop, attempt: await createUnknownCharge(server, shop.shopper, shop.order, fault) };
}

async function createResolvedOrder(fault, isCharged) {
  const shop = await createBlockedOrder(fault);
  await postResolution(shop, isCharged).expect(200);
  return shop;
}

/** Two sweeps, because a refund or a fraud verdict follows the provider's first answer. */
async function restoreProvider() {
  server.dependencies.paymentProvider.faults = {};
  await server.advanceMinutes(10);
  await server.advanceMinutes(10);
}

function getKeptKurus(order) {
  const { chargedKurus, refundedKurus } = getLedger(server, order);
  return chargedKurus - refundedKurus;
}

const listEventTypes = ({ timeline }) => timeline.map(({ type }) => type);

describe('a charge about which the provider gives no answer', () => {
  it("shows staff the provider's payment id, and no other action", async () => {
    const { staff, order, provider } = await createBlockedOrder(CHARGED);
    const [providerPaymentId] = provider.payments.keys();

    expect(await getStaffOrder(staff, order)).toMatchObject({
      unknownCharge: { providerPaymentId },
      allowedActions: [],
    });
  });

  it('is marked on the order board', async () => {
    const { staff } = await createBlockedOrder(CHARGED);

    expect((await staff.api.get('/staff/orders')).body.items).toMatchObject([{ hasUnknownCharge: true }]);
  });

  it('cannot be resolved while its request may be in flight', async () => {
    const shop = await createCardOrder();
    shop.provider.faults = { authorize: CHARGED, retrieve: 'lost_request' };
    const { lastPayment: attempt } = await payTestOrder(server, shop.shopper, shop.order);

    await postResolution({ ...shop, attempt }, false).expect(409);
  });

  it('cannot be resolved once the provider has answered', async () => {
    const shop = await createBlockedOrder(CHARGED);
    await restoreProvider();

    await postResolution(shop, false).expect(409);
  });

  it('is resolved once when two staff answer at the same time', async () => {
    const shop = await createBlockedOrder(CHARGED);

    const responses = await Promise.all([postResolution(shop, true), postResolution(shop, false)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('recorded by staff as charged', () => {
  it('lets the order be shipped', async () => {
    const { staff, order } = await createResolvedOrder(CHARGED, true);

    await postTransition(staff, order, 'shipped').expect(200);
  });

  it('names the staff member in the history', async () => {
    const { staff, order } = await createResolvedOrder(CHARGED, true);

    expect((await getStaffOrder(staff, order)).timeline[1]).toMatchObject({
      type: 'charge_recorded',
      actorName: staff.displayName,
    });
  });

  it("is left out of the shopper's timeline", async () => {
    const { shopper, order } = await createResolvedOrder(CHARGED, true);

    expect(listEventTypes(await getOrder(shopper, order))).toEqual(['placed', 'status_changed']);
  });

  it('cancels the order without a refund when the provider then reports no charge', async () => {
    const { shopper, variant, order } = await createResolvedOrder(NOT_CHARGED, true);

    await restoreProvider();

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'cancelled', paymentStatus: 'failed', refunds: [] });
    expect(await getStock(server, variant)).toBe(1);
  });

  it('tells staff when the provider reports no charge for a shipped order', async () => {
    const { staff, order } = await createResolvedOrder(NOT_CHARGED, true);
    await postTransition(staff, order, 'shipped').expect(200);

    await restoreProvider();

    expect(listEventTypes(await getStaffOrder(staff, order))).toContain('charge_not_found');
    expect((await readInbox(staff))[0].title).toContain('çekilmediğini');
  });

  it.each([
    ['under_review', { status: 'preparing', allowedActions: ['cancel'] }],
    ['rejected', { status: 'cancelled', paymentStatus: 'refunded' }],
  ])('follows the fraud status %s that the provider then reports', async (fraudStatus, expectedOrder) => {
    const { staff, order, provider } = await createResolvedOrder(CHARGED, true);
    provider.fraudStatus = fraudStatus;

    await restoreProvider();

    expect(await getStaffOrder(staff, order)).toMatchObject(expectedOrder);
  });
});

describe('an order that shipped on a charge that the provider then denies', () => {
  async function createUnpaidShipment() {
    const shop = await createResolvedOrder(NOT_CHARGED, true);
    await postTransition(shop.staff, shop.order, 'shipped').expect(200);
    await restoreProvider();
    return shop;
  }

  async function applyLateCharge({ order, provider }) {
    const [paymentId] = provider.payments.keys();
    await provider.authorize({ paymentId, amountKurus: order.totalKurus });
    await server.advanceMinutes(60);
    await server.runJobs();
  }

  it('is unpaid', async () => {
    const { shopper, order } = await createUnpaidShipment();

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'shipped', paymentStatus: 'failed' });
  });

  it('is exported with nothing collected after its delivery', async () => {
    const { staff, order } = await createUnpaidShipment();
    await postTransition(staff, order, 'delivered').expect(200);
    const day = new Date(order.createdAt).toLocaleDateString('sv', { timeZone: 'Europe/Istanbul' });

    const response = await staff.api.get('/staff/reports/orders.csv').query({ from: day, to: day }).expect(200);

    expect(response.text).toContain(';1075,00;0,00;0,00;0,00\r\n');
  });

  it('offers the shopper no return', async () => {
    const { staff, shopper, order } = await createUnpaidShipment();
    await postTransition(staff, order, 'delivered').expect(200);

    expect((await getOrder(shopper, order)).allowedActions).toEqual([]);
  });

  it('gets no refund when its parcel comes back', async () => {
    const { staff, order } = await createUnpaidShipment();

    const response = await postTransition(staff, order, 'returned', { restock: true }).expect(200);

    expect(response.body.refunds).toEqual([]);
  });

  it("stays shipped after the shopper's next order", async () => {
    const { shopper, order } = await createUnpaidShipment();
    const { variant } = await createTestShop(server);

    await placeTestOrder(shopper, [toLine(variant)]);

    expect((await getOrder(shopper, order)).status).toBe('shipped');
  });

  it('is paid when the charge takes effect late', async () => {
    const shop = await createUnpaidShipment();

    await applyLateCharge(shop);

    expect(await getOrder(shop.shopper, shop.order)).toMatchObject({ status: 'shipped', paymentStatus: 'paid' });
  });

  it('refunds a charge that takes effect after its parcel came back', async () => {
    const shop = await createUnpaidShipment();
    await postTransition(shop.staff, shop.order, 'returned', { restock: true }).expect(200);

    await applyLateCharge(shop);

    expect(getLedger(server, shop.order)).toEqual({ chargedKurus: TOTAL_KURUS, refundedKurus: TOTAL_KURUS });
  });

  it('refunds an accepted partial return when the charge takes effect late', async () => {
    const { staff, shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant, 2)], { paymentMethod: 'card' });
    const attempt = await createUnknownCharge(server, shopper, order, NOT_CHARGED);
    await postResolution({ staff, order, attempt }, true).expect(200);
    await postTransition(staff, order, 'shipped').expect(200);
    await postTransition(staff, order, 'delivered').expect(200);
    const { body } = await postReturn(shopper, order, [{ orderLineId: order.lines[0].id, qty: 1 }]).expect(201);
    await restoreProvider();
    await postReturnDecision(staff, order, body.returns[0].id).expect(200);

    await applyLateCharge({ order, provider: server.dependencies.paymentProvider });

    expect(getLedger(server, order)).toEqual({ chargedKurus: 200_000, refundedKurus: 100_000 });
  });
});

describe('recorded by staff as not charged', () => {
  it('lets the shopper pay or cancel', async () => {
    const { shopper, order } = await createResolvedOrder(NOT_CHARGED, false);

    expect((await getOrder(shopper, order)).allowedActions).toEqual(['pay', 'cancel']);
  });

  it('notifies the shopper', async () => {
    const { shopper } = await createResolvedOrder(NOT_CHARGED, false);

    expect(await readInbox(shopper)).toMatchObject([{ title: 'Ödemen alınamadı' }]);
  });

  it('refunds a charge that the provider reports a week later', async () => {
    const { order } = await createResolvedOrder(CHARGED, false);
    await server.advanceMinutes(7 * 24 * 60);

    await restoreProvider();

    expect(getLedger(server, order)).toEqual({ chargedKurus: TOTAL_KURUS, refundedKurus: TOTAL_KURUS });
  });

  it('refunds a charge that takes effect after the provider first reported none', async () => {
    const { shopper, order, provider } = await createResolvedOrder(NOT_CHARGED, false);
    await postCancellation(shopper, order).expect(200);
    await restoreProvider();
    const [paymentId] = provider.payments.keys();
    await provider.authorize({ paymentId, amountKurus: TOTAL_KURUS });

    await server.advanceMinutes(60);

    expect(getKeptKurus(order)).toBe(0);
  });
});

describe('once the provider answers, the shop holds one payment of an open order and none of a cancelled one', () => {
  const NEXT_STEPS = {
    nothing: () => undefined,
    cancellation: ({ shopper, order }) => postCancellation(shopper, order).expect(200),
    'another payment': ({ shopper, order, provider }) => {
      provider.faults = { retrieve: 'lost_request' };
      return payTestOrder(server, shopper, order);
    },
    'another order': ({ shopper, variant }) => placeTestOrder(shopper, [toLine(variant)]),
    'another unknown charge, recorded as charged': async (shop) => {
      const attempt = await createUnknownCharge(server, shop.shopper, shop.order, NOT_CHARGED);
      await postResolution({ ...shop, attempt }, true).expect(200);
    },
  };
  const cases = [CHARGED, NOT_CHARGED].flatMap((fault) => [
    ...Object.keys(NEXT_STEPS).map((stepName) => ({ fault, isCharged: false, stepName })),
    ...['nothing', 'cancellation'].map((stepName) => ({ fault, isCharged: true, stepName })),
  ]);

  it.each(cases)('after $fault, isCharged $isCharged and $stepName', async ({ fault, isCharged, stepName }) => {
    const shop = await createResolvedOrder(fault, isCharged);
    await NEXT_STEPS[stepName](shop);
    await server.runJobs();

    await restoreProvider();

    const { status, hasOpenRefund } = await getStaffOrder(shop.staff, shop.order);
    expect(getKeptKurus(shop.order)).toBe(status === 'preparing' ? TOTAL_KURUS : 0);
    expect(hasOpenRefund).toBe(false);
    await expectProviderAgreement(server.database.$client, shop.provider);
  });
});
