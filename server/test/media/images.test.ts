import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestImage } from '../builders/media.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe('GET /media/images/{id}', () => {
  it.each([
    ['small', 256],
    ['medium', 560],
    ['large', 1600],
  ])('serves size %s at width %i', async (size, expectedWidth) => {
    const image = await createTestImage(server, null, { width: 2000, height: 1000 });

    const response = await server.guest.get(image.url).query({ size });

    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'webp', width: expectedWidth });
  });

  it('sets immutable cache headers', async () => {
    const image = await createTestImage(server, null);

    const response = await server.guest.get(image.url);

    expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('returns 404 for an unknown id', async () => {
    const response = await server.guest.get(`/media/images/${randomUUID()}`);

    expect([response.status, response.body.code]).toEqual([404, 'not_found']);
  });
});
