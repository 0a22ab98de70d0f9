import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildCartLine } from '../../../test/builders/carts';
import { buildOrder, buildUnpaidOrder, DELIVERY_ADDRESS } from '../../../test/builders/orders';
import { buildUser } from '../../../test/builders/users';
import {
  acceptTermsAndSubmit,
  BANK_PAGE_LABEL,
  CVC,
  fillCard,
  renderCheckout,
  stubCardPayment,
  stubOrder,
} from '../../../test/checkoutActions';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { useCartStore } from '../../stores/cart';
import { useCheckoutStore } from '../../stores/checkout';

const PAYMENTS_URL = '/orders/order-1/payments';
const PAID_ORDER = buildOrder({ lastPayment: { id: 'attempt-1', status: 'succeeded', failureReason: null } });
const DECLINED_ORDER = buildUnpaidOrder({
  paymentStatus: 'failed',
  lastPayment: { id: 'attempt-1', status: 'failed', failureReason: 'insufficient_funds' },
});
const AUTHORIZING_ORDER = buildUnpaidOrder({
  allowedActions: [],
  lastPayment: { id: 'attempt-1', status: 'authorizing', failureReason: null },
});

async function openBankPage(options) {
  stubCardPayment();
  const result = await renderCheckout(options);
  await fillCard();
  await acceptTermsAndSubmit(result.actor);
  return result;
}

async function reachResultPage(order) {
  stubOrder(order);
  fireEvent(screen.getByLabelText(BANK_PAGE_LABEL), 'navigate', 'https://api.example.com/payments/result');
  await advanceTimers();
  await advanceTimers();
}

it("writes neither the card number nor the CVC to the phone's storage", async () => {
  AsyncStorage.multiSet.mockClear();
  const { services } = await openBankPage();
  await advanceTimers(3000);
  await reachResultPage(PAID_ORDER);
  await advanceTimers(3000);

  const writtenText = AsyncStorage.multiSet.mock.calls.flat(3).join('\n');
  expect(writtenText).toContain('RP-10482');
  expect(writtenText).not.toMatch(/5528 ?7900 ?0000 ?0008/);
  expect(writtenText).not.toContain(`"${CVC}"`);
  expect(await services.tokenStorage.read()).toBe('test-token');
});

