import { randomUUID } from 'node:crypto';
import { addPointsEntry } from '../../src/modules/points/pointsLedger.ts';
import { REWARDS } from '../../src/modules/points/pointsRules.ts';
import { TEST_CARDS } from '../support/FakePaymentProvider.ts';
import { createTestVariant } from './catalog.ts';
import { createTestSettings } from './settings.ts';
import { createTestAddress, createTestStaff, createTestUser } from './users.ts';

export const TEST_IBAN = 'TR330006100519786457841326';
export const TEST_SHIPMENT = { carrier: 'yurtici', trackingNo: '734011829056' };

/** A user with an `address`. */
export async function createTestShopper(server, overrides = {}) {
  const user = await createTestUser(server, overrides);
  return { ...user, address: await createTestAddress(server, user) };
}

/** Complete settings, a `staff` user, a `shopper`, and a `variant` that costs ₺1.000 and has a stock of 10. */
export async function createTestShop(server, variantOverrides = {}) {
  await createTestSettings(server);
  return {
    staff: await createTestStaff(server),
    shopper: await createTestShopper(server),
    variant: await createTestVariant(server, variantOverrides),
  };
}

export const toLine = (variant, qty = 1) => ({ variantId: variant.id, qty });

export async function getQuote(client, lines, options = {}) {
  const response = await client
    .post('/cart/quote')
    .send({ lines, ...options })
    .expect(200);
  return response.body;
}

/** The body that the app sends to `POST /orders` after it has shown a quote. */
export async function buildOrderRequest(shopper, lines, { paymentMethod = 'cod', couponId } = {}) {
  const quote = await getQuote(shopper.api, lines, { paymentMethod, couponId });
  const getUnitPrice = (variantId) => quote.lines.find((line) => line.variantId === variantId).unitPriceKurus;
  return {
    lines: lines.map((line) => ({ ...line, unitPriceKurus: getUnitPrice(line.variantId) })),
    addressId: shopper.address.id,
    paymentMethod,
    couponId,
    expectedTotalKurus: quote.totalKurus,
    termsAccepted: true,
    idempotencyKey: randomUUID(),
  };
}

export const postOrder = (shopper, request) => shopper.api.post('/orders').send(request);

export async function placeTestOrder(shopper, lines, options = {}) {
  const response = await postOrder(shopper, await buildOrderRequest(shopper, lines, options)).expect(201);
  return response.body;
}

export const getOrder = async (shopper, order) => (await shopper.api.get(`/orders/${order.id}`).expect(200)).body;
export const getStaffOrder = async (staff, order) =>
  (await staff.api.get(`/staff/orders/${order.id}`).expect(200)).body;
export const postCancellation = (shopper, order, body = {}) =>
  shopper.api.post(`/orders/${order.id}/cancel`).send(body);

export function postTransition(staff, order, status, body = status === 'shipped' ? TEST_SHIPMENT : {}) {
  return staff.api.post(`/staff/orders/${order.id}/transitions`).send({ status, ...body });
}

/** Ships and delivers an order that is `preparing`. */
export async function deliverTestOrder(staff, order) {
  await postTransition(staff, order, 'shipped').expect(200);
  return (await postTransition(staff, order, 'delivered').expect(200)).body;
}

export function postPayment(shopper, order, overrides = {}) {
  const card = {
    cardHolderName: 'Deniz Yılmaz',
    cardNumber: TEST_CARDS.success,
    expireMonth: 12,
    expireYear: 2040,
    cvc: '739',
  };
  return shopper.api.post(`/orders/${order.id}/payments`).send({ ...card, ...overrides });
}

/** Starts a payment and answers the bank's challenge. Returns the callback that the bank's page would post. */
export async function answerChallenge(server, shopper, order, { decision = 'pass', ...card } = {}) {
  const response = await postPayment(shopper, order, card).expect(201);
  return server.dependencies.paymentProvider.completeChallenge(response.body.attemptId, decision);
}

export const postCallback = (server, { path, fields }) => server.guest.post(path).type('form').send(fields);

/** Runs a whole card payment and returns the order afterwards. */
export async function payTestOrder(server, shopper, order, options = {}) {
  await postCallback(server, await answerChallenge(server, shopper, order, options)).expect(303);
  return getOrder(shopper, order);
}

export async function placePaidCardOrder(server, shopper, lines, { couponId, ...payment } = {}) {
  const order = await placeTestOrder(shopper, lines, { paymentMethod: 'card', couponId });
  return payTestOrder(server, shopper, order, payment);
}

/** Pays `order` while the provider gives no answer, until staff are told. With `lost_reply`, the card is charged. */
export async function createUnknownCharge(server, shopper, order, fault) {
  server.dependencies.paymentProvider.faults = { authorize: fault, retrieve: 'lost_request' };
  const { lastPayment } = await payTestOrder(server, shopper, order);
  await server.advanceMinutes(2);
  return lastPayment;
}

export const getLedger = (server, order) => server.dependencies.paymentProvider.getLedger(order.reference);

export function postReturn(shopper, order, lines, overrides = {}) {
  return shopper.api.post(`/orders/${order.id}/returns`).send({ lines, reason: 'wrong_size', ...overrides });
}

export function postReturnDecision(staff, order, returnId, decision = { status: 'accepted', restock: true }) {
  return staff.api.post(`/staff/orders/${order.id}/returns/${returnId}/decision`).send(decision);
}

export function addTestPoints(server, user, delta) {
  const entry = { userId: user.id, delta, reason: delta > 0 ? 'order' : 'reversal' };
  return server.database.transaction((transaction) =>
    addPointsEntry(transaction, { ...entry, createdAt: server.dependencies.clock.now() }),
  );
}

export const getPoints = async (user) => (await user.api.get('/points').expect(200)).body;
export const getPointsHistory = async (user) => (await user.api.get('/points/history').expect(200)).body.items;

export function postRedemption(user, kind = 'amount', idempotencyKey = randomUUID()) {
  return user.api.post('/points/redeem').send({ kind, idempotencyKey });
}

/** Grants the reward's cost and redeems it, which leaves the balance unchanged. */
export async function createTestCoupon(server, user, kind = 'amount') {
  await addTestPoints(server, user, REWARDS[kind].costPoints);
  return (await postRedemption(user, kind).expect(201)).body;
}
