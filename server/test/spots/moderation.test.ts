import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readInbox } from '../builders/notifications.ts';
import { createSpotBody, createTestSpot } from '../builders/spots.ts';
import { createTestStaff, createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function reviewSpot(spot, review) {
  const staff = await createTestStaff(server);
  return staff.api.post(`/staff/spots/${spot.id}/review`).send(review);
}

async function createEditedSpot() {
  const spot = await createTestSpot(server, { status: 'pending' });
  await spot.submitter.api.put(`/spots/${spot.id}`).send(await createSpotBody(server, spot.submitter));
  return spot;
}

const listPublicSpots = async () => (await server.guest.get('/spots')).body.items;

describe('POST /staff/spots/{id}/review', () => {
  it('returns 403 to the submitter', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    const response = await spot.submitter.api.post(`/staff/spots/${spot.id}/review`).send({ status: 'approved' });

    expect(response.status).toBe(403);
  });

  it('publishes an approved spot', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    await reviewSpot(spot, { status: 'approved' });

    expect(await listPublicSpots()).toMatchObject([{ id: spot.id }]);
  });

  it('notifies the submitter once when two reviewers approve', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    await Promise.all([reviewSpot(spot, { status: 'approved' }), reviewSpot(spot, { status: 'approved' })]);

    expect(await readInbox(spot.submitter)).toMatchObject([{ deepLink: `rampa://spots/${spot.id}` }]);
  });

  it('sends the reason of a rejection to the submitter', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    await reviewSpot(spot, { status: 'rejected', rejectReason: 'Özel mülk' });

    expect(await readInbox(spot.submitter)).toMatchObject([{ body: expect.stringContaining('Özel mülk') }]);
  });

  it('refuses a rejection with a blank reason', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    expect((await reviewSpot(spot, { status: 'rejected', rejectReason: ' ' })).status).toBe(400);
  });

  it('unpublishes an approved spot', async () => {
    const spot = await createTestSpot(server);

    await reviewSpot(spot, { status: 'rejected', rejectReason: 'Yıkıldı' });

    expect(await listPublicSpots()).toEqual([]);
  });

  it.each([1, undefined])('refuses to approve an edited spot with revision %s', async (revision) => {
    const response = await reviewSpot(await createEditedSpot(), { status: 'approved', revision });

    expect([response.status, response.body.code]).toEqual([409, 'spot_changed']);
  });

  it('approves an edited spot with its current revision', async () => {
    const response = await reviewSpot(await createEditedSpot(), { status: 'approved', revision: 2 });

    expect(response.body.status).toBe('approved');
  });
});

describe('GET /staff/spots', () => {
  it('pages through the queue oldest first', async () => {
    const staff = await createTestStaff(server);
    const expectedIds = [];
    for (let index = 0; index < 21; index++) {
      const createdAt = new Date(Date.UTC(2026, 0, 1, 0, index));
      expectedIds.push((await createTestSpot(server, { submitter: staff, status: 'pending', createdAt })).id);
    }

    const firstPage = (await staff.api.get('/staff/spots')).body;
    const secondPage = (await staff.api.get('/staff/spots').query({ cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  });

  it('lists the duplicates of each pending spot', async () => {
    const [approvedSpot, staff] = [await createTestSpot(server), await createTestStaff(server)];
    await createTestSpot(server, { status: 'pending', createdAt: new Date('2026-01-01') });
    await createTestSpot(server, { status: 'pending', lat: 41.1 });

    const response = await staff.api.get('/staff/spots');

    expect(response.body.items).toMatchObject([
      { duplicates: [{ spot: { id: approvedSpot.id } }] },
      { duplicates: [] },
    ]);
  });
});

describe('POST /staff/spots', () => {
  it('publishes one spot without a submitter for a repeated idempotencyKey', async () => {
    const staff = await createTestStaff(server);
    const body = await createSpotBody(server, staff, { idempotencyKey: randomUUID() });
    await staff.api.post('/staff/spots').send(body);

    const response = await staff.api.post('/staff/spots').send(body);

    expect([response.body.submitter, await listPublicSpots()]).toMatchObject([null, [{ id: response.body.id }]]);
  });
});

describe('PUT /staff/spots/{id}', () => {
  it("keeps the status, the submitter and the submitter's photo", async () => {
    const [spot, staff] = [await createTestSpot(server), await createTestStaff(server)];
    const body = await createSpotBody(server, staff, { photoIds: [spot.photo.id] });

    const response = await staff.api.put(`/staff/spots/${spot.id}`).send(body);

    expect(response.body).toMatchObject({
      status: 'approved',
      submitter: { id: spot.submitter.id },
      photos: [spot.photo],
    });
  });

  it('refuses to overwrite an edit that the editor has not seen', async () => {
    const [spot, staff] = [await createEditedSpot(), await createTestStaff(server)];

    const response = await staff.api
      .put(`/staff/spots/${spot.id}`)
      .send(await createSpotBody(server, staff, { revision: 1 }));

    expect(response.body.code).toBe('spot_changed');
  });
});

describe('reports', () => {
  async function createReportedSpot() {
    const [spot, reporter, staff] = [
      await createTestSpot(server),
      await createTestUser(server),
      await createTestStaff(server),
    ];
    await reporter.api.post(`/spots/${spot.id}/reports`).send({ reason: 'dangerous' }).expect(204);
    const listReports = async () => (await staff.api.get('/staff/spot-reports')).body.items;
    return { spot, reporter, staff, listReports };
  }

  it("replaces the reporter's open report", async () => {
    const { spot, reporter, listReports } = await createReportedSpot();

    await reporter.api.post(`/spots/${spot.id}/reports`).send({ reason: 'removed', note: 'Sökülmüş' });

    expect(await listReports()).toMatchObject([{ spot: { id: spot.id }, reason: 'removed', note: 'Sökülmüş' }]);
  });

  it('notifies staff', async () => {
    const { staff } = await createReportedSpot();

    expect(await readInbox(staff)).toHaveLength(1);
  });

  it('counts open reports and pending spots', async () => {
    const { staff } = await createReportedSpot();

    expect((await staff.api.get('/staff/spot-counts')).body).toEqual({ pendingCount: 0, reportCount: 1 });
  });

  it('removes a resolved report', async () => {
    const { staff, listReports } = await createReportedSpot();
    const [report] = await listReports();

    await staff.api.delete(`/staff/spot-reports/${report.id}`);

    expect(await listReports()).toEqual([]);
  });

  it('resolves the reports of an unpublished spot', async () => {
    const { spot, listReports } = await createReportedSpot();

    await reviewSpot(spot, { status: 'rejected', rejectReason: 'Tehlikeli' });

    expect(await listReports()).toEqual([]);
  });

  it('returns 404 for a pending spot', async () => {
    const [spot, user] = [await createTestSpot(server, { status: 'pending' }), await createTestUser(server)];

    expect((await user.api.post(`/spots/${spot.id}/reports`).send({ reason: 'other' })).status).toBe(404);
  });
});
