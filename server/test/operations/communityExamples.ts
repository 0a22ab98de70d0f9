import sharp from 'sharp';
import { createTestImage } from '../builders/media.ts';
import { createSpotBody, createTestSpot } from '../builders/spots.ts';
import { createTestVideo } from '../builders/videos.ts';
import { renderClip, uploadVideo } from '../videos/videoFixtures.ts';

const withApprovedSpot = async ({ server }) => ({ params: { id: (await createTestSpot(server)).id, revision: 1 } });

async function withOwnPendingSpot({ server, shopper }) {
  const spot = await createTestSpot(server, { submitter: shopper, status: 'pending' });
  return { params: { id: spot.id } };
}

async function withReport({ server, shopper, staff }) {
  const spot = await createTestSpot(server);
  await shopper.api.post(`/spots/${spot.id}/reports`).send({ reason: 'removed' });
  const response = await staff.api.get('/staff/spot-reports').expect(200);
  return { params: { id: response.body.items[0].id } };
}

async function withBlock({ server, shopper }) {
  const { submitter } = await createTestSpot(server);
  await shopper.api.put(`/me/blocks/${submitter.id}`).expect(204);
  return { params: { id: submitter.id } };
}

async function withVideo({ server, variant }, overrides) {
  const spot = await createTestSpot(server);
  const video = await createTestVideo(server, { spotId: spot.id, productIds: [variant.productId], ...overrides });
  return { params: { id: video.id } };
}

export const communityExamples = {
  async 'POST /media'() {
    return {
      file: await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } })
        .jpeg()
        .toBuffer(),
    };
  },
  'GET /media/images/{id}': async ({ server }) => ({ params: { id: (await createTestImage(server)).id } }),
  'GET /media/videos/{id}': async ({ server }) => ({ params: { id: (await createTestVideo(server)).mediaId } }),

  'GET /spots': withApprovedSpot,
  'GET /spot-pins': withApprovedSpot,
  'GET /spots/{id}': withApprovedSpot,
  'GET /spots/{id}/thumbnails/{revision}': withApprovedSpot,
  'GET /share/spots/{id}': withApprovedSpot,
  'POST /spots': async ({ server, shopper }) => ({ body: await createSpotBody(server, shopper) }),
  'PUT /spots/{id}': async (fixture) => ({
    ...(await withOwnPendingSpot(fixture)),
    body: await createSpotBody(fixture.server, fixture.shopper),
  }),
  'DELETE /spots/{id}': withOwnPendingSpot,
  'GET /me/spots': withOwnPendingSpot,
  'POST /spot-pins/check': () => ({ body: { lat: 40.981, lng: 29.022, type: 'rail' } }),
  'POST /spots/{id}/reports': async (fixture) => ({
    ...(await withApprovedSpot(fixture)),
    body: { reason: 'removed' },
  }),
  'GET /me/blocks': withBlock,
  'PUT /me/blocks/{id}': withBlock,
  'DELETE /me/blocks/{id}': withBlock,

  'GET /staff/spots': withOwnPendingSpot,
  'GET /staff/spot-counts': withOwnPendingSpot,
  'GET /staff/spots/{id}': withOwnPendingSpot,
  'POST /staff/spots': async ({ server, staff }) => ({ body: await createSpotBody(server, staff) }),
  'PUT /staff/spots/{id}': async (fixture) => ({
    ...(await withApprovedSpot(fixture)),
    body: await createSpotBody(fixture.server, fixture.staff),
  }),
  'POST /staff/spots/{id}/review': async (fixture) => ({
    ...(await withOwnPendingSpot(fixture)),
    body: { status: 'approved' },
  }),
  'GET /staff/spot-reports': withReport,
  'DELETE /staff/spot-reports/{id}': withReport,

  'GET /videos': withVideo,
  'GET /videos/{id}': withVideo,
  'GET /share/videos/{id}': withVideo,
  'PUT /videos/{id}/like': withVideo,
  async 'DELETE /videos/{id}/like'(fixture) {
    const request = await withVideo(fixture);
    await fixture.shopper.api.put(`/videos/${request.params.id}/like`);
    return request;
  },
  'GET /staff/videos': withVideo,
  'GET /staff/videos/{id}': withVideo,
  async 'POST /staff/videos'({ staff }) {
    const upload = await uploadVideo(staff, await renderClip());
    return { body: { title: 'Moda’da manual', tags: ['manual'], mediaId: upload.body.id } };
  },
  'PATCH /staff/videos/{id}': async (fixture) => ({
    ...(await withVideo(fixture)),
    body: { title: 'Kickflip', tags: ['flip'] },
  }),
  'DELETE /staff/videos/{id}': withVideo,
  'POST /staff/videos/{id}/retry': (fixture) => withVideo(fixture, { status: 'failed' }),
};
