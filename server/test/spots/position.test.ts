import { describe, expect, it } from 'vitest';
import { createSpotBody, createTestSpot } from '../builders/spots.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const server = useTestServer();

async function checkPin(body) {
  const user = await createTestUser(server);
  return user.api.post('/spot-pins/check').send(body);
}

const moveNorth = (spot, meters) => ({ lat: spot.lat + meters / METERS_PER_LATITUDE_DEGREE, lng: spot.lng });

describe('the border', () => {
  it.each([
    ['Rhodes', 36.4341, 28.2176],
    ['Batumi', 41.6461, 41.6405],
    ['Kos', 36.893, 27.288],
    ['Kastellorizo', 36.15, 29.59],
    ['Aleppo', 36.2, 37.15],
    ['the open Black Sea', 42, 31],
    ['Berlin', 52.52, 13.405],
    ['the North Pole', 90, 0],
  ])('refuses a spot at %s', async (_name, lat, lng) => {
    const user = await createTestUser(server);

    const response = await user.api.post('/spots').send(await createSpotBody(server, user, { lat, lng }));

    expect([response.status, response.body.code]).toEqual([400, 'outside_turkiye']);
  });

  it.each([
    ['Moda', 'İstanbul', 40.981, 29.022],
    ['Beşiktaş', 'İstanbul', 41.0416, 29.0066],
    ['Büyükada', 'İstanbul', 40.874, 29.128],
    ['Tuzla', 'İstanbul', 40.816, 29.3],
    ['Gebze', 'Kocaeli', 40.802, 29.43],
    ['Bostanlı', 'İzmir', 38.462, 27.083],
    ['Kaş', 'Antalya', 36.2, 29.638],
    ['Nusaybin', 'Mardin', 37.075, 41.215],
    ['Derinkuyu', 'Nevşehir', 38.373, 34.735],
    ['Altınova', 'Yalova', 40.697, 29.508],
    ['Kırıkkale', 'Kırıkkale', 39.845, 33.506],
  ])('accepts a spot at %s, in province %s', async (_name, expectedProvince, lat, lng) => {
    const user = await createTestUser(server);

    const response = await user.api.post('/spots').send(await createSpotBody(server, user, { lat, lng }));

    expect([response.status, response.body.province]).toEqual([201, expectedProvince]);
  });
});

describe('POST /spot-pins/check', () => {
  it('refuses a pin outside Türkiye', async () => {
    const response = await checkPin({ lat: 36.4341, lng: 28.2176 });

    expect([response.status, response.body.code]).toEqual([400, 'outside_turkiye']);
  });

  it('returns an approved spot of the same type at 24 m', async () => {
    const spot = await createTestSpot(server);

    const response = await checkPin({ ...moveNorth(spot, 24), type: spot.type });

    expect(response.body.duplicates).toMatchObject([
      { spot: { id: spot.id, coverImage: spot.photo }, distanceMeters: 24 },
    ]);
  });

  it.each([
    ['at 26 m', {}, (spot) => moveNorth(spot, 26)],
    ['in the corner of the search box, at 28 m', {}, (spot) => ({ ...moveNorth(spot, 20), lng: spot.lng + 0.00024 })],
    ['of another type', { type: 'park' }, (spot) => moveNorth(spot, 0)],
    ['that is pending', { status: 'pending' }, (spot) => moveNorth(spot, 0)],
    ['that is being edited', {}, (spot) => ({ ...moveNorth(spot, 0), spotId: spot.id })],
  ])('ignores a spot %s', async (_description, overrides, createPin) => {
    const spot = await createTestSpot(server, overrides);

    const response = await checkPin({ ...createPin(spot), type: 'rail' });

    expect(response.body).toEqual({ province: 'İstanbul', duplicates: [] });
  });
});
