import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildCartLine, buildQuote, buildQuoteLine } from '../../../test/builders/carts';
import { BANK_ACCOUNT, buildOrder, buildUnpaidOrder, DELIVERY_ADDRESS } from '../../../test/builders/orders';
import { buildUser } from '../../../test/builders/users';
import { acceptTermsAndSubmit, renderCheckout, stubOrder, stubPlacedOrder } from '../../../test/checkoutActions';
import { advanceTimers, api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { useCartStore } from '../../stores/cart';
import { useCheckoutStore } from '../../stores/checkout';

const CASH_ORDER = buildOrder({ paymentMethod: 'cod', paymentStatus: 'unpaid', codFeeKurus: 3000, totalKurus: 100500 });

const getOrderRequests = () => getRequestBodies('post', '/orders');
const stubLookup = (items) => api.onGet('/orders').reply(200, { items, nextCursor: null });

async function renderCashCheckout(options) {
  const { actor } = await renderCheckout(options);
  await pressByRole(actor, /Cash on delivery/, 'radio');
  return actor;
}

describe('options', () => {
  it('lists only the payment methods on offer', async () => {
    await renderCheckout({ paymentMethods: ['cod', 'transfer'] });

    expect(screen.queryByRole('radio', { name: /Credit or debit card/ })).toBeNull();
    expect(screen.getByRole('radio', { name: /Bank transfer/ })).toBeChecked();
  });

  it('does not preselect cash on delivery, even as the only method', async () => {
    await renderCheckout({ paymentMethods: ['cod'] });

    expect(screen.getByRole('radio', { name: /Adds a ₺30 service fee/ })).not.toBeChecked();
  });

  it('says so when the shop has no seller details', async () => {
    await renderCheckout({ seller: null });

    expect(screen.getByRole('heading', { name: "We aren't taking orders yet" })).toBeOnTheScreen();
  });

  it.each([/Add address/, 'Enter your address'])(
    'opens the address form through %s without an address',
    async (name) => {
      api.onGet('/provinces').reply(200, { items: [], nextCursor: null });
      const { actor } = await renderCheckout({ addresses: [] });

      await pressByRole(actor, name);

      expect(screen.getByLabelText('Full name')).toBeOnTheScreen();
    },
  );

  it('orders to the address chosen in the sheet', async () => {
    const addresses = [
      { ...DELIVERY_ADDRESS, id: 'address-1' },
      { ...DELIVERY_ADDRESS, id: 'address-2', district: 'Üsküdar' },
    ];
    stubPlacedOrder(CASH_ORDER);
    const actor = await renderCashCheckout({ addresses });

    await pressByRole(actor, 'Delivery address: Change');
    await pressByRole(actor, /Üsküdar/, 'radio');
    await acceptTermsAndSubmit(actor);

    expect(getOrderRequests()).toMatchObject([{ addressId: 'address-2' }]);
  });
});

describe('terms', () => {
  it('sends no order while the box is unticked', async () => {
    const actor = await renderCashCheckout();

    await pressByRole(actor, /^Confirm order/);

    expect(screen.getByRole('alert', { name: 'Tick the box to place your order.' })).toBeOnTheScreen();
    expect(getOrderRequests()).toEqual([]);
  });

  it('clears the tick when the order changes', async () => {
    const { actor } = await renderCheckout();
    await actor.press(screen.getByRole('checkbox'));

    await pressByRole(actor, /Cash on delivery/, 'radio');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it("opens the order's contract", async () => {
    const documents = { preInformationForm: 'Form', distanceSalesContract: 'Parties\nRampa Ltd.\n\nGoods\nOne deck' };
    api.onPost('/orders/documents').reply(200, documents);
    const { actor } = await renderCheckout();

    await pressByRole(actor, 'Distance sales contract');

    expect(screen.getByText('One deck')).toBeOnTheScreen();
  });
});

describe('placing an order', () => {
  it('sends the quoted prices and total', async () => {
    stubPlacedOrder(CASH_ORDER);

    await acceptTermsAndSubmit(await renderCashCheckout());

    expect(getOrderRequests()).toEqual([
      {
        lines: [{ variantId: 'variant-1', qty: 1, unitPriceKurus: 90000 }],
        addressId: 'address-1',
        paymentMethod: 'cod',
        couponId: null,
        expectedTotalKurus: 100500,
        termsAccepted: true,
        idempotencyKey: expect.any(String),
      },
    ]);
  });

  it('opens Order Confirmed and empties the cart', async () => {
    stubPlacedOrder(CASH_ORDER);

    await acceptTermsAndSubmit(await renderCashCheckout());

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toEqual([]);
  });

  it('shows the account details and the deadline of a transfer', async () => {
    stubPlacedOrder(buildUnpaidOrder({ paymentMethod: 'transfer', bankAccount: BANK_ACCOUNT, allowedActions: [] }));
    const { actor } = await renderCheckout({ paymentMethods: ['transfer'] });

    await acceptTermsAndSubmit(actor);

    expect(screen.getByText('TR33 0006 1005 1978 6457 8413 26')).toBeOnTheScreen();
    expect(screen.getByText('RP-10482')).toBeOnTheScreen();
    expect(screen.getByText(/^Pay by 9 Jan.*14:02$/)).toBeOnTheScreen();
  });

  it('returns to Cart with the line marked after a 409 for a changed price', async () => {
    const actor = await renderCashCheckout();
    const changedLine = { variantId: 'variant-1', reason: 'price_changed', unitPriceKurus: 95000, stock: 5 };
    api.onPost('/orders').reply(409, { code: 'cart_changed', details: { lines: [changedLine] } });
    api.onPost('/cart/quote').reply(200, buildQuote({ lines: [buildQuoteLine({ unitPriceKurus: 95000 })] }));

    await acceptTermsAndSubmit(actor);

    expect(screen.getByText('Prices or stock changed, please review your cart')).toBeOnTheScreen();
    expect(screen.getByText('Price changed from ₺900 to ₺950')).toBeOnTheScreen();
  });

  it('marks the line in Cart when a price changes between Cart and Checkout', async () => {
    const { actor } = await renderCheckout();
    api.onPost('/cart/quote').reply(200, buildQuote({ lines: [buildQuoteLine({ unitPriceKurus: 95000 })] }));
    await pressByRole(actor, /Bank transfer/, 'radio');

    await pressByRole(actor, 'Review cart');

    expect(screen.getByText('Price changed from ₺900 to ₺950')).toBeOnTheScreen();
  });

  it('says that a retry is safe when the response is lost', async () => {
    api.onPost('/orders').timeout();

    await acceptTermsAndSubmit(await renderCashCheckout());

    expect(screen.getByText("It's safe to try again. You won't order or pay twice.")).toBeOnTheScreen();
  });

  it('shows the reason of a refusal', async () => {
    api.onPost('/orders').reply(409, { code: 'too_many_open_orders', details: { maxCount: 5 } });

    await acceptTermsAndSubmit(await renderCashCheckout());

    expect(screen.getByText(/^You have 5 unpaid orders/)).toBeOnTheScreen();
  });
});

describe('idempotency', () => {
  it('stores the key before sending the order', async () => {
    let storedState;
    api.onPost('/orders').reply(async () => {
      storedState = await AsyncStorage.getItem('rampa.checkout');
      return [503];
    });

    await acceptTermsAndSubmit(await renderCashCheckout());

    expect(JSON.parse(storedState).state.idempotencyKey).toBe(getOrderRequests()[0].idempotencyKey);
  });

  it('repeats the key when the request is retried', async () => {
    api.onPost('/orders').reply(503);
    stubLookup([]);
    const actor = await renderCashCheckout();
    await acceptTermsAndSubmit(actor);

    await pressByRole(actor, /^Confirm order/);

    const [firstRequest, secondRequest] = getOrderRequests();
    expect(secondRequest).toEqual(firstRequest);
  });

  it('finds the order of a lost response at the next start, and keeps what was added since', async () => {
    const addedLine = buildCartLine({ variantId: 'variant-2' });
    useCartStore.setState({ lines: [buildCartLine(), addedLine] });
    useCheckoutStore.setState({ idempotencyKey: 'key-1' });
    api.onGet('/orders', { params: { idempotencyKey: 'key-1' } }).reply(200, { items: [CASH_ORDER], nextCursor: null });
    stubOrder(CASH_ORDER);

    await renderScreen('Profile', { user: buildUser() });
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toEqual([addedLine]);
  });

  it('shows the earlier order, and places no other, when a changed request finds the key used', async () => {
    const actor = await renderCashCheckout();
    api.onPost('/orders').replyOnce(503);
    stubLookup([]);
    await acceptTermsAndSubmit(actor);
    api.onPost('/orders').reply(409, { code: 'idempotency_key_reused' });
    await pressByRole(actor, /Bank transfer/, 'radio');
    stubLookup([CASH_ORDER]);
    stubOrder(CASH_ORDER);

    await acceptTermsAndSubmit(actor);

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
    expect(new Set(getOrderRequests().map((request) => request.idempotencyKey)).size).toBe(1);
  });

  it('replaces an unpaid card order with a new key when the method changes', async () => {
    useCheckoutStore.setState({ idempotencyKey: 'key-1', orderId: 'order-0' });
    const unpaidOrder = buildUnpaidOrder({ id: 'order-0' });
    stubLookup([unpaidOrder]);
    stubOrder(unpaidOrder);
    stubOrder(CASH_ORDER);
    api
      .onPost('/orders')
      .reply(({ data }) => (data.includes('key-1') ? [409, { code: 'idempotency_key_reused' }] : [201, CASH_ORDER]));

    await acceptTermsAndSubmit(await renderCashCheckout());

    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeOnTheScreen();
  });
});
