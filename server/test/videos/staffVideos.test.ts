import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { PLAYABLE_FILE_NAME } from '../../src/modules/videos/videoFiles.ts';
import { archiveTestProduct, createTestProduct } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { createTestSpot } from '../builders/spots.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { createTestVideo } from '../builders/videos.ts';
import { useTestServer } from '../support/testServer.ts';
import { renderClip, renderFile, submitVideo, uploadVideo } from './videoFixtures.ts';

const server = useTestServer();
let clip;
let staff;

beforeAll(async () => {
  clip = await renderClip();
});
beforeEach(async () => {
  staff = await createTestStaff(server);
});

const patchVideo = (video, changes) => staff.api.patch(`/staff/videos/${video.id}`).send(changes);

describe('POST /media with a video', () => {
  it('refuses a video of 10 minutes and 1 second', async () => {
    const response = await uploadVideo(staff, await renderClip({ size: '16x16', durationSeconds: 601, frameRate: 1 }));
    expect(response).toMatchObject({ status: 400, body: { code: 'video_too_long' } });
  });

  it('accepts a video of exactly 10 minutes', async () => {
    const response = await uploadVideo(staff, await renderClip({ size: '16x16', durationSeconds: 600, frameRate: 1 }));
    expect(response.ok).toBe(true);
  });

  it('refuses an MP4 that holds only audio', async () => {
    const response = await uploadVideo(staff, await renderFile('-f lavfi -i sine=d=1 audio.mp4'));
    expect(response).toMatchObject({ status: 415, body: { code: 'video_unreadable' } });
  });

  it('refuses an MP4 that is truncated before moov', async () => {
    const response = await uploadVideo(staff, clip.subarray(0, clip.indexOf('moov') - 4));
    expect(response).toMatchObject({ status: 415, body: { code: 'video_unreadable' } });
  });

  it('refuses a playlist named clip.mp4', async () => {
    const response = await uploadVideo(staff, Buffer.from("ffconcat version 1.0\nfile 'other.mp4'\n"));
    expect(response.status).toBe(415);
  });

  it('refuses a video from a shopper', async () => {
    const response = await uploadVideo(await createTestUser(server), clip);
    expect(response.status).toBe(415);
  });
});

describe('POST /staff/videos', () => {
  it('normalizes the tags and removes duplicates', async () => {
    const video = await submitVideo(staff, clip, { tags: ['#OLLIE', 'ollie', ' Park Edit ', 'İzmir', 'Kadıköy'] });
    expect(video.tags).toEqual(['ollie', 'park-edit', 'izmir', 'kadıköy']);
  });

  it('stores the spot and the products', async () => {
    const spot = await createTestSpot(server);
    const product = await createTestProduct(server);
    const video = await submitVideo(staff, clip, { spotId: spot.id, productIds: [product.id] });
    expect(video).toMatchObject({ spot: { name: spot.name }, products: [{ id: product.id, title: product.title }] });
  });

  it('returns the first video when the request is repeated', async () => {
    const video = await submitVideo(staff, clip);
    const response = await staff.api.post('/staff/videos').send({ title: video.title, mediaId: video.mediaId });
    expect(response.body.id).toBe(video.id);
  });

  it('refuses the mediaId of an image', async () => {
    const image = await createTestImage(server, staff);
    const response = await staff.api.post('/staff/videos').send({ title: 'Ollie', mediaId: image.id });
    expect(response).toMatchObject({ status: 400, body: { code: 'media_not_found' } });
  });

  it('returns 403 for a shopper', async () => {
    const shopper = await createTestUser(server);
    await shopper.api.post('/staff/videos').send({ title: 'Ollie', mediaId: randomUUID() }).expect(403);
  });
});

describe('PATCH /staff/videos/{id}', () => {
  it('keeps the fields that the body omits', async () => {
    const product = await createTestProduct(server);
    const video = await createTestVideo(server, { productIds: [product.id], published: false });
    const response = await patchVideo(video, { title: 'Yeni başlık' });
    expect(response.body).toMatchObject({
      title: 'Yeni başlık',
      tags: video.tags,
      published: false,
      products: [{ id: product.id }],
    });
  });

  it('removes the links for spotId null and empty productIds', async () => {
    const [spot, product] = [await createTestSpot(server), await createTestProduct(server)];
    const video = await createTestVideo(server, { spotId: spot.id, productIds: [product.id] });
    expect((await patchVideo(video, { spotId: null, productIds: [] })).body).toMatchObject({
      spot: null,
      products: [],
    });
  });

  it('unpublishing removes the video from the public list only', async () => {
    const video = await createTestVideo(server);
    await patchVideo(video, { published: false }).expect(200);
    expect((await server.guest.get('/videos')).body.items).toEqual([]);
    expect((await staff.api.get('/staff/videos')).body.items).toMatchObject([{ id: video.id }]);
  });

  it('keeps the link to an archived product', async () => {
    const product = await createTestProduct(server);
    const video = await createTestVideo(server, { productIds: [product.id] });
    await archiveTestProduct(server, product.id);
    expect((await patchVideo(video, { productIds: [product.id] })).body.products).toMatchObject([{ id: product.id }]);
  });

  it.each([
    [{ spotId: randomUUID() }, 'linked_spot_not_found'],
    [{ productIds: [randomUUID()] }, 'linked_product_not_found'],
    [{ tags: ['<b>'] }, 'tag_invalid'],
    [{ tags: ['#'] }, 'tag_invalid'],
    [{ tags: ['a'.repeat(25)] }, 'tag_invalid'],
    [{ tags: [...'abcdefghi'] }, 'too_many_tags'],
  ])('changes nothing when case %# fails with its reason', async (changes, expectedReason) => {
    const video = await createTestVideo(server);
    const response = await patchVideo(video, { title: 'Yeni başlık', ...changes }).expect(400);
    expect(response.body.details.fields).toMatchObject([{ reason: expectedReason }]);
    expect((await staff.api.get(`/staff/videos/${video.id}`)).body.title).toBe(video.title);
  });
});

describe('DELETE /staff/videos/{id}', () => {
  it('deletes a video that has a like', async () => {
    const video = await createTestVideo(server);
    await staff.api.put(`/videos/${video.id}/like`).expect(200);
    await staff.api.delete(`/staff/videos/${video.id}`).expect(204);
    await staff.api.get(`/staff/videos/${video.id}`).expect(404);
  });

  it('removes the file and the poster at the next sweep', async () => {
    const video = await createTestVideo(server);
    await staff.api.delete(`/staff/videos/${video.id}`);
    await server.advanceMinutes(1);
    expect(existsSync(server.dependencies.mediaStorage.getFilePath(video.mediaId, PLAYABLE_FILE_NAME))).toBe(false);
    await server.guest.get(`/media/images/${video.posterId}`).expect(404);
  });
});
