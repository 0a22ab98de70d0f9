import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { spots } from '../../src/modules/spots/tables.ts';
import { archiveTestProduct, createTestProduct } from '../builders/catalog.ts';
import { createTestSpot } from '../builders/spots.ts';
import { createTestVideo, TEST_VIDEO_CONTENT } from '../builders/videos.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function listVideoIds(query = {}) {
  const response = await server.guest.get('/videos').query(query).expect(200);
  return response.body.items.map((video) => video.id);
}

const HIDDEN_STATES = [{ published: false }, { status: 'processing' }, { status: 'failed' }];

describe('GET /videos', () => {
  it('lists the newest video first', async () => {
    const newer = await createTestVideo(server, { createdAt: new Date('2026-05-02') });
    const older = await createTestVideo(server, { createdAt: new Date('2026-05-01') });
    expect(await listVideoIds()).toEqual([newer.id, older.id]);
  });

  it.each(HIDDEN_STATES)('omits a video with %o', async (state) => {
    await createTestVideo(server, state);
    expect(await listVideoIds()).toEqual([]);
  });

  it('pages through 21 videos with equal createdAt without a repeat', async () => {
    const createdAt = new Date('2026-05-01');
    await Promise.all(Array.from({ length: 21 }, () => createTestVideo(server, { createdAt })));
    const firstPage = (await server.guest.get('/videos')).body;
    const secondPageIds = await listVideoIds({ cursor: firstPage.nextCursor });
    expect(secondPageIds).toHaveLength(1);
    expect(new Set([...firstPage.items.map((video) => video.id), ...secondPageIds]).size).toBe(21);
  });

  it.each(['grind', '#GRIND', ' GRİND '])('filters by the tag %j', async (tag) => {
    const video = await createTestVideo(server, { tags: ['rail', 'grind'] });
    await createTestVideo(server, { tags: ['ollie'] });
    expect(await listVideoIds({ tag })).toEqual([video.id]);
  });

  it('gives each video the address of its public page', async () => {
    const video = await createTestVideo(server);
    const response = await server.guest.get('/videos');
    expect(response.body.items).toMatchObject([{ shareUrl: `${server.url}/share/videos/${video.id}` }]);
  });

  it('filters by spotId', async () => {
    const spot = await createTestSpot(server);
    const video = await createTestVideo(server, { spotId: spot.id });
    await createTestVideo(server);
    expect(await listVideoIds({ spotId: spot.id })).toEqual([video.id]);
  });

  it('filters by productId', async () => {
    const product = await createTestProduct(server);
    const video = await createTestVideo(server, { productIds: [product.id] });
    await createTestVideo(server);
    expect(await listVideoIds({ productId: product.id })).toEqual([video.id]);
  });

  it('lists nothing for a pending spot', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });
    await createTestVideo(server, { spotId: spot.id });
    expect(await listVideoIds({ spotId: spot.id })).toEqual([]);
  });
});

describe('GET /videos/{id}', () => {
  it('returns the spot, and the products in the order that staff chose', async () => {
    const spot = await createTestSpot(server);
    const deck = await createTestProduct(server);
    const wheels = await createTestProduct(server, { category: 'complete' });
    const video = await createTestVideo(server, { spotId: spot.id, productIds: [wheels.id, deck.id] });
    const response = await server.guest.get(`/videos/${video.id}`).expect(200);
    expect(response.body).toMatchObject({
      spot: { id: spot.id, lat: spot.lat, lng: spot.lng },
      products: [{ id: wheels.id }, { id: deck.id }],
    });
  });

  it('omits an archived product', async () => {
    const product = await createTestProduct(server);
    const video = await createTestVideo(server, { productIds: [product.id] });
    await archiveTestProduct(server, product.id);
    expect((await server.guest.get(`/videos/${video.id}`)).body.products).toEqual([]);
  });

  it('omits a spot that is not approved', async () => {
    const spot = await createTestSpot(server, { status: 'rejected' });
    const video = await createTestVideo(server, { spotId: spot.id });
    expect((await server.guest.get(`/videos/${video.id}`)).body.spot).toBeNull();
  });

  it('keeps the video when its spot is deleted', async () => {
    const spot = await createTestSpot(server);
    const video = await createTestVideo(server, { spotId: spot.id });
    await server.database.delete(spots).where(eq(spots.id, spot.id));
    expect((await server.guest.get(`/videos/${video.id}`)).body).toMatchObject({ id: video.id, spot: null });
  });

  it.each(HIDDEN_STATES)('returns 404 for a video with %o', async (state) => {
    const video = await createTestVideo(server, state);
    await server.guest.get(`/videos/${video.id}`).expect(404);
  });

  it('returns 404 for an unknown id', async () => {
    await server.guest.get(`/videos/${randomUUID()}`).expect(404);
  });
});

describe('videoUrl', () => {
  async function createVideoUrl() {
    const video = await createTestVideo(server);
    return (await server.guest.get(`/videos/${video.id}`)).body.videoUrl;
  }

  it('serves the whole file as video/mp4', async () => {
    const response = await server.guest.get(await createVideoUrl()).expect('Content-Type', 'video/mp4');
    expect(response.body).toEqual(TEST_VIDEO_CONTENT);
  });

  it('returns 206 with Content-Range for bytes=0-1', async () => {
    const response = await server.guest.get(await createVideoUrl()).set('Range', 'bytes=0-1');
    expect(response).toMatchObject({ status: 206, headers: { 'content-range': 'bytes 0-1/10' } });
    expect(response.body.toString()).toBe('01');
  });

  it('returns 416 for a range that starts past the end', async () => {
    const response = await server.guest.get(await createVideoUrl()).set('Range', 'bytes=10-');
    expect(response).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */10' } });
  });

  it('returns 404 for an unpublished video', async () => {
    const video = await createTestVideo(server, { published: false });
    await server.guest.get(`/media/videos/${video.mediaId}`).expect(404);
  });
});
