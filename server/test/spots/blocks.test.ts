import { describe, expect, it } from 'vitest';
import { createTestSpot } from '../builders/spots.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function createBlockedSpot() {
  const [spot, blocker] = [await createTestSpot(server), await createTestUser(server)];
  await blocker.api.put(`/me/blocks/${spot.submitter.id}`).expect(204);
  return { spot, blocker };
}

describe('blocking a submitter', () => {
  it.each(['/spots', '/spot-pins'])("hides their spots from the blocker's GET %s", async (path) => {
    const { spot, blocker } = await createBlockedSpot();

    expect((await blocker.api.get(path).expect(200)).text).not.toContain(spot.id);
  });

  it('makes their spot a 404 for the blocker', async () => {
    const { spot, blocker } = await createBlockedSpot();

    expect((await blocker.api.get(`/spots/${spot.id}`)).status).toBe(404);
  });

  it('leaves their spots visible to other users', async () => {
    const { spot } = await createBlockedSpot();
    const otherUser = await createTestUser(server);

    expect((await otherUser.api.get('/spot-pins')).text).toContain(spot.id);
  });

  it('lists the user once after a repeated request', async () => {
    const { spot, blocker } = await createBlockedSpot();

    await blocker.api.put(`/me/blocks/${spot.submitter.id}`).expect(204);

    expect((await blocker.api.get('/me/blocks')).body.items).toMatchObject([{ id: spot.submitter.id }]);
  });

  it('shows their spots again after unblocking', async () => {
    const { spot, blocker } = await createBlockedSpot();

    await blocker.api.delete(`/me/blocks/${spot.submitter.id}`);

    expect((await blocker.api.get(`/spots/${spot.id}`)).status).toBe(200);
  });

  it("refuses the caller's own id", async () => {
    const { submitter } = await createTestSpot(server);

    expect((await submitter.api.put(`/me/blocks/${submitter.id}`)).body.code).toBe('cannot_block_self');
  });

  it('returns 404 for a user without an approved spot', async () => {
    const [spot, blocker] = [await createTestSpot(server, { status: 'pending' }), await createTestUser(server)];

    expect((await blocker.api.put(`/me/blocks/${spot.submitter.id}`)).status).toBe(404);
  });
});
