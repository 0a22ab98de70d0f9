import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { changeTestStock, createTestProduct, createTestSale } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { ALL_TOPICS_ENABLED, readInbox } from '../builders/notifications.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { getFieldProblems, getProduct, listTitles } from './catalogRequests.ts';

const server = useTestServer();
let staff;
beforeEach(async () => {
  staff = await createTestStaff(server);
});

const VARIANT = { label: '8.25"', priceKurus: 245_000, stock: 10 };
const postProduct = (overrides = {}) =>
  staff.api
    .post('/staff/products')
    .send({ title: 'Ebru', category: 'deck', brand: 'Lodos', variants: [VARIANT], ...overrides });
const createProduct = async (overrides) => (await postProduct(overrides).expect(201)).body;
const patchProduct = (product, changes) => staff.api.patch(`/staff/products/${product.id}`).send(changes);

describe('POST /staff/products', () => {
  it('publishes the product with its images, stock and dimensions', async () => {
    const image = await createTestImage(server, staff);
    const variant = { ...VARIANT, dimensions: { deckWidthMils: 8250 } };

    const { id } = await createProduct({ imageIds: [image.id], variants: [variant] });

    expect(await getProduct(server, id)).toMatchObject({ title: 'Ebru', images: [image], variants: [variant] });
  });

  it('keeps a draft out of the catalog', async () => {
    const product = await createProduct({ active: false });

    expect([product.status, await listTitles(server)]).toEqual(['draft', []]);
  });

  it.each([
    [{ variants: [] }, ['variants', 'too_small']],
    [{ variants: [VARIANT, VARIANT] }, ['variants.1.label', 'duplicate_label']],
    [{ variants: [{ ...VARIANT, priceKurus: 0 }] }, ['variants.0.priceKurus', 'too_small']],
    [
      { variants: [{ ...VARIANT, dimensions: { deckWidthMils: 8 } }] },
      ['variants.0.dimensions.deckWidthMils', 'too_small'],
    ],
  ])('returns 400 for %j', async (overrides, expectedProblem) => {
    expect(getFieldProblems(await postProduct(overrides))).toEqual([expectedProblem]);
  });

  it('creates one product for concurrent requests with the same id', async () => {
    const id = randomUUID();

    await Promise.all([createProduct({ id }), createProduct({ id })]);

    expect((await staff.api.get('/staff/products')).body.items).toMatchObject([{ id, stock: 10 }]);
  });

  it('applies the later fields and keeps the stock when a request repeats its id', async () => {
    const { id, variants } = await createProduct({ id: randomUUID() });
    await changeTestStock(server, variants[0], -2);

    const product = await createProduct({ id, title: 'Ebru II' });

    expect(product).toMatchObject({ title: 'Ebru II', variants: [{ id: variants[0].id, stock: 8 }] });
  });

  it("stores nothing when an image is another user's upload", async () => {
    const image = await createTestImage(server, await createTestUser(server));

    const response = await postProduct({ imageIds: [image.id] });

    expect(response.body.code).toBe('media_not_found');
    expect((await staff.api.get('/staff/products')).body.items).toEqual([]);
  });
});

describe('PATCH /staff/products/{id}', () => {
  it('leaves stock 8 when an editor opened at stock 10 saves after 2 were sold', async () => {
    const product = await createProduct();
    await changeTestStock(server, product.variants[0], -2);

    const response = await patchProduct(product, { title: 'Ebru II', variants: product.variants });

    expect(response.body).toMatchObject({ title: 'Ebru II', variants: [{ stock: 8 }] });
  });

  it('makes the new title searchable', async () => {
    await patchProduct(await createProduct(), { title: 'Kapadokya' });

    expect(await listTitles(server, { query: 'kapadokya' })).toEqual(['Kapadokya']);
  });

  it('adds, reorders and removes variants', async () => {
    const product = await createProduct({ variants: ['S', 'M'].map((label) => ({ ...VARIANT, label })) });

    await patchProduct(product, { variants: [{ label: 'XS', priceKurus: 1000, stock: 3 }, product.variants[0]] });

    expect((await getProduct(server, product.id)).variants).toMatchObject([
      { label: 'XS', stock: 3 },
      { label: 'S', id: product.variants[0].id },
    ]);
  });

  it('returns 409 instead of removing a variant that is not in loadedVariants', async () => {
    const product = await createProduct();
    await patchProduct(product, { variants: [...product.variants, { ...VARIANT, label: '8.5"' }] });

    const response = await patchProduct(product, { variants: product.variants, loadedVariants: product.variants });

    expect([response.status, response.body.code]).toEqual([409, 'variants_changed']);
  });

  it.each([{ priceKurus: 199_000 }, { label: '8.3"' }, { dimensions: { deckWidthMils: 8300 } }])(
    "returns 409 instead of undoing a colleague's edit %j",
    async (edit) => {
      const product = await createProduct({ variants: [VARIANT, { ...VARIANT, label: '8.5"' }] });
      const [firstVariant, secondVariant] = product.variants;
      await patchProduct(product, { variants: [{ ...firstVariant, ...edit }, secondVariant] }).expect(200);

      const variants = [firstVariant, { ...secondVariant, priceKurus: 260_000 }];
      const response = await patchProduct(product, { variants, loadedVariants: product.variants });

      expect([response.status, response.body.code]).toEqual([409, 'variants_changed']);
    },
  );

  it('accepts a repeated price edit with the same loadedVariants', async () => {
    const product = await createProduct();
    const changes = { variants: [{ ...product.variants[0], priceKurus: 260_000 }], loadedVariants: product.variants };
    await patchProduct(product, changes).expect(200);

    await patchProduct(product, changes).expect(200);
  });

  it("leaves a draft's corrected price out of the lowest recent price", async () => {
    const draft = await createProduct({ active: false, variants: [{ ...VARIANT, priceKurus: 2450 }] });
    server.dependencies.clock.advanceMinutes(5);

    const response = await patchProduct(draft, { active: true, variants: [{ ...VARIANT, id: draft.variants[0].id }] });

    expect(response.body.variants[0].lowestRecentPriceKurus).toBe(245_000);
  });

  it('refuses a variant of another product', async () => {
    const [product, otherProduct] = [await createProduct(), await createProduct()];

    const response = await patchProduct(product, { variants: otherProduct.variants });

    expect(getFieldProblems(response)).toEqual([['variants.0.id', 'unknown_variant']]);
  });

  it('reorders the images and changes the cover', async () => {
    const [first, second] = [await createTestImage(server, staff), await createTestImage(server, staff)];
    const product = await createProduct({ imageIds: [first.id, second.id] });

    await patchProduct(product, { imageIds: [second.id, first.id] });

    expect((await server.guest.get('/products')).body.items[0].image).toEqual(second);
  });

  it('lets the sweep delete a removed image and keep the others', async () => {
    const images = await Promise.all([1, 2, 3].map(() => createTestImage(server, staff)));
    const [kept, removed, underside] = images;
    const product = await createProduct({ imageIds: [kept.id, removed.id], undersideImageId: underside.id });

    await patchProduct(product, { imageIds: [kept.id] });
    await server.advanceMinutes(25 * 60);

    const responses = await Promise.all(images.map((image) => server.guest.get(image.url)));
    expect(responses.map((response) => response.status)).toEqual([200, 404, 200]);
  });

  it('archives a product', async () => {
    const response = await patchProduct(await createProduct(), { active: false });

    expect([response.body.status, await listTitles(server)]).toEqual(['archived', []]);
  });

  it('changes nothing for an empty body', async () => {
    const product = await createProduct();

    expect((await patchProduct(product, {})).body).toEqual(product);
  });
});

