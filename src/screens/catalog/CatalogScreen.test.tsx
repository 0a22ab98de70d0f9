import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildProductSummary } from '../../../test/builders/products';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';

const DEBOUNCE_MS = 300;
const FILTER_OPTIONS = {
  brands: ['Lodos', 'Tekir'],
  sizes: [],
  minPriceKurus: 8000,
  maxPriceKurus: 399_000,
  deckWidthMils: [8000, 8250],
  axleWidthMils: [],
  gripWidthMils: [],
  wheelDiameterMm: [],
  wheelHardnessA: [],
};

function renderCatalog(items = [buildProductSummary()], params = undefined) {
  const categories = [
    { category: 'deck', count: 10 },
    { category: 'wheels', count: 6 },
  ];
  api.onGet('/products').reply(200, { items, nextCursor: null });
  api.onGet('/catalog/counts').reply(200, { total: 16, categories });
  api.onGet('/catalog/filters').reply(200, FILTER_OPTIONS);
  return renderScreen('Catalog', { params });
}

const listRequests = () => api.history.get.filter((request) => request.url === '/products');
const getLastParams = () => listRequests().at(-1).params;

it.each([
  [{ stock: 0 }, '₺2.450, Sold out'],
  [{ stock: 3, isNew: true }, '₺2.450, Only 3 left'],
  [{ isNew: true }, '₺2.450, New'],
  [{ hasPriceRange: true }, 'from ₺2.450'],
  [{ priceKurus: 80_100, previousPriceKurus: 100_000 }, '₺801, was ₺1.000, −19%'],
])('labels a product with %o', async (overrides, expectedText) => {
  await renderCatalog([buildProductSummary(overrides)]);

  expect(screen.getByRole('button', { name: `Lodos İznik Lale Tahta, ${expectedText}` })).toBeOnTheScreen();
});

it('offers only the categories that have products', async () => {
  await renderCatalog();

  expect(screen.getByRole('radio', { name: 'Decks' })).toHaveTextContent(/10$/);
  expect(screen.queryByRole('radio', { name: /Apparel/ })).toBeNull();
});

it('sends one search after typing stops', async () => {
  const { actor } = await renderCatalog();

  await actor.type(screen.getByRole('searchbox'), ' zımpara');
  await advanceTimers(DEBOUNCE_MS);

  expect(listRequests().map((request) => request.params.query)).toEqual([undefined, 'zımpara']);
});

it('sorts by price', async () => {
  const { actor } = await renderCatalog();

  await pressByRole(actor, 'Sort: Newest first');
  await pressByRole(actor, 'Price, low to high', 'radio');

  expect(getLastParams()).toMatchObject({ sort: 'price_asc' });
});

it('ignores an unknown category in a link', async () => {
  await renderCatalog(undefined, { category: 'bicycles' });

  expect(getLastParams().category).toBeUndefined();
});

it('shows "No products found" when nothing matches', async () => {
  await renderCatalog([], { query: 'bisiklet' });

  expect(screen.getByRole('heading', { name: 'No products found' })).toBeOnTheScreen();
});

it('does not show a failed load as an empty list', async () => {
  api.onGet('/products').networkError();

  await renderScreen('Catalog');

  expect(screen.getByRole('heading', { name: 'You are offline' })).toBeOnTheScreen();
});