describe("the bank's page", () => {
  it('opens Order Confirmed when the server says that the order is paid', async () => {
    await openBankPage();

    await reachResultPage(PAID_ORDER);

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toEqual([]);
  });

  it('keeps waiting on the result page until the server has a result', async () => {
    await openBankPage();

    await reachResultPage(AUTHORIZING_ORDER);

    expect(screen.getByRole('heading', { name: 'Confirming your payment' })).toBeOnTheScreen();
  });

  it('returns to Checkout with the reason and the cart when the payment fails', async () => {
    await openBankPage();

    await reachResultPage(DECLINED_ORDER);

    expect(screen.getByText("Your card's limit or balance is too low.")).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toHaveLength(1);
  });

  it('retries on the same order, and ignores the failure of the earlier attempt', async () => {
    const { actor } = await openBankPage();
    await reachResultPage(DECLINED_ORDER);
    api
      .onPost(PAYMENTS_URL)
      .reply(201, { attemptId: 'attempt-2', html: '<p>Bank</p>', resultPath: '/payments/result' });

    await pressByRole(actor, 'Pay ₺975');

    const [firstRequest, secondRequest] = getRequestBodies('post', '/orders');
    expect(secondRequest).toEqual(firstRequest);
    expect(screen.getByLabelText(BANK_PAGE_LABEL)).toBeOnTheScreen();
  });

  it('places a new order when the address was edited after the first attempt', async () => {
    useCheckoutStore.setState({ idempotencyKey: 'key-1', orderId: 'order-1' });

    await openBankPage({ addresses: [{ ...DELIVERY_ADDRESS, id: 'address-1', line: 'Moda Cad. 5' }] });

    const keys = getRequestBodies('post', '/orders').map((request) => request.idempotencyKey);
    expect(keys).toEqual(['key-1', expect.not.stringMatching('key-1')]);
  });

  it("stays mounted during a trip to the bank's app, and reads the result on return", async () => {
    await openBankPage();
    const bankPage = screen.getByLabelText(BANK_PAGE_LABEL);
    act(() => focusManager.setFocused(false));
    stubOrder(PAID_ORDER);
    await advanceTimers(10_000);
    expect(bankPage).toBeOnTheScreen();

    act(() => focusManager.setFocused(true));
    await advanceTimers();
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
  });

  it('does not close a screen that a push opened above it when the payment fails', async () => {
    const { services } = await openBankPage();
    act(() => services.push.subscribeToTaps.mock.lastCall[0]({ notificationId: 'push-1', deepLink: 'rampa://points' }));

    stubOrder(DECLINED_ORDER);
    await advanceTimers(2000);

    expect(screen.getByRole('heading', { name: 'Points' })).toBeOnTheScreen();
  });

  it('asks before leaving', async () => {
    const { actor } = await openBankPage();

    await pressByRole(actor, 'Back');
    await pressByRole(actor, 'Leave');

    expect(screen.getByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
  });

  it('says so when it fails to load', async () => {
    await openBankPage();

    fireEvent(screen.getByLabelText(BANK_PAGE_LABEL), 'loadError');

    expect(screen.getByRole('heading', { name: "Your bank's page didn't load" })).toBeOnTheScreen();
  });
});

describe('an error status in the web view', () => {
  const CALLBACK_URL = 'https://api.example.com/payments/callback?language=en';

  async function reportHttpError(url) {
    fireEvent(screen.getByLabelText(BANK_PAGE_LABEL), 'httpError', url);
    await advanceTimers();
    await advanceTimers();
  }

  it('from the callback offers the way back to Checkout', async () => {
    const { actor } = await openBankPage();
    await reportHttpError(CALLBACK_URL);

    await pressByRole(actor, 'Back to payment');

    expect(screen.getByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
  });

  it('from the callback keeps waiting when the charge was requested', async () => {
    await openBankPage();
    stubOrder(AUTHORIZING_ORDER);

    await reportHttpError(CALLBACK_URL);

    expect(screen.getByRole('heading', { name: 'Confirming your payment' })).toBeOnTheScreen();
  });

  it("from the bank leaves the bank's page usable", async () => {
    await openBankPage();

    await reportHttpError('https://bank.example.com/3ds');

    expect(screen.getByLabelText(BANK_PAGE_LABEL)).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  beforeEach(() => {
    useCartStore.setState({ lines: [buildCartLine()] });
    useCheckoutStore.setState({ idempotencyKey: 'key-1', orderId: 'order-1' });
  });

  it('confirms an order that was paid while the app was closed', async () => {
    stubOrder(PAID_ORDER);

    await renderScreen('Profile', { user: buildUser() });

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
  });

  it('shows the reason of a failure in Checkout', async () => {
    stubOrder(DECLINED_ORDER);

    await renderCheckout();

    expect(screen.getByText("Your card's limit or balance is too low.")).toBeOnTheScreen();
  });

  it('blocks a second payment while the first is being confirmed', async () => {
    stubOrder(AUTHORIZING_ORDER);

    await renderCheckout();

    expect(screen.getByRole('button', { name: 'Pay ₺975' })).toBeDisabled();
  });
});

it('pays an unpaid order from Order Detail, and leaves a cart that it did not come from', async () => {
  useCartStore.setState({ lines: [buildCartLine()] });
  stubCardPayment();
  const { actor } = await renderScreen('OrderDetail', { params: { orderId: 'order-1' }, user: buildUser() });

  await pressByRole(actor, 'Pay now');
  await fillCard();
  await pressByRole(actor, 'Pay ₺975');
  await reachResultPage(PAID_ORDER);

  expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toHaveLength(1);
});

it('says so when an order cannot be paid because its stock is gone', async () => {
  stubOrder(buildUnpaidOrder());
  api.onPost(PAYMENTS_URL).reply(409, { code: 'cart_changed', details: { lines: [] } });
  const { actor } = await renderScreen('PayOrder', { params: { orderId: 'order-1' }, user: buildUser() });
  await fillCard();

  await pressByRole(actor, 'Pay ₺975');

  expect(screen.getByText(/^Prices or stock changed, so you weren't charged/)).toBeOnTheScreen();
});
