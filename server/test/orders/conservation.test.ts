import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestSale, createTestVariant, getStock } from '../builders/catalog.ts';
import * as builders from '../builders/orders.ts';
import { expectConservation, expectProviderAgreement } from '../support/conservation.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const INITIAL_STOCK = 12;
const PRICES_KURUS = [3333, 24_990, 76_000];

const pickItem = (items, index) => items[index % items.length];

async function listOrders({ staff }) {
  const { rows } = await server.database.$client.query('select id, user_id from orders order by reference');
  return Promise.all(rows.map(async (row) => ({ ...(await builders.getStaffOrder(staff, row)), userId: row.user_id })));
}

/** Defines an action on one of the orders that satisfy `isEligible`; without any, it does nothing. */
const defineOrderAction = (isEligible, sendRequest) => (shop, choice) => {
  const order = pickItem(shop.orders.filter(isEligible), choice.index);
  const shopper = order && shop.shoppers.find(({ id }) => id === order.userId);
  return order && sendRequest({ ...shop, ...choice, order, shopper });
};

const hasStatus = (status) => (order) => order.status === status;
const isUnpaidCardOrder = (order) => order.status === 'pending_payment' && order.paymentMethod === 'card';
const isRequested = (request) => request.status === 'requested';
const isManualRefund = (refund) => refund.method === 'bank_transfer' && refund.status === 'pending';

async function sendPayment({ shopper, order }, decision) {
  const response = await builders.postPayment(shopper, order);
  if (!response.ok) return response;
  return builders.postCallback(
    server,
    server.dependencies.paymentProvider.completeChallenge(response.body.attemptId, decision),
  );
}

function countRestockedUnits({ restockedQtyByVariantId }, order, lines) {
  for (const { orderLineId, qty } of lines) {
    restockedQtyByVariantId[order.lines.find(({ id }) => id === orderLineId).variantId] += qty;
  }
}

/** Each action returns its last response, or nothing when it did not apply. */
const ACTIONS = {
  async order({ shoppers, variants }, { index, flag, qty }) {
    const shopper = pickItem(shoppers, index);
    const lines = [builders.toLine(pickItem(variants, index), qty), builders.toLine(pickItem(variants, index >> 2))];
    const couponId = flag ? (await builders.getPoints(shopper)).coupons[0]?.id : undefined;
    const paymentMethod = pickItem(['card', 'cod', 'transfer'], index >> 4);
    return builders.postOrder(shopper, await builders.buildOrderRequest(shopper, lines, { paymentMethod, couponId }));
  },
  pay: defineOrderAction(isUnpaidCardOrder, (input) => sendPayment(input, 'pass')),
  fail: defineOrderAction(isUnpaidCardOrder, (input) => sendPayment(input, 'fail')),
  loseChargeResult: defineOrderAction(isUnpaidCardOrder, async (input) => {
    const provider = server.dependencies.paymentProvider;
    provider.faults = { authorize: input.flag ? 'lost_reply' : 'lost_request', retrieve: 'lost_request' };
    const response = await sendPayment(input, 'pass');
    provider.faults = {};
    await server.advanceMinutes(2);
    return response;
  }),
  confirmTransfer: defineOrderAction(hasStatus('pending_payment'), ({ staff, order }) =>
    builders.postTransition(staff, order, 'preparing'),
  ),
  cancel: defineOrderAction(Boolean, ({ shopper, order }) => builders.postCancellation(shopper, order)),
  async expire(_shop, { index }) {
    await server.advanceMinutes(pickItem([31, 31, 25 * 60, 73 * 60], index));
    return { status: 200 };
  },
  ship: defineOrderAction(hasStatus('preparing'), ({ staff, order }) =>
    builders.postTransition(staff, order, 'shipped'),
  ),
  deliver: defineOrderAction(hasStatus('shipped'), ({ staff, order }) =>
    builders.postTransition(staff, order, 'delivered'),
  ),
  refund: defineOrderAction(
    (order) => order.trackingNo,
    async (input) => {
      const { staff, order, flag: restock } = input;
      const response = await builders.postTransition(staff, order, 'returned', { restock });
      const keptLines = order.lines.map((line) => ({ orderLineId: line.id, qty: line.qty - line.returnedQty }));
      if (response.ok && restock) countRestockedUnits(input, order, keptLines);
      return response;
    },
  ),
  requestReturn: defineOrderAction(hasStatus('delivered'), ({ shopper, order, index }) =>
    builders.postReturn(shopper, order, [{ orderLineId: pickItem(order.lines, index).id, qty: 1 }]),
  ),
  decideReturn: defineOrderAction(
    (order) => order.hasOpenReturn,
    (input) => {
      const { staff, order, flag: restock, qty } = input;
      const request = order.returns.find(isRequested);
      const decision =
        qty === 3 ? { status: 'refused', refusalReason: 'Kullanılmış' } : { status: 'accepted', restock };
      if (decision.restock) countRestockedUnits(input, order, request.lines);
      return builders.postReturnDecision(staff, order, request.id, decision).expect(200);
    },
  ),
  completeRefund: defineOrderAction(
    (order) => order.refunds.some(isManualRefund),
    ({ staff, order }) =>
      staff.api
        .post(`/staff/orders/${order.id}/refunds/${order.refunds.find(isManualRefund).id}/complete`)
        .send({ iban: builders.TEST_IBAN }),
  ),
  redeem: ({ shoppers }, { index, flag }) =>
    builders.postRedemption(pickItem(shoppers, index), flag ? 'amount' : 'free_shipping'),
  async startSale({ variants }, { index }) {
    const variant = pickItem(variants, index);
    await createTestSale(server, variant, variant.priceKurus - 777);
    return { status: 200 };
  },
};