describe('offline', () => {
  const WHEELS = buildProductSummary({ id: 'product-2', brand: 'Misket', title: 'Sokak Teker', category: 'wheels' });
  const getCards = () => screen.queryAllByRole('button', { name: /, ₺/ });

  async function renderThenDisconnect() {
    const { actor } = await renderCatalog([buildProductSummary(), WHEELS]);
    for (const url of ['/products', '/catalog/counts', '/catalog/filters']) api.onGet(url).networkError();
    return actor;
  }

  async function searchFor(text) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await advanceTimers(DEBOUNCE_MS);
    await advanceTimers();
    await advanceTimers();
  }

  it('searches the saved products, and says so', async () => {
    await renderThenDisconnect();

    await searchFor('iznik');

    expect(getCards()).toEqual([screen.getByRole('button', { name: /İznik Lale/ })]);
    expect(screen.getByText('Searching only 2 saved products')).toBeOnTheScreen();
  });

  it('does not claim that the shop lacks a product that is not saved', async () => {
    await renderThenDisconnect();

    await searchFor('rulman');

    expect(screen.getByText(/^No saved product matches/)).toBeOnTheScreen();
  });

  it('filters the saved products by brand', async () => {
    const actor = await renderThenDisconnect();

    await pressByRole(actor, 'Filters');
    await pressByRole(actor, 'Misket', 'checkbox');
    await pressByRole(actor, 'Show 1 product');

    expect(getCards()).toEqual([screen.getByRole('button', { name: /Sokak Teker/ })]);
  });

  it('says that a size filter is not applied', async () => {
    const { actor } = await renderCatalog();
    await pressByRole(actor, 'Filters');
    await pressByRole(actor, '8.25"', 'checkbox');
    api.onGet('/products').networkError();

    await pressByRole(actor, 'Show 16 products');

    expect(screen.getByText(/size filters need a connection/)).toBeOnTheScreen();
  });

  it("shows the server's results after reconnecting", async () => {
    await renderThenDisconnect();
    await searchFor('rulman');
    api.onGet('/products').reply(200, { items: [buildProductSummary({ title: 'ABEC 7 Rulman' })], nextCursor: null });

    act(() => onlineManager.setOnline(true));
    await advanceTimers();

    expect(screen.getByRole('button', { name: /ABEC 7 Rulman/ })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function openFilters(params = undefined) {
    const { actor } = await renderCatalog(undefined, params);
    await pressByRole(actor, 'Filters');
    return actor;
  }

  it('applies a brand, a dimension and a price typed the Turkish way', async () => {
    const actor = await openFilters();

    await pressByRole(actor, 'Tekir', 'checkbox');
    await pressByRole(actor, '8.25"', 'checkbox');
    await actor.type(screen.getByLabelText('Highest price'), '1.299,90');
    await pressByRole(actor, 'Show 16 products');

    expect(getLastParams()).toMatchObject({ brand: ['Tekir'], deckWidthMils: [8250], maxPriceKurus: 129_990 });
  });

  it('refuses a highest price below the lowest', async () => {
    const actor = await openFilters();

    await actor.type(screen.getByLabelText('Lowest price'), '500');
    await actor.type(screen.getByLabelText('Highest price'), '100');
    await pressByRole(actor, 'Show 16 products');

    expect(screen.getByRole('alert')).toHaveTextContent("This can't be below the lowest price.");
  });

  it('discards the choices when the sheet is closed', async () => {
    const actor = await openFilters();

    await pressByRole(actor, 'In stock', 'checkbox');
    await pressByRole(actor, 'Close');

    expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });

  it('removes a filter through its chip', async () => {
    const { actor } = await renderCatalog(undefined, { onSale: 'true' });

    await pressByRole(actor, 'Remove filter: On sale');

    expect(getLastParams().onSale).toBeUndefined();
  });

  it("counts only the selected category's products", async () => {
    await openFilters({ category: 'deck' });

    expect(screen.getByRole('button', { name: 'Show 10 products' })).toBeOnTheScreen();
  });
});

it('opens Product Detail from the list data before its request returns', async () => {
  api.onGet('/products/product-1').reply(() => new Promise(() => undefined));
  const { actor } = await renderCatalog();

  await pressByRole(actor, /İznik Lale/);

  expect(screen.getByRole('heading', { name: 'İznik Lale Tahta' })).toBeOnTheScreen();
});

it('opens Product Detail once on a double tap', async () => {
  const { actor } = await renderCatalog();
  const card = screen.getByRole('button', { name: /İznik Lale/ });
  fireEvent.press(card);
  fireEvent.press(card);
  await advanceTimers();

  await pressByRole(actor, 'Back');

  expect(screen.getByRole('heading', { name: 'Shop' })).toBeOnTheScreen();
});
