import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { spots } from '../../src/modules/spots/tables.ts';
import { createTestImage } from '../builders/media.ts';
import { readInbox } from '../builders/notifications.ts';
import { createSpotBody, createTestSpot } from '../builders/spots.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const MEDIA_RETENTION_MINUTES = 24 * 60 + 1;
const server = useTestServer();

async function createUserAtPendingLimit() {
  const submitter = await createTestUser(server);
  for (let index = 0; index < 5; index++) await createTestSpot(server, { submitter, status: 'pending' });
  return submitter;
}

async function editSpot(spot, changes = {}, editor = spot.submitter) {
  const body = await createSpotBody(server, editor, changes);
  return editor.api.put(`/spots/${spot.id}`).send(body);
}

describe('POST /spots', () => {
  it('creates a pending spot with its photos in order', async () => {
    const user = await createTestUser(server);
    const photos = [await createTestImage(server, user), await createTestImage(server, user)].reverse();
    const body = await createSpotBody(server, user, { roughness: 'rough', photoIds: photos.map(({ id }) => id) });

    const response = await user.api.post('/spots').send({ ...body, status: 'approved' });

    expect(response.body).toMatchObject({ ...body, photos, status: 'pending', submitter: { id: user.id } });
  });

  it('notifies staff', async () => {
    const [user, staff] = [await createTestUser(server), await createTestStaff(server)];

    await user.api.post('/spots').send(await createSpotBody(server, user));

    expect(await readInbox(staff)).toMatchObject([{ deepLink: 'rampa://staff/spots' }]);
  });

  it.each([
    ['name', ' ab '],
    ['name', 'a'.repeat(61)],
    ['description', 'a'.repeat(501)],
    ['type', 'bowl'],
    ['photoIds', []],
    ['photoIds', Array.from({ length: 6 }, () => randomUUID())],
    ['photoIds', Array(2).fill(randomUUID())],
  ])('returns 400 for an invalid %s (case %#)', async (field, value) => {
    const user = await createTestUser(server);

    const response = await user.api.post('/spots').send(await createSpotBody(server, user, { [field]: value }));

    expect([response.status, response.body.details.fields[0].path]).toEqual([400, field]);
  });

  it("refuses another user's upload and stores no spot", async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

    const response = await user.api.post('/spots').send(await createSpotBody(server, otherUser));

    expect([response.body.code, await server.database.$count(spots)]).toEqual(['media_not_found', 0]);
  });

  it('accepts exactly 5 of 8 concurrent submissions', async () => {
    const user = await createTestUser(server);
    const body = await createSpotBody(server, user);

    const responses = await Promise.all(Array.from({ length: 8 }, () => user.api.post('/spots').send(body)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 409, 409, 409]);
  });

  it('keeps one spot, with the latest content, for a repeated idempotencyKey', async () => {
    const user = await createTestUser(server);
    const body = await createSpotBody(server, user, { idempotencyKey: randomUUID() });
    const first = await user.api.post('/spots').send(body);

    await user.api.post('/spots').send({ ...body, name: 'Yeni ad' });

    expect((await user.api.get('/me/spots')).body.items).toMatchObject([{ id: first.body.id, name: 'Yeni ad' }]);
  });
});

describe('PUT /spots/{id}', () => {
  it('edits a pending spot at the pending limit', async () => {
    const submitter = await createUserAtPendingLimit();
    const [spot] = (await submitter.api.get('/me/spots')).body.items;

    const response = await editSpot(spot, { lat: 39.937, lng: 32.85 }, submitter);

    expect(response.body).toMatchObject({ province: 'Ankara', status: 'pending', revision: 2 });
  });

  it('resubmits a rejected spot', async () => {
    const spot = await createTestSpot(server, { status: 'rejected' });

    const response = await editSpot(spot);

    expect(response.body).toMatchObject({ status: 'pending', rejectReason: null });
  });

  it('refuses a resubmission at the pending limit', async () => {
    const spot = await createTestSpot(server, { submitter: await createUserAtPendingLimit(), status: 'rejected' });

    expect((await editSpot(spot)).body.code).toBe('too_many_pending_spots');
  });

  it('refuses an approved spot', async () => {
    const spot = await createTestSpot(server);

    expect((await editSpot(spot)).body.code).toBe('spot_already_approved');
  });

  it('returns 404 to another user', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    expect((await editSpot(spot, {}, await createTestUser(server))).status).toBe(404);
  });

  it('hands a replaced photo to the sweep', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });
    await editSpot(spot);

    await server.advanceMinutes(MEDIA_RETENTION_MINUTES);

    expect((await server.guest.get(spot.photo.url)).status).toBe(404);
  });
});

describe('DELETE /spots/{id}', () => {
  it.each(['pending', 'approved', 'rejected'])('deletes an own spot that is %s', async (status) => {
    const spot = await createTestSpot(server, { status });

    await spot.submitter.api.delete(`/spots/${spot.id}`).expect(204);

    expect(await server.database.$count(spots)).toBe(0);
  });

  it('returns 404 to another user', async () => {
    const [spot, user] = [await createTestSpot(server), await createTestUser(server)];

    expect((await user.api.delete(`/spots/${spot.id}`)).status).toBe(404);
  });
});
