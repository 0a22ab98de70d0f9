import { beforeEach, describe, expect, it } from 'vitest';
import { changeTestStock, createTestProduct, createTestSale } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { useTestServer } from '../support/testServer.ts';
import { getFieldProblems, listProducts, listTitles } from './catalogRequests.ts';

const server = useTestServer();
const createPricedProduct = (title, priceKurus, overrides = {}) =>
  createTestProduct(server, { title, variants: [{ priceKurus }], ...overrides });

describe('GET /products', () => {
  it('summarizes a product by its cover, lowest price and total stock', async () => {
    const [cover, other] = [await createTestImage(server, null), await createTestImage(server, null)];
    const product = await createTestProduct(server, {
      imageIds: [cover.id, other.id],
      variants: [
        { priceKurus: 90_000, stock: 2 },
        { priceKurus: 80_000, stock: 3 },
      ],
    });

    expect((await listProducts(server)).items).toEqual([
      {
        id: product.id,
        title: 'Kilim Tahta',
        brand: 'Lodos',
        category: 'deck',
        image: cover,
        priceKurus: 80_000,
        previousPriceKurus: null,
        hasPriceRange: true,
        stock: 5,
        isNew: true,
      },
    ]);
  });

  it('omits an unpublished product', async () => {
    await createTestProduct(server, { active: false });

    expect(await listProducts(server)).toEqual({ items: [], nextCursor: null });
  });

  it('clears isNew 14 days after publication', async () => {
    await createTestProduct(server);
    server.dependencies.clock.advanceMinutes(14 * 24 * 60);

    expect((await listProducts(server)).items[0].isNew).toBe(false);
  });

  it('shows a stock change at once', async () => {
    const product = await createTestProduct(server, { variants: [{ stock: 5 }] });
    await changeTestStock(server, product.variants[0], -2);

    expect((await listProducts(server)).items[0].stock).toBe(3);
  });

  it.each([
    ['newest', ['Last', 'Middle', 'First']],
    ['price_asc', ['Middle', 'Last', 'First']],
    ['price_desc', ['First', 'Last', 'Middle']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    await createPricedProduct('First', 30_000);
    await createPricedProduct('Middle', 10_000);
    await createPricedProduct('Last', 20_000);

    expect(await listTitles(server, { sort })).toEqual(expectedTitles);
  });

  it.each([{ sort: 'newest' }, { sort: 'price_asc' }, { sort: 'price_desc', category: 'deck' }, { query: 'tahat' }])(
    'neither repeats nor skips any of 45 products at one price when one is added meanwhile (%o)',
    async (query) => {
      const publishedAt = server.dependencies.clock.now();
      const products = await Promise.all(Array.from({ length: 45 }, () => createTestProduct(server, { publishedAt })));

      const firstPage = await listProducts(server, query);
      const addedProduct = await createTestProduct(server);
      const secondPage = await listProducts(server, { ...query, cursor: firstPage.nextCursor });
      const lastPage = await listProducts(server, { ...query, cursor: secondPage.nextCursor });

      const listedIds = [firstPage, secondPage, lastPage].flatMap((page) => page.items.map((item) => item.id));
      expect(listedIds.filter((id) => id !== addedProduct.id).sort()).toEqual(products.map(({ id }) => id).sort());
      expect(lastPage.nextCursor).toBeNull();
    },
  );

  it.each([
    [{ cursor: 'not-a-cursor' }, 'cursor'],
    [{ sort: 'cheapest' }, 'sort'],
    [{ minPriceKurus: '1e30' }, 'minPriceKurus'],
    [{ deckWidthMils: '8.25' }, 'deckWidthMils.0'],
    [{ query: 'a\0b' }, 'query'],
  ])('returns 400 for %o', async (query, expectedPath) => {
    const response = await server.guest.get('/products').query(query).expect(400);

    expect(getFieldProblems(response)[0][0]).toBe(expectedPath);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await createTestProduct(server, {
      title: 'Deck',
      variants: [
        { priceKurus: 200_000, deckWidthMils: 8000 },
        { priceKurus: 200_000, deckWidthMils: 8250, stock: 0 },
      ],
    });
    const wheels = await createTestProduct(server, {
      title: 'Wheels',
      category: 'wheels',
      brand: 'Çember',
      variants: [{ priceKurus: 90_000, wheelDiameterMm: 54, wheelHardnessA: 101 }],
    });
    await createTestProduct(server, {
      title: 'Shirt',
      category: 'apparel',
      brand: 'Tekir',
      variants: ['XL', 'S', 'M'].map((label) => ({ label, priceKurus: 50_000, stock: 0 })),
    });
    await createTestSale(server, wheels.variants[0], 70_000);
  });

  it.each([
    [{ category: 'wheels' }, ['Wheels']],
    [{ brand: ['Lodos', 'Tekir'] }, ['Shirt', 'Deck']],
    [{ size: 'M' }, ['Shirt']],
    [{ minPriceKurus: 50_001, maxPriceKurus: 70_000 }, ['Wheels']],
    [{ inStock: true }, ['Wheels', 'Deck']],
    [{ inStock: false }, ['Shirt', 'Wheels', 'Deck']],
    [{ onSale: true }, ['Wheels']],
    [{ deckWidthMils: [8250, 8500] }, ['Deck']],
    [{ deckWidthMils: 8250, inStock: true }, []],
    [{ wheelDiameterMm: 54, wheelHardnessA: 101 }, ['Wheels']],
    [{ wheelDiameterMm: 54, wheelHardnessA: 78 }, []],
  ])('GET /products with %o lists %o', async (query, expectedTitles) => {
    expect(await listTitles(server, query)).toEqual(expectedTitles);
  });

  it('GET /catalog/counts counts the matching products per category', async () => {
    const response = await server.guest.get('/catalog/counts').query({ inStock: true });

    expect(response.body).toEqual({
      total: 2,
      categories: [
        { category: 'deck', count: 1 },
        { category: 'wheels', count: 1 },
      ],
    });
  });

  it('GET /catalog/filters lists brands in Turkish order and sizes from small to large', async () => {
    const response = await server.guest.get('/catalog/filters');

    expect(response.body).toMatchObject({ brands: ['Çember', 'Lodos', 'Tekir'], sizes: ['S', 'M', 'XL'] });
  });

  it('GET /catalog/filters lists only the values of the category', async () => {
    const response = await server.guest.get('/catalog/filters').query({ category: 'deck' });

    expect(response.body).toMatchObject({
      brands: ['Lodos'],
      deckWidthMils: [8000, 8250],
      wheelDiameterMm: [],
      minPriceKurus: 200_000,
    });
  });

  it('GET /catalog/filters has no price range for an empty category', async () => {
    const response = await server.guest.get('/catalog/filters').query({ category: 'trucks' });

    expect(response.body).toMatchObject({ brands: [], minPriceKurus: null, maxPriceKurus: null });
  });
});
