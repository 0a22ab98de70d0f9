import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestSpot } from '../builders/spots.ts';
import { createTestStaff } from '../builders/users.ts';
import { createTestVideo } from '../builders/videos.ts';
import { startBlockedRequest } from '../support/blockedRequests.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const LOCK_EVERY_VIDEO = sql`select from videos for update`;

/** Blocks both requests behind `lockStatement`, releases them together, and returns their statuses. */
async function sendBehindLock(lockStatement, firstRequest, secondRequest) {
  const requests = await server.database.transaction(async (transaction) => {
    await transaction.execute(lockStatement);
    return [await startBlockedRequest(server, firstRequest), await startBlockedRequest(server, secondRequest, 2)];
  });
  return Promise.all(requests.map(async ({ response }) => (await response).status));
}

async function createLinkedVideo() {
  const spot = await createTestSpot(server);
  return { spot, video: await createTestVideo(server, { spotId: spot.id }) };
}

it('saving a video does not deadlock with the deletion of its spot', async () => {
  const [{ spot, video }, staff] = [await createLinkedVideo(), await createTestStaff(server)];

  const statuses = await sendBehindLock(
    LOCK_EVERY_VIDEO,
    staff.api.patch(`/staff/videos/${video.id}`).send({ spotId: spot.id }),
    spot.submitter.api.delete(`/spots/${spot.id}`),
  );

  expect(statuses).toEqual([200, 204]);
});

it("a repeated POST /staff/videos does not deadlock with the deletion of its spot's submitter", async () => {
  const [{ spot, video }, staff] = [await createLinkedVideo(), await createTestStaff(server)];

  const statuses = await sendBehindLock(
    LOCK_EVERY_VIDEO,
    staff.api.post('/staff/videos').send({ title: video.title, mediaId: video.mediaId, spotId: spot.id }),
    spot.submitter.api.delete('/me'),
  );

  expect(statuses).toEqual([201, 200]);
});

it("two account deletions do not deadlock when each user liked a video of the other's spot", async () => {
  const [first, second] = [await createLinkedVideo(), await createLinkedVideo()];
  await first.spot.submitter.api.put(`/videos/${second.video.id}/like`).expect(200);
  await second.spot.submitter.api.put(`/videos/${first.video.id}/like`).expect(200);

  const statuses = await sendBehindLock(
    sql`lock table spots`,
    first.spot.submitter.api.delete('/me'),
    second.spot.submitter.api.delete('/me'),
  );

  expect(statuses).toEqual([200, 200]);
});
