import { randomUUID } from 'node:crypto';
import {
  addTestPoints,
  answerChallenge,
  buildOrderRequest,
  createTestCoupon,
  deliverTestOrder,
  placePaidCardOrder,
  placeTestOrder,
  postCancellation,
  postReturn,
  postTransition,
  TEST_IBAN,
  TEST_SHIPMENT,
  toLine,
} from '../builders/orders.ts';

const CARD = {
  cardHolderName: 'Deniz Yılmaz',
  cardNumber: '5528790000000008',
  expireMonth: 12,
  expireYear: 2040,
  cvc: '739',
};

const placeOrder = ({ shopper, variant }, paymentMethod) =>
  placeTestOrder(shopper, [toLine(variant)], { paymentMethod });
const withOrder = async (fixture) => ({ params: { id: (await placeOrder(fixture)).id } });

async function withReturnableLines(fixture) {
  const order = await deliverTestOrder(fixture.staff, await placeOrder(fixture));
  return {
    params: { id: order.id },
    body: { lines: [{ orderLineId: order.lines[0].id, qty: 1 }], reason: 'wrong_size' },
  };
}

async function withTransferRefund(fixture, refundIban) {
  const order = await placeOrder(fixture, 'transfer');
  await postTransition(fixture.staff, order, 'preparing').expect(200);
  const response = await postCancellation(fixture.shopper, order, { refundIban }).expect(200);
  return { params: { id: order.id, refundId: response.body.refunds[0].id }, body: { iban: TEST_IBAN } };
}

async function withCoupon({ server, shopper }) {
  await createTestCoupon(server, shopper);
  return {};
}

export const orderExamples = {
  async 'POST /cart/quote'({ server, shopper, variant }) {
    return { body: { lines: [toLine(variant)], couponId: (await createTestCoupon(server, shopper)).id } };
  },
  'POST /orders': async ({ shopper, variant }) => ({ body: await buildOrderRequest(shopper, [toLine(variant)]) }),
  'POST /orders/documents': ({ shopper, variant }) => ({
    body: { lines: [toLine(variant)], addressId: shopper.address.id, paymentMethod: 'cod' },
  }),
  'GET /orders': withOrder,
  'GET /orders/{id}': withOrder,
  'GET /orders/{id}/documents': withOrder,
  'POST /orders/{id}/cancel': async (fixture) => ({ ...(await withOrder(fixture)), body: {} }),

  'POST /orders/{id}/payments': async (fixture) => ({
    params: { id: (await placeOrder(fixture, 'card')).id },
    body: CARD,
  }),
  async 'POST /payments/callback'(fixture) {
    const { fields } = await answerChallenge(fixture.server, fixture.shopper, await placeOrder(fixture, 'card'));
    return { body: fields };
  },
  'GET /payments/result': () => ({}),
  async 'POST /staff/orders/{id}/payments/{attemptId}/resolution'(fixture) {
    const order = await placeOrder(fixture, 'card');
    await answerChallenge(fixture.server, fixture.shopper, order);
    const {
      rows: [attempt],
    } = await fixture.server.database.$client.query(
      "update payment_attempts set status = 'authorizing', is_reported_to_staff = true where order_id = $1 returning id",
      [order.id],
    );
    return { params: { id: order.id, attemptId: attempt.id }, body: { isCharged: true } };
  },
  async 'POST /staff/orders/{id}/late-transfer'(fixture) {
    const order = await placeOrder(fixture, 'transfer');
    await postCancellation(fixture.shopper, order).expect(200);
    return { params: { id: order.id }, body: { amountKurus: order.totalKurus } };
  },
  'PUT /orders/{id}/refund-account': (fixture) => withTransferRefund(fixture),
  'POST /staff/orders/{id}/refunds/{refundId}/complete': (fixture) => withTransferRefund(fixture, TEST_IBAN),
  async 'POST /staff/orders/{id}/refunds/{refundId}/retry'({ server, shopper, variant }) {
    const order = await placePaidCardOrder(server, shopper, [toLine(variant)]);
    const {
      rows: [refund],
    } = await server.database.$client.query(
      `insert into refunds (order_id, payment_attempt_id, method, reason, status, amount_kurus, created_at)
       select order_id, id, 'card', 'duplicate_payment', 'failed', $2, now() from payment_attempts where order_id = $1
       returning id`,
      [order.id, order.totalKurus],
    );
    return { params: { id: order.id, refundId: refund.id } };
  },

  'POST /orders/{id}/returns/quote': withReturnableLines,
  'POST /orders/{id}/returns': withReturnableLines,
  async 'POST /staff/orders/{id}/returns/{returnId}/decision'(fixture) {
    const { params, body } = await withReturnableLines(fixture);
    const response = await postReturn(fixture.shopper, params, body.lines).expect(201);
    return {
      params: { ...params, returnId: response.body.returns[0].id },
      body: { status: 'accepted', restock: true },
    };
  },

  'GET /staff/orders': withOrder,
  'GET /staff/orders/counts': withOrder,
  'GET /staff/orders/{id}': withOrder,
  'POST /staff/orders/{id}/transitions': async (fixture) => ({
    ...(await withOrder(fixture)),
    body: { status: 'shipped', ...TEST_SHIPMENT },
  }),
  async 'PUT /staff/orders/{id}/shipment'(fixture) {
    const { params } = await withOrder(fixture);
    await postTransition(fixture.staff, params, 'shipped').expect(200);
    return { params, body: { ...TEST_SHIPMENT, trackingNo: '734011829057' } };
  },

  'GET /points': withCoupon,
  'GET /points/history': withCoupon,
  async 'POST /points/redeem'({ server, shopper }) {
    await addTestPoints(server, shopper, 500);
    return { body: { kind: 'amount', idempotencyKey: randomUUID() } };
  },
};
