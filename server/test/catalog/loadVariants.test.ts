import { describe, expect, it } from 'vitest';
import { loadVariants, lockVariants } from '../../src/modules/catalog/loadVariants.ts';
import { loadProductSummaries } from '../../src/modules/catalog/productSummaries.ts';
import { archiveTestProduct, createTestProduct, createTestSale, createTestVariant } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const getNow = () => server.dependencies.clock.now();

describe('lockVariants', () => {
  it('returns the sale price, the stock and the cover image', async () => {
    const image = await createTestImage(server, null);
    const variant = await createTestVariant(server, { priceKurus: 90_000, stock: 4 }, { imageIds: [image.id] });
    await createTestSale(server, variant, 70_000);

    const rows = await server.database.transaction((transaction) => lockVariants(transaction, [variant.id], getNow()));

    expect(rows).toMatchObject([{ priceKurus: 70_000, stock: 4, image, isAvailable: true }]);
  });
});

describe('loadVariants', () => {
  it('marks a variant of an archived product as unavailable', async () => {
    const variant = await createTestVariant(server);
    await archiveTestProduct(server, variant.productId);

    expect(await loadVariants(server.database, [variant.id], getNow())).toMatchObject([{ isAvailable: false }]);
  });
});

describe('loadProductSummaries', () => {
  it('keeps the order of productIds and omits unpublished products', async () => {
    const first = await createTestProduct(server, { variants: [{ stock: 2 }, { stock: 3 }] });
    const draft = await createTestProduct(server, { active: false });
    const last = await createTestProduct(server);

    const summaries = await loadProductSummaries(server.database, [last.id, draft.id, first.id], getNow());

    expect(summaries).toMatchObject([{ id: last.id }, { id: first.id, stock: 5 }]);
  });
});
