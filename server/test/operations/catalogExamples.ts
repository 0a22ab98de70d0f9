import { createTestBoardParts, joinIds } from '../builders/boardParts.ts';
import { changeTestStock, createTestSale, createTestVariant } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { createTestSpot } from '../builders/spots.ts';

const toProductParams = ({ variant }) => ({ params: { id: variant.productId } });

async function withNewProduct({ server }, query = {}) {
  await createTestVariant(server);
  return { query };
}

async function createBannerBody({ server, staff }) {
  const image = await createTestImage(server, staff);
  return { imageId: image.id, title: 'Anadolu Serisi', target: { type: 'category', category: 'deck' } };
}

/** Leaves this as the only banner, because their number is limited. */
async function createBanner(fixture) {
  await fixture.server.database.$client.query('delete from banners');
  const response = await fixture.staff.api
    .post('/staff/banners')
    .send(await createBannerBody(fixture))
    .expect(201);
  return response.body.items[0];
}

async function withSetup({ server }) {
  const { deck, trucks, wheels, bearings, grip } = await createTestBoardParts(server);
  return { query: { variantIds: joinIds(deck, trucks, wheels, bearings, grip) } };
}

async function withFavouriteProduct({ server, shopper }) {
  const { productId } = await createTestVariant(server);
  await shopper.api.put(`/me/favourites/products/${productId}`).expect(204);
  return { params: { id: productId } };
}

async function withFavouriteSpot({ server, shopper }) {
  const { id } = await createTestSpot(server);
  await shopper.api.put(`/me/favourites/spots/${id}`).expect(204);
  return { params: { id } };
}

async function withRestockAlert({ server, shopper }) {
  const { id } = await createTestVariant(server, { stock: 0 });
  await shopper.api.put(`/me/restock-alerts/${id}`);
  return { params: { id } };
}

export const catalogExamples = {
  'GET /home': withNewProduct,
  'GET /products': (fixture) => withNewProduct(fixture, { category: 'deck', sort: 'price_asc', inStock: true }),
  'GET /products/{id}': toProductParams,
  'GET /share/products/{id}': toProductParams,
  'GET /catalog/counts': withNewProduct,
  'GET /catalog/filters': (fixture) => withNewProduct(fixture, { category: 'deck' }),

  'GET /staff/products': withNewProduct,
  async 'POST /staff/products'({ server, staff }) {
    const imageIds = [(await createTestImage(server, staff)).id];
    const variants = [{ label: '8.0"', priceKurus: 245_000, stock: 5 }];
    return {
      body: { title: 'Ebru Tahta', category: 'deck', brand: 'Lodos', description: 'Akçaağaç.', imageIds, variants },
    };
  },
  'GET /staff/products/{id}': toProductParams,
  'PATCH /staff/products/{id}': (fixture) => ({ ...toProductParams(fixture), body: { title: 'Nazar Tahta' } }),
  'PUT /staff/products/{id}/sale': ({ variant }) => ({
    params: { id: variant.productId },
    body: {
      endsAt: new Date(Date.now() + 86_400_000).toISOString(),
      prices: [{ variantId: variant.id, salePriceKurus: 80_000 }],
    },
  }),
  async 'DELETE /staff/products/{id}/sale'({ server, variant }) {
    await createTestSale(server, variant, 80_000);
    return { params: { id: variant.productId } };
  },
  'POST /staff/variants/{id}/stock-changes': ({ variant }) => ({
    params: { id: variant.id },
    body: { delta: 3, reason: 'restock' },
  }),
  async 'GET /staff/variants/{id}/stock-changes'({ server, variant }) {
    await changeTestStock(server, variant, 1);
    return { params: { id: variant.id } };
  },
  'GET /staff/variants/{id}/prices': ({ variant }) => ({ params: { id: variant.id } }),

  'GET /staff/banners': async (fixture) => ({ params: await createBanner(fixture) }),
  'POST /staff/banners': async (fixture) => ({
    params: await createBanner(fixture),
    body: await createBannerBody(fixture),
  }),
  'PUT /staff/banners/{id}': async (fixture) => ({
    params: { id: (await createBanner(fixture)).id },
    body: await createBannerBody(fixture),
  }),
  'DELETE /staff/banners/{id}': async (fixture) => ({ params: { id: (await createBanner(fixture)).id } }),
  'PUT /staff/banner-order': async (fixture) => ({ body: { ids: [(await createBanner(fixture)).id] } }),

  'GET /builder/options': async (fixture) => ({ query: { ...(await withSetup(fixture)).query, slot: 'trucks' } }),
  'GET /builder/setup': withSetup,
  'GET /share/setup': withSetup,
  async 'GET /builder/suggestion'({ server }) {
    await createTestBoardParts(server);
    return { query: { shoeSize: 42, terrain: 'street', budgetKurus: 600_000 } };
  },
  async 'GET /spots/{id}/suggestion'({ server }) {
    await createTestBoardParts(server);
    return { params: { id: (await createTestSpot(server)).id } };
  },

  'GET /me/favourites': withFavouriteProduct,
  'GET /me/favourites/products': withFavouriteProduct,
  'PUT /me/favourites/products/{id}': toProductParams,
  'DELETE /me/favourites/products/{id}': withFavouriteProduct,
  'GET /me/favourites/spots': withFavouriteSpot,
  'PUT /me/favourites/spots/{id}': withFavouriteSpot,
  'DELETE /me/favourites/spots/{id}': withFavouriteSpot,
  'GET /me/restock-alerts': withRestockAlert,
  'PUT /me/restock-alerts/{id}': withRestockAlert,
  'DELETE /me/restock-alerts/{id}': withRestockAlert,
};
