import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { purgeAccount } from '../../src/modules/account/purgeAccount.ts';
import { lockUser } from '../../src/modules/users/lockUser.ts';
import { createTestProduct, createTestVariant } from '../builders/catalog.ts';
import { buildOrderRequest, createTestShop, postOrder, toLine } from '../builders/orders.ts';
import { createTestSpot } from '../builders/spots.ts';
import { createTestUser } from '../builders/users.ts';
import { createTestVideo } from '../builders/videos.ts';
import { startBlockedRequest } from '../support/blockedRequests.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Sends `request` after the purge of `user` and before its commit. */
async function sendDuringPurge(user, request) {
  const { response } = await server.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    await purgeAccount(transaction, user.id);
    return startBlockedRequest(server, request);
  });
  return response;
}

describe('during the deletion of an account', () => {
  it.each([
    ['a like', 'put', async () => `/videos/${(await createTestVideo(server)).id}/like`],
    ['a saved product', 'put', async () => `/me/favourites/products/${(await createTestProduct(server)).id}`],
    ['a saved spot', 'put', async () => `/me/favourites/spots/${(await createTestSpot(server)).id}`],
    ['an alert', 'put', async () => `/me/restock-alerts/${(await createTestVariant(server, { stock: 0 })).id}`],
    ['a block', 'put', async () => `/me/blocks/${(await createTestSpot(server)).submitter.id}`],
    ['a report', 'post', async () => `/spots/${(await createTestSpot(server)).id}/reports`],
  ])('%s from its other device returns 401', async (_description, method, createPath) => {
    const user = await createTestUser(server);

    const response = await sendDuringPurge(user, user.api[method](await createPath()).send({ reason: 'other' }));

    expect(response.status).toBe(401);
  });

  it('a like from its other device does not stay counted', async () => {
    const [user, video] = [await createTestUser(server), await createTestVideo(server)];

    const requests = await server.database.transaction(async (transaction) => {
      // The purge reads `spots` after it has deleted the likes and before it deletes the user.
      await transaction.execute(sql`lock table spots`);
      const deletion = await startBlockedRequest(server, user.api.delete('/me'));
      return [deletion, await startBlockedRequest(server, user.api.put(`/videos/${video.id}/like`), 2)];
    });
    await Promise.all(requests.map(({ response }) => response));

    expect((await server.guest.get(`/videos/${video.id}`)).body.likeCount).toBe(0);
  });

  it('a block of that account does not deadlock with the deletion', async () => {
    const [{ submitter }, blocker] = [await createTestSpot(server), await createTestUser(server)];

    const requests = await server.database.transaction(async (transaction) => {
      // The block has locked the submitter's spot when it reaches this table.
      await transaction.execute(sql`lock table user_blocks`);
      const block = await startBlockedRequest(server, blocker.api.put(`/me/blocks/${submitter.id}`));
      return [block, await startBlockedRequest(server, submitter.api.delete('/me'), 2)];
    });
    const responses = await Promise.all(requests.map(({ response }) => response));

    expect(responses.map(({ status }) => status)).toEqual([204, 200]);
  });

  it('an order that would notify that account is placed', async () => {
    const { staff, shopper, variant } = await createTestShop(server);
    const request = await buildOrderRequest(shopper, [toLine(variant)]);

    const response = await sendDuringPurge(staff, postOrder(shopper, request));

    expect(response.status).toBe(201);
  });
});
