import { attachMedia } from '../../src/modules/media/attachMedia.ts';
import { spotPhotos, spots } from '../../src/modules/spots/tables.ts';
import { createTestImage } from './media.ts';
import { createTestUser } from './users.ts';

const SPOT_CONTENT = {
  name: 'Moda Sahil Rayı',
  type: 'rail',
  description: 'Alçak, yuvarlak ray.',
  lat: 40.981,
  lng: 29.022,
};

/** Returns the row of a spot with one photo. It is approved, and has a new `submitter`, unless overridden. */
export async function createTestSpot(server, { submitter, ...overrides } = {}) {
  const owner = submitter ?? (await createTestUser(server));
  const photo = await createTestImage(server, owner);
  return server.database.transaction(async (transaction) => {
    const [spot] = await transaction
      .insert(spots)
      .values({
        ...SPOT_CONTENT,
        submitterId: owner.id,
        province: 'İstanbul',
        status: 'approved',
        rejectReason: overrides.status === 'rejected' ? 'Fotoğraf net değil' : null,
        createdAt: server.dependencies.clock.now(),
        ...overrides,
      })
      .returning();
    await attachMedia(transaction, owner, 'image', [photo.id]);
    await transaction.insert(spotPhotos).values({ spotId: spot.id, sortIndex: 0, mediaId: photo.id });
    return { ...spot, submitter: owner, photo };
  });
}

/** A valid body for POST /spots, with one upload of `user`. */
export async function createSpotBody(server, user, overrides = {}) {
  const photo = await createTestImage(server, user);
  return { ...SPOT_CONTENT, photoIds: [photo.id], ...overrides };
}
