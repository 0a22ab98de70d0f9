import { describe, expect, it } from 'vitest';
import { createSpotBody, createTestSpot } from '../builders/spots.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe.each(['pending', 'rejected'])('a %s spot', (status) => {
  it.each(['/spots', '/spot-pins', '/me/spots'])("is absent from another user's GET %s", async (path) => {
    const [spot, user] = [await createTestSpot(server, { status }), await createTestUser(server)];

    const response = await user.api.get(path).expect(200);

    expect(response.text).not.toContain(spot.id);
  });

  it.each(['/spots/ID', '/spots/ID/thumbnails/1', '/spots/ID/suggestion', '/share/spots/ID'])(
    'is a 404 for another user at GET %s',
    async (path) => {
      const [spot, user] = [await createTestSpot(server, { status }), await createTestUser(server)];

      expect((await user.api.get(path.replace('ID', spot.id))).status).toBe(404);
    },
  );

  it('is readable by its submitter', async () => {
    const spot = await createTestSpot(server, { status });

    const response = await spot.submitter.api.get(`/spots/${spot.id}`);

    expect(response.body).toMatchObject({ id: spot.id, status, rejectReason: spot.rejectReason });
  });
});

describe('GET /spots/{id}', () => {
  it('discloses only the id and display name of the submitter', async () => {
    const spot = await createTestSpot(server);

    const response = await server.guest.get(`/spots/${spot.id}`);

    expect(response.body.submitter).toEqual({ id: spot.submitter.id, displayName: 'Deniz Yılmaz' });
  });
});

describe('GET /spots/{id}/thumbnails/{revision}', () => {
  it('serves the small cover photo', async () => {
    const spot = await createTestSpot(server);

    const response = await server.guest.get(`/spots/${spot.id}/thumbnails/1`);

    expect(response.body).toEqual((await server.guest.get(`${spot.photo.url}?size=small`)).body);
  });
});

describe('GET /spots', () => {
  it.each([
    ['izmir', 1],
    ['BOSTANLI rampa', 1],
    ['%', 0],
  ])('matches query "%s" with %i spots', async (query, expectedCount) => {
    await createTestSpot(server, { name: 'Bostanlı Rampası', province: 'İzmir' });
    await createTestSpot(server);

    const response = await server.guest.get('/spots').query({ query });

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('filters by type', async () => {
    const park = await createTestSpot(server, { type: 'park' });
    await createTestSpot(server, { type: 'rail' });

    expect((await server.guest.get('/spots?type=park')).body.items).toMatchObject([{ id: park.id }]);
  });
});

describe('GET /spot-pins', () => {
  async function revalidateAfter(change) {
    const { headers } = await server.guest.get('/spot-pins');
    await change();
    return server.guest.get('/spot-pins').set('If-None-Match', headers.etag);
  }

  it('returns one tuple per approved spot', async () => {
    const spot = await createTestSpot(server, { lat: 40.98123456 });

    const response = await server.guest.get('/spot-pins');

    expect(response.body.pins).toEqual([[spot.id, 'rail', 40.98123, 29.022, spot.name, 'İstanbul', 1]]);
  });

  it('lists the newest spot first', async () => {
    const older = await createTestSpot(server, { createdAt: new Date('2026-05-01') });
    const newer = await createTestSpot(server, { createdAt: new Date('2026-05-02') });

    const response = await server.guest.get('/spot-pins');

    expect(response.body.pins.map(([id]) => id)).toEqual([newer.id, older.id]);
  });

  it('returns 304 while no approved spot has changed', async () => {
    await createTestSpot(server);

    const response = await revalidateAfter(() => createTestSpot(server, { status: 'pending' }));

    expect(response.status).toBe(304);
  });

  it('returns the new list after one spot replaces another', async () => {
    const spot = await createTestSpot(server);

    const response = await revalidateAfter(async () => {
      await spot.submitter.api.delete(`/spots/${spot.id}`);
      await createTestSpot(server, { name: 'Yeni spot' });
    });

    expect(response.body.pins).toEqual([expect.arrayContaining(['Yeni spot'])]);
  });

  it('returns the new list after an edit', async () => {
    const [spot, staff] = [await createTestSpot(server), await createTestStaff(server)];
    const body = await createSpotBody(server, staff, { name: 'Yeni ad' });

    const response = await revalidateAfter(() => staff.api.put(`/staff/spots/${spot.id}`).send(body));

    expect(response.body.pins).toEqual([expect.arrayContaining(['Yeni ad'])]);
  });
});
