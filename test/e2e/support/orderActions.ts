import { findSeedVariant, placeOrder, TEST_CARD_NUMBER } from './checkoutActions.ts';
import { STAFF_EMAIL } from './fixtures.ts';

const CARD = {
  cardHolderName: 'Ada Kaya',
  cardNumber: TEST_CARD_NUMBER,
  expireMonth: 12,
  expireYear: 2049,
  cvc: '739',
};

export async function placeWheelsOrder(shop, email, paymentMethod, qty = 1) {
  const lines = [{ variantId: (await findSeedVariant(shop, 'Sokak Teker')).id, qty }];
  return placeOrder(shop, email, { lines, paymentMethod });
}

export function sendTransition(shop, order, body) {
  return shop.sendRequest('POST', `/staff/orders/${order.id}/transitions`, { email: STAFF_EMAIL, body });
}

/** Passes the development bank's page and posts its callback, as a web view would. */
export async function payByCard(shop, email, order) {
  const { attemptId } = await shop.sendRequest('POST', `/orders/${order.id}/payments`, { email, body: CARD });
  const postForm = (path, fields) => fetch(shop.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  const bankPage = await (await postForm(`/dev/bank/${attemptId}`, { decision: 'pass' })).text();
  const inputs = [...bankPage.matchAll(/name="(\w+)" value="([^"]*)"/g)];
  await postForm(
    '/payments/callback',
    inputs.map(([, name, value]) => [name, value]),
  );
}

/** Pays `order` while iyzico gives no answer, until staff are told. With `lost_reply`, the card is charged. */
export async function createUnknownCharge(shop, email, order, fault) {
  await shop.sendRequest('PUT', '/dev/payment-faults', { body: { authorize: fault, retrieve: 'lost_request' } });
  await payByCard(shop, email, order);
  await shop.advanceMinutes(2);
}
