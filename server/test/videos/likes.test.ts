import fc from 'fast-check';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { videoLikes } from '../../src/modules/videos/tables.ts';
import { deleteUserLikes } from '../../src/modules/videos/userLikes.ts';
import { createTestUser } from '../builders/users.ts';
import { createTestVideo } from '../builders/videos.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const setLike = (user, video, isLiked) => user.api[isLiked ? 'put' : 'delete'](`/videos/${video.id}/like`).expect(200);
const getLikeCount = async (video) => (await server.guest.get(`/videos/${video.id}`)).body.likeCount;

it('a repeated PUT counts one like', async () => {
  const user = await createTestUser(server);
  const video = await createTestVideo(server);
  await setLike(user, video, true);
  expect((await setLike(user, video, true)).body).toEqual({ isLiked: true, likeCount: 1 });
});

it('DELETE after PUT returns likeCount to its original value', async () => {
  const user = await createTestUser(server);
  const video = await createTestVideo(server, { likeCount: 7 });
  await setLike(user, video, true);
  expect((await setLike(user, video, false)).body).toEqual({ isLiked: false, likeCount: 7 });
});

it('DELETE without a like leaves likeCount unchanged', async () => {
  const user = await createTestUser(server);
  const video = await createTestVideo(server, { likeCount: 7 });
  expect((await setLike(user, video, false)).body.likeCount).toBe(7);
});

it('isLiked is true only for the user and the video of the like', async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  const video = await createTestVideo(server);
  await createTestVideo(server);
  await setLike(user, video, true);
  const listLikedIds = async (client) =>
    (await client.get('/videos')).body.items.filter((item) => item.isLiked).map((item) => item.id);
  expect(await listLikedIds(user.api)).toEqual([video.id]);
  expect(await listLikedIds(otherUser.api)).toEqual([]);
  expect(await listLikedIds(server.guest)).toEqual([]);
});

it("GET /home marks the caller's like", async () => {
  const user = await createTestUser(server);
  await setLike(user, await createTestVideo(server), true);
  expect((await user.api.get('/home')).body.latestVideos).toMatchObject([{ isLiked: true }]);
});

it('returns 401 for a guest', async () => {
  const video = await createTestVideo(server);
  await server.guest.put(`/videos/${video.id}/like`).expect(401);
});

it('returns 404 for an unpublished video', async () => {
  const user = await createTestUser(server);
  const video = await createTestVideo(server, { published: false });
  await user.api.put(`/videos/${video.id}/like`).expect(404);
});

it('likeCount equals the row count after any concurrent requests', async () => {
  const users = await Promise.all(Array.from({ length: 4 }, () => createTestUser(server)));
  const video = await createTestVideo(server);
  const requests = fc.array(fc.tuple(fc.nat(users.length - 1), fc.boolean()), { minLength: 5, maxLength: 15 });
  await fc.assert(
    fc.asyncProperty(requests, async (entries) => {
      await Promise.all(entries.map(([userIndex, isLiked]) => setLike(users[userIndex], video, isLiked)));
      expect(await getLikeCount(video)).toBe(
        await server.database.$count(videoLikes, eq(videoLikes.videoId, video.id)),
      );
    }),
    { seed: 1, numRuns: 15 },
  );
});

it('deleteUserLikes lowers likeCount by the likes of that user only', async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  const [likedByBoth, likedByOther] = [await createTestVideo(server), await createTestVideo(server)];
  await setLike(user, likedByBoth, true);
  await setLike(otherUser, likedByBoth, true);
  await setLike(otherUser, likedByOther, true);
  await server.database.transaction((transaction) => deleteUserLikes(transaction, user.id));
  expect([await getLikeCount(likedByBoth), await getLikeCount(likedByOther)]).toEqual([1, 1]);
});