describe('new product notifications', () => {
  async function readSubscriberInbox(publishProduct) {
    const subscriber = await createTestUser(server, { notifPrefs: ALL_TOPICS_ENABLED });
    await publishProduct();
    await server.runJobs();
    return readInbox(subscriber);
  }

  it('notifies once, on the first publication', async () => {
    const product = await createProduct({ active: false, notify: true });

    const inbox = await readSubscriberInbox(async () => {
      for (const active of [true, false, true]) await patchProduct(product, { active, notify: true });
    });

    expect(inbox).toMatchObject([{ topic: 'products', deepLink: `rampa://products/${product.id}` }]);
  });

  it('notifies once when a request repeats its id', async () => {
    const input = { id: randomUUID(), notify: true };

    const inbox = await readSubscriberInbox(() => Promise.all([createProduct(input), createProduct(input)]));

    expect(inbox).toHaveLength(1);
  });

  it('notifies nobody without notify', async () => {
    expect(await readSubscriberInbox(() => createProduct())).toEqual([]);
  });
});

describe('GET /staff/products', () => {
  beforeEach(async () => {
    await createTestProduct(server, { title: 'Taslak', active: false, publishedAt: null });
    await createTestProduct(server, { title: 'Arşiv', active: false, variants: [{ stock: 0 }] });
    await createTestProduct(server, { title: 'Azalan', variants: [{ stock: 3 }, { stock: 20 }] });
    const product = await createTestProduct(server, { title: 'İndirimli', variants: [{ stock: 4 }] });
    await createTestSale(server, product.variants[0], 60_000);
  });

  it.each([
    [{}, ['İndirimli', 'Azalan', 'Arşiv', 'Taslak']],
    [{ status: 'published' }, ['İndirimli', 'Azalan']],
    [{ status: 'draft' }, ['Taslak']],
    [{ status: 'archived' }, ['Arşiv']],
    [{ status: 'low_stock' }, ['Azalan']],
    [{ status: 'on_sale' }, ['İndirimli']],
    [{ query: 'lodos ARSIV' }, ['Arşiv']],
  ])('with %o lists %o', async (query, expectedTitles) => {
    const response = await staff.api.get('/staff/products').query(query);

    expect(response.body.items.map((item) => item.title)).toEqual(expectedTitles);
  });

  it('tells a scheduled sale from a running one', async () => {
    const product = await createTestProduct(server, { title: 'Planlı' });
    await createTestSale(server, product.variants[0], 60_000, { startsInMinutes: 60 });

    const response = await staff.api.get('/staff/products').query({ status: 'on_sale' });

    expect(response.body.items).toMatchObject([
      { title: 'Planlı', isSaleRunning: false },
      { title: 'İndirimli', isSaleRunning: true },
    ]);
  });

  it('summarizes the variants', async () => {
    const response = await staff.api.get('/staff/products').query({ status: 'published' });

    expect(response.body.items).toMatchObject([
      { priceKurus: 60_000, stock: 4, variantCount: 1, hasLowStock: false, hasSale: true },
      { priceKurus: 100_000, stock: 23, variantCount: 2, hasLowStock: true, hasSale: false },
    ]);
  });
});