// The steps towards a delivery are weighted, so that a sequence often gets as far as returns.
const WEIGHTS = {
  order: 4,
  pay: 2,
  ship: 3,
  deliver: 3,
  requestReturn: 3,
  decideReturn: 3,
  confirmTransfer: 2,
  completeRefund: 3,
};

const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
    index: fc.nat(255),
    flag: fc.boolean(),
    qty: fc.integer({ min: 1, max: 3 }),
  }),
);

async function createShop() {
  await server.reset();
  const { staff, shopper } = await builders.createTestShop(server);
  const shoppers = [shopper, await builders.createTestShopper(server)];
  const variants = await Promise.all(
    PRICES_KURUS.map((priceKurus) => createTestVariant(server, { priceKurus, stock: INITIAL_STOCK })),
  );
  for (const user of shoppers) {
    await builders.createTestCoupon(server, user);
    await builders.addTestPoints(server, user, 480);
  }
  const restockedQtyByVariantId = Object.fromEntries(variants.map(({ id }) => [id, 0]));
  return { staff, shoppers, variants, restockedQtyByVariantId, orders: [] };
}

/** Compares the stock with this test's own count, which does not rely on the stock history. */
async function expectStockBalance({ variants, restockedQtyByVariantId }) {
  for (const variant of variants) {
    const { rows } = await server.database.$client.query(
      'select coalesce(sum(qty), 0)::int as qty from order_lines join orders on orders.id = order_id where is_stock_reserved and variant_id = $1',
      [variant.id],
    );
    expect(await getStock(server, variant)).toBe(INITIAL_STOCK - rows[0].qty + restockedQtyByVariantId[variant.id]);
  }
}

it(
  'conserves stock, money, coupons and points after every step of random sequences',
  { timeout: 300_000 },
  async () => {
    const appliedActionNames = new Set();

    async function runSequence(steps) {
      const shop = await createShop();
      for (const { name, ...choice } of steps) {
        const response = await ACTIONS[name](shop, choice);
        if (!response) continue;
        expect(response.status).toBeLessThan(500);
        if (response.status < 400) appliedActionNames.add(name);
        await server.runJobs();

        await expectConservation(server.database.$client);
        await expectProviderAgreement(server.database.$client, server.dependencies.paymentProvider);
        await expectStockBalance(shop);
        shop.orders = await listOrders(shop);
      }
    }
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 50, maxLength: 50 });
    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { seed: 2027, numRuns: 8, endOnFailure: true });

    expect([...appliedActionNames].sort()).toEqual(Object.keys(ACTIONS).sort());
  },
);
