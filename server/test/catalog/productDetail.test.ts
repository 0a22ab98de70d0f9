import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestProduct } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { useTestServer } from '../support/testServer.ts';
import { getProduct } from './catalogRequests.ts';

const server = useTestServer();

describe('GET /products/{id}', () => {
  it('returns the images and variants in display order', async () => {
    const images = [await createTestImage(server, null), await createTestImage(server, null)];
    const { id } = await createTestProduct(server, {
      imageIds: images.map((image) => image.id),
      variants: [
        { label: '8.5"', stock: 0, deckWidthMils: 8500 },
        { label: '8.0"', stock: 7 },
      ],
    });

    expect(await getProduct(server, id)).toMatchObject({
      images,
      sale: null,
      variants: [
        { label: '8.5"', priceKurus: 100_000, stock: 0, dimensions: { deckWidthMils: 8500, axleWidthMils: null } },
        { label: '8.0"', stock: 7, dimensions: { deckWidthMils: null } },
      ],
    });
  });

  it('returns a dimension when the first dimension is absent', async () => {
    const { id } = await createTestProduct(server, { variants: [{ wheelDiameterMm: 54 }] });

    expect((await getProduct(server, id)).variants[0].dimensions.wheelDiameterMm).toBe(54);
  });

  it.each([
    [999, 0, false],
    [149_999, 149, false],
    [150_000, 150, true],
  ])('at %i kuruş earns %i points, with free shipping %s', async (priceKurus, earnedPoints, hasFreeShipping) => {
    const { id } = await createTestProduct(server, { variants: [{ priceKurus }] });

    expect((await getProduct(server, id)).variants[0]).toMatchObject({ earnedPoints, hasFreeShipping });
  });

  it('returns 404 for an unpublished product', async () => {
    const { id } = await createTestProduct(server, { active: false });

    expect((await server.guest.get(`/products/${id}`)).status).toBe(404);
  });

  it('returns 404 for an unknown id', async () => {
    expect((await server.guest.get(`/products/${randomUUID()}`)).status).toBe(404);
  });
});
