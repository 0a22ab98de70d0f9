import { fireEvent, screen } from '@testing-library/react-native';
import { useCartStore } from '../src/stores/cart';
import { pressByRole } from './actions';
import { buildCartLine, buildQuote } from './builders/carts';
import { buildUnpaidOrder, DELIVERY_ADDRESS } from './builders/orders';
import { buildUser } from './builders/users';
import { advanceTimers, api, renderScreen } from './renderScreen';

export const CARD_NUMBER = '5528790000000008';
export const CVC = '739';
export const BANK_PAGE_LABEL = "Your bank's verification page";

const CHALLENGE = {
  attemptId: 'attempt-1',
  html: `<input value="${CARD_NUMBER}">`,
  callbackPath: '/payments/callback',
  resultPath: '/payments/result',
};

export function stubOrder(order) {
  api.onGet(`/orders/${order.id}`).reply(200, order);
}

export function stubPlacedOrder(order) {
  api.onPost('/orders').reply(201, order);
  stubOrder(order);
}

export function stubCardPayment() {
  stubPlacedOrder(buildUnpaidOrder());
  api.onPost('/orders/order-1/payments').reply(201, CHALLENGE);
}

/** Renders Checkout above Cart, with one line in the cart. */
export function renderCheckout({
  user = buildUser(),
  addresses = [{ id: 'address-1', ...DELIVERY_ADDRESS }],
  paymentMethods = ['card', 'cod', 'transfer'],
  seller = { tradeName: 'Rampa Ltd.' },
} = {}) {
  useCartStore.setState({ lines: [buildCartLine()] });
  api.onGet('/config').reply(200, { seller, paymentMethods, signInMethods: ['email'], returnCarrierName: null });
  api.onGet('/me/addresses').reply(200, { items: addresses, nextCursor: null });
  api.onPost('/cart/quote').reply(({ data }) => {
    const isCash = JSON.parse(data).paymentMethod === 'cod';
    return [200, buildQuote(isCash ? { codFeeKurus: 3000, totalKurus: 100500 } : {})];
  });
  return renderScreen('Checkout', { user, parentScreen: 'Cart' });
}

export async function fillCard({ cardNumber = CARD_NUMBER, expiry = '1299', cvc = CVC } = {}) {
  fireEvent.changeText(screen.getByLabelText('Card number'), cardNumber);
  fireEvent.changeText(screen.getByLabelText('Expiry date'), expiry);
  fireEvent.changeText(screen.getByLabelText('Security code'), cvc);
  fireEvent.changeText(screen.getByLabelText('Name on card'), 'Deniz Yılmaz');
  await advanceTimers();
}

export async function acceptTermsAndSubmit(actor) {
  await actor.press(screen.getByRole('checkbox'));
  await pressByRole(actor, /^(Pay ₺|Confirm order)/);
}
