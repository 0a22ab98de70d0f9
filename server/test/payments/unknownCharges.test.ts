import { describe, expect, it } from 'vitest';
import { getStock } from '../builders/catalog.ts';
import { readInbox } from '../builders/notifications.ts';
import {
  createUnknownCharge,
  getLedger,
  getOrder,
  getStaffOrder,
  payTestOrder,
  placeTestOrder,
  postCancellation,
  postTransition,
  toLine,
} from '../builders/orders.ts';
import { expectProviderAgreement } from '../support/conservation.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';
import {
  CHARGED,
  createBlockedOrder,
  createCardOrder,
  createResolvedOrder,
  NOT_CHARGED,
  postResolution,
  restoreProvider,
  TOTAL_KURUS,
} from './unknownChargeSetup.ts';

const server = useOrderTestServer();

function getKeptKurus(order) {
  const { chargedKurus, refundedKurus } = getLedger(server, order);
  return chargedKurus - refundedKurus;
}

const listEventTypes = ({ timeline }) => timeline.map(({ type }) => type);

describe('a charge about which the provider gives no answer', () => {
  it("shows staff the provider's payment id, and no other action", async () => {
    const { staff, order, provider } = await createBlockedOrder(server, CHARGED);
    const [providerPaymentId] = provider.payments.keys();

    expect(await getStaffOrder(staff, order)).toMatchObject({
      unknownCharge: { providerPaymentId },
      allowedActions: [],
    });
  });

  it('is marked on the order board', async () => {
    const { staff } = await createBlockedOrder(server, CHARGED);

    expect((await staff.api.get('/staff/orders')).body.items).toMatchObject([{ hasUnknownCharge: true }]);
  });

  it('cannot be resolved while its request may be in flight', async () => {
    const shop = await createCardOrder(server);
    shop.provider.faults = { authorize: CHARGED, retrieve: 'lost_request' };
    const { lastPayment: attempt } = await payTestOrder(server, shop.shopper, shop.order);

    await postResolution({ ...shop, attempt }, false).expect(409);
  });

  it('cannot be resolved once the provider has answered', async () => {
    const shop = await createBlockedOrder(server, CHARGED);
    await restoreProvider(server);

    await postResolution(shop, false).expect(409);
  });

  it('is resolved once when two staff answer at the same time', async () => {
    const shop = await createBlockedOrder(server, CHARGED);

    const responses = await Promise.all([postResolution(shop, true), postResolution(shop, false)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('recorded by staff as charged', () => {
  it('lets the order be shipped', async () => {
    const { staff, order } = await createResolvedOrder(server, CHARGED, true);

    await postTransition(staff, order, 'shipped').expect(200);
  });

  it('names the staff member in the history', async () => {
    const { staff, order } = await createResolvedOrder(server, CHARGED, true);

    expect((await getStaffOrder(staff, order)).timeline[1]).toMatchObject({
      type: 'charge_recorded',
      actorName: staff.displayName,
    });
  });

  it("is left out of the shopper's timeline", async () => {
    const { shopper, order } = await createResolvedOrder(server, CHARGED, true);

    expect(listEventTypes(await getOrder(shopper, order))).toEqual(['placed', 'status_changed']);
  });

  it('cancels the order without a refund when the provider then reports no charge', async () => {
    const { shopper, variant, order } = await createResolvedOrder(server, NOT_CHARGED, true);

    await restoreProvider(server);

    expect(await getOrder(shopper, order)).toMatchObject({ status: 'cancelled', paymentStatus: 'failed', refunds: [] });
    expect(await getStock(server, variant)).toBe(1);
  });

  it('tells staff when the provider reports no charge for a shipped order', async () => {
    const { staff, order } = await createResolvedOrder(server, NOT_CHARGED, true);
    await postTransition(staff, order, 'shipped').expect(200);

    await restoreProvider(server);

    expect(listEventTypes(await getStaffOrder(staff, order))).toContain('charge_not_found');
    expect((await readInbox(staff))[0].title).toContain('çekilmediğini');
  });

  it.each([
    ['under_review', { status: 'preparing', allowedActions: ['cancel'] }],
    ['rejected', { status: 'cancelled', paymentStatus: 'refunded' }],
  ])('follows the fraud status %s that the provider then reports', async (fraudStatus, expectedOrder) => {
    const { staff, order, provider } = await createResolvedOrder(server, CHARGED, true);
    provider.fraudStatus = fraudStatus;

    await restoreProvider(server);

    expect(await getStaffOrder(staff, order)).toMatchObject(expectedOrder);
  });
});

describe('recorded by staff as not charged', () => {
  it('lets the shopper pay or cancel', async () => {
    const { shopper, order } = await createResolvedOrder(server, NOT_CHARGED, false);

    expect((await getOrder(shopper, order)).allowedActions).toEqual(['pay', 'cancel']);
  });

  it('notifies the shopper', async () => {
    const { shopper } = await createResolvedOrder(server, NOT_CHARGED, false);

    expect(await readInbox(shopper)).toMatchObject([{ title: 'Ödemen alınamadı' }]);
  });

  it('refunds a charge that the provider reports a week later', async () => {
    const { order } = await createResolvedOrder(server, CHARGED, false);
    await server.advanceMinutes(7 * 24 * 60);

    await restoreProvider(server);

    expect(getLedger(server, order)).toEqual({ chargedKurus: TOTAL_KURUS, refundedKurus: TOTAL_KURUS });
  });

  it('refunds a charge that takes effect after the provider first reported none', async () => {
    const { shopper, order, provider } = await createResolvedOrder(server, NOT_CHARGED, false);
    await postCancellation(shopper, order).expect(200);
    await restoreProvider(server);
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
    const shop = await createResolvedOrder(server, fault, isCharged);
    await NEXT_STEPS[stepName](shop);
    await server.runJobs();

    await restoreProvider(server);

    const { status, hasOpenRefund } = await getStaffOrder(shop.staff, shop.order);
    expect(getKeptKurus(shop.order)).toBe(status === 'preparing' ? TOTAL_KURUS : 0);
    expect(hasOpenRefund).toBe(false);
    await expectProviderAgreement(server.database.$client, shop.provider);
  });
});
