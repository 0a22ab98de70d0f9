import { act, screen } from '@testing-library/react-native';
import { buildProductDetail, buildVariant } from '../../../test/builders/products';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';
import { invalidateProducts } from '../../api/products';
import { useCartStore } from '../../stores/cart';

const NARROW = buildVariant({ id: 'narrow', label: '8.0"', stock: 1, dimensions: { deckWidthMils: 8000 } });
const WIDE = buildVariant({
  id: 'wide',
  label: '8.25"',
  priceKurus: 260_000,
  earnedPoints: 260,
  dimensions: { deckWidthMils: 8250 },
});
const SOLD_OUT = buildVariant({ id: 'sold-out', label: '8.5"', stock: 0 });

function renderProduct(overrides = {}, services = undefined) {
  api.onGet('/products/product-1').reply(200, buildProductDetail({ variants: [NARROW, WIDE, SOLD_OUT], ...overrides }));
  api.onGet('/videos').reply(200, { items: [], nextCursor: null });
  return renderScreen('ProductDetail', { params: { productId: 'product-1' }, services });
}

const getAddButton = () => screen.getByRole('button', { name: 'Add to cart' });

it('adds the chosen variant to the cart at its price', async () => {
  const { actor } = await renderProduct();

  await actor.press(screen.getByRole('radio', { name: '8.25"' }));
  await actor.press(getAddButton());

  expect(useCartStore.getState().lines).toMatchObject([{ variantId: 'wide', unitPriceKurus: 260_000, qty: 1 }]);
});

it('shows the price, stock and points of the chosen variant', async () => {
  const { actor } = await renderProduct();

  await actor.press(screen.getByRole('radio', { name: '8.25"' }));

  expect(screen.getByLabelText('₺2.600')).toBeOnTheScreen();
  expect(screen.getByText('7 in stock')).toBeOnTheScreen();
  expect(screen.getByText('Earn 260 points')).toBeOnTheScreen();
});

it('asks for a variant instead of adding one by default', async () => {
  const { actor } = await renderProduct();

  await actor.press(getAddButton());

  expect(screen.getByRole('alert')).toHaveTextContent('Choose an option first.');
  expect(useCartStore.getState().lines).toEqual([]);
});

it('preselects the only variant in stock', async () => {
  await renderProduct({ variants: [SOLD_OUT, WIDE] });

  expect(screen.getByRole('radio', { name: '8.25"' })).toBeChecked();
});

it('does not replace a chosen variant that sells out', async () => {
  const { actor } = await renderProduct();
  await actor.press(screen.getByRole('radio', { name: '8.0"' }));

  api.onGet('/products/product-1').reply(200, buildProductDetail({ variants: [{ ...NARROW, stock: 0 }, WIDE] }));
  void invalidateProducts();
  await advanceTimers();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('refuses a quantity above the stock', async () => {
  const { actor } = await renderProduct({ variants: [NARROW] });

  await actor.press(getAddButton());
  await actor.press(getAddButton());

  expect(screen.getByText('Your cart already has the most you can order of this.')).toBeOnTheScreen();
});

it('disables a sold-out variant and offers a restock alert', async () => {
  await renderProduct();

  expect(screen.getByRole('radio', { name: '8.5", Sold out' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Tell me when it is back' })).toBeOnTheScreen();
});

it('cannot add a sold-out product', async () => {
  await renderProduct({ variants: [SOLD_OUT] });

  expect(screen.getByRole('button', { name: 'Sold out' })).toBeDisabled();
});

it('states the previous price and the dates of a sale', async () => {
  await renderProduct({
    variants: [buildVariant({ priceKurus: 169_000, previousPriceKurus: 199_000 })],
    sale: { startsAt: '2020-01-09T21:00:00.000Z', endsAt: '2020-01-31T20:59:59.999Z' },
  });

  expect(screen.getByLabelText('₺1.690, was ₺1.990')).toBeOnTheScreen();
  expect(screen.getByText('On sale 10 January 2020 – 31 January 2020')).toBeOnTheScreen();
});

it('shows the range of a dimension until a variant is chosen', async () => {
  await renderProduct();

  expect(screen.getByText('8.0" – 8.25"')).toBeOnTheScreen();
});

it("opens the size guide of the product's dimension", async () => {
  const { actor } = await renderProduct();

  await actor.press(screen.getByRole('button', { name: /Size guide/ }));

  expect(screen.getByText('Shoe size 39–42')).toBeOnTheScreen();
});

it('offers the size guide beside the sizes until one is chosen', async () => {
  const { actor } = await renderProduct();

  await actor.press(screen.getByRole('button', { name: 'Which size?' }));

  expect(screen.getByText('Shoe size 39–42')).toBeOnTheScreen();
});

it('shares the public link', async () => {
  const shareText = jest.fn().mockResolvedValue(undefined);
  const { actor } = await renderProduct({}, { shareText });

  await actor.press(screen.getByRole('button', { name: 'Share' }));

  expect(shareText).toHaveBeenCalledWith('Lodos İznik Lale Tahta\nhttps://rampa.test/share/products/product-1');
});

it('replaces a cached product that has been archived', async () => {
  await renderProduct();

  api.onGet('/products/product-1').reply(404, { code: 'not_found', message: 'No product' });
  void invalidateProducts();
  await advanceTimers();

  expect(screen.getByRole('heading', { name: 'This is no longer here' })).toBeOnTheScreen();
});

it('resets the chosen variant when a link opens another product', async () => {
  const { actor, services } = await renderProduct();
  await actor.press(screen.getByRole('radio', { name: '8.0"' }));
  api.onGet('/products/product-2').reply(200, buildProductDetail({ id: 'product-2', variants: [WIDE] }));

  act(() =>
    services.push.subscribeToTaps.mock.lastCall[0]({
      notificationId: 'push-1',
      deepLink: 'rampa://products/product-2',
    }),
  );
  await advanceTimers();

  expect(screen.getByRole('radio', { name: '8.25"' })).toBeChecked();
});
