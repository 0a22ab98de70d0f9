import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { describe, expect, it } from 'vitest';
import { SHOP_TIME_ZONE } from '../../src/lib/clock.ts';
import { readInbox } from '../builders/notifications.ts';
import {
  createTestShop,
  createUnknownCharge,
  getLedger,
  getOrder,
  placeTestOrder,
  postReturn,
  postReturnDecision,
  postTransition,
  toLine,
} from '../builders/orders.ts';
import { useOrderTestServer } from '../support/orderTestServer.ts';
import {
  createResolvedOrder,
  NOT_CHARGED,
  postResolution,
  restoreProvider,
  TOTAL_KURUS,
} from './unknownChargeSetup.ts';

const server = useOrderTestServer();

describe('an order that shipped on a charge that the provider then denies', () => {
  async function createUnpaidShipment() {
    const shop = await createResolvedOrder(server, NOT_CHARGED, true);
    await postTransition(shop.staff, shop.order, 'shipped').expect(200);
    await restoreProvider(server);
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
    const day = format(order.createdAt, 'yyyy-MM-dd', { in: tz(SHOP_TIME_ZONE) });

    const response = await staff.api.get('/staff/reports/orders.csv').query({ from: day, to: day }).expect(200);

    expect(response.text).toContain(';1075,00;0,00;0,00;0,00\r\n');
  });

  it('offers the shopper no return', async () => {
    const { staff, shopper, order } = await createUnpaidShipment();
    await postTransition(staff, order, 'delivered').expect(200);

    expect((await getOrder(shopper, order)).allowedActions).toEqual([]);
  });

  it('gets no refund when its parcel is returned', async () => {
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

  it('refunds a charge that takes effect after its parcel was returned', async () => {
    const shop = await createUnpaidShipment();
    await postTransition(shop.staff, shop.order, 'returned', { restock: true }).expect(200);

    await applyLateCharge(shop);

    expect(getLedger(server, shop.order)).toEqual({ chargedKurus: TOTAL_KURUS, refundedKurus: TOTAL_KURUS });
  });

  async function createAcceptedPartialReturn() {
    const { staff, shopper, variant } = await createTestShop(server);
    const order = await placeTestOrder(shopper, [toLine(variant, 2)], { paymentMethod: 'card' });
    const attempt = await createUnknownCharge(server, shopper, order, NOT_CHARGED);
    await postResolution({ staff, order, attempt }, true).expect(200);
    await postTransition(staff, order, 'shipped').expect(200);
    await postTransition(staff, order, 'delivered').expect(200);
    const { body } = await postReturn(shopper, order, [{ orderLineId: order.lines[0].id, qty: 1 }]).expect(201);
    await restoreProvider(server);
    await postReturnDecision(staff, order, body.returns[0].id).expect(200);
    return { shopper, order };
  }

  it('promises no refund when a partial return is accepted', async () => {
    const { shopper, order } = await createAcceptedPartialReturn();

    expect(await readInbox(shopper)).toContainEqual(
      expect.objectContaining({ title: 'İaden onaylandı', body: order.reference }),
    );
  });

  it('refunds an accepted partial return when the charge takes effect late', async () => {
    const { order } = await createAcceptedPartialReturn();

    await applyLateCharge({ order, provider: server.dependencies.paymentProvider });

    expect(getLedger(server, order)).toEqual({ chargedKurus: 200_000, refundedKurus: 100_000 });
  });
});
