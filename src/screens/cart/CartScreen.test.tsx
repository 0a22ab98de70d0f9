import { screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildCartLine, buildQuote, buildQuoteCoupon, buildQuoteLine } from '../../../test/builders/carts';
import { buildUser } from '../../../test/builders/users';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { QuantityStepper } from '../../components/QuantityStepper';
import { useCartStore } from '../../stores/cart';

jest.mock('../../components/QuantityStepper', () => ({
  QuantityStepper: jest.fn(jest.requireActual('../../components/QuantityStepper').QuantityStepper),
}));

const CHANGED_MESSAGE = 'Prices or stock changed, please review your cart';
const WHEELS = { variantId: 'variant-2', title: 'Misket Sokak Teker', variantLabel: '54 mm' };

function renderCart({ lines = [buildCartLine()], quote = buildQuote(), user } = {}) {
  useCartStore.setState({ lines });
  api.onPost('/cart/quote').reply(200, quote);
  return renderScreen('Cart', { user });
}

const getLastQuoteRequest = () => getRequestBodies('post', '/cart/quote').at(-1);

it('offers the catalog when the cart is empty', async () => {
  await renderCart({ lines: [] });

  expect(screen.getByRole('heading', { name: 'Your cart is empty' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse the shop' })).toBeOnTheScreen();
});

it("shows the server's total, not one of its own", async () => {
  await renderCart({ quote: buildQuote({ totalKurus: 12345 }) });

  expect(screen.getByLabelText('Total: ₺123,45')).toBeOnTheScreen();
});

it('shows the amount left to free shipping', async () => {
  await renderCart();

  expect(screen.getByText('₺600 to free shipping')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Progress to free shipping' })).toHaveAccessibilityValue({ now: 60 });
});

it('requests a new quote when a quantity changes', async () => {
  const { actor } = await renderCart();

  await pressByRole(actor, /^Add one/);

  expect(getLastQuoteRequest().lines).toEqual([{ variantId: 'variant-1', qty: 2 }]);
});

it('re-renders only the row whose quantity changed', async () => {
  const quote = buildQuote({ lines: [buildQuoteLine(), buildQuoteLine(WHEELS)] });
  const { actor } = await renderCart({ lines: [buildCartLine(), buildCartLine(WHEELS)], quote });
  QuantityStepper.mockClear();

  await pressByRole(actor, /^Add one: Misket/);

  expect(QuantityStepper.mock.calls.map(([props]) => props.itemName)).toEqual(['Misket Sokak Teker, 54 mm']);
});

it('disables the plus button at the stock', async () => {
  await renderCart({ quote: buildQuote({ lines: [buildQuoteLine({ stock: 1, maxQty: 1 })] }) });

  expect(screen.getByRole('button', { name: /^Add one/ })).toBeDisabled();
});

it('restores a removed line at its index on Undo', async () => {
  const lines = [buildCartLine(), buildCartLine(WHEELS)];
  const { actor } = await renderCart({ lines });

  await pressByRole(actor, /^Remove from cart: Lodos/);
  await pressByRole(actor, 'Undo');

  expect(useCartStore.getState().lines).toEqual(lines);
});

it('marks a line whose price changed', async () => {
  await renderCart({ quote: buildQuote({ lines: [buildQuoteLine({ unitPriceKurus: 95000 })] }) });

  expect(screen.getByText(CHANGED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Price changed from ₺900 to ₺950')).toBeOnTheScreen();
});

it('blocks checkout while a line is sold out', async () => {
  const lines = [buildQuoteLine({ stock: 0, maxQty: 0, problem: 'out_of_stock' })];
  await renderCart({ quote: buildQuote({ lines, isOrderable: false }) });

  expect(screen.getByText('Sold out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

it('lowers a quantity above the stock to the stock in one press', async () => {
  const quote = buildQuote({ lines: [buildQuoteLine({ qty: 5, maxQty: 2, problem: 'insufficient_stock' })] });
  const { actor } = await renderCart({ lines: [buildCartLine({ qty: 5 })], quote });

  await pressByRole(actor, /^Remove one/);

  expect(getLastQuoteRequest().lines).toEqual([{ variantId: 'variant-1', qty: 2 }]);
});

it('sends the coupon chosen in the picker', async () => {
  const { actor } = await renderCart({ quote: buildQuote({ coupons: [buildQuoteCoupon()] }), user: buildUser() });

  await pressByRole(actor, /Use a coupon/);
  await pressByRole(actor, /Saves you ₺50 on this cart/, 'radio');

  expect(getLastQuoteRequest().couponId).toBe('coupon-1');
});

it('disables a coupon that would not lower the total, with the reason', async () => {
  const coupons = [buildQuoteCoupon({ savingKurus: 0, problem: 'would_lose_free_shipping' })];
  const { actor } = await renderCart({ quote: buildQuote({ coupons }), user: buildUser() });

  await pressByRole(actor, /Use a coupon/);

  expect(screen.getByRole('radio', { name: /It would cost you free shipping/ })).toBeDisabled();
});

it('says why the selected coupon is not applied', async () => {
  await renderCart({ quote: buildQuote({ couponProblem: 'shipping_already_free' }), user: buildUser() });

  expect(screen.getByText('Shipping is already free, so you keep this coupon.')).toBeOnTheScreen();
});

it('opens Sign In when a guest presses Checkout', async () => {
  const { actor } = await renderCart();

  await pressByRole(actor, 'Checkout');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

it('keeps the lines and disables checkout while offline', async () => {
  useCartStore.setState({ lines: [buildCartLine()] });
  api.onAny().networkError();
  await renderScreen('Cart');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('Lodos Kilim Tahta')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});
