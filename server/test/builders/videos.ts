import { randomUUID } from 'node:crypto';
import { media } from '../../src/modules/media/tables.ts';
import { videoProducts, videos } from '../../src/modules/videos/tables.ts';
import { PLAYABLE_FILE_NAME } from '../../src/modules/videos/videoFiles.ts';
import { createTestImage } from './media.ts';

export const TEST_VIDEO_CONTENT = Buffer.from('0123456789');

/** Returns the row of a processed, published video whose file holds TEST_VIDEO_CONTENT. */
export async function createTestVideo(server, { productIds = [], ...overrides } = {}) {
  const { database, mediaStorage, clock } = server.dependencies;
  const mediaId = randomUUID();
  await database.insert(media).values({ id: mediaId, kind: 'video', createdAt: clock.now() });
  await mediaStorage.writeFile(mediaId, PLAYABLE_FILE_NAME, TEST_VIDEO_CONTENT);
  const poster = await createTestImage(server);

  const [video] = await database
    .insert(videos)
    .values({
      title: 'Galata’da 9 basamak',
      tags: ['ollie'],
      mediaId,
      posterId: poster.id,
      status: 'ready',
      durationMs: 42_000,
      width: 1280,
      height: 720,
      createdAt: clock.now(),
      ...overrides,
    })
    .returning();
  for (const [position, productId] of productIds.entries()) {
    await database.insert(videoProducts).values({ videoId: video.id, productId, position });
  }
  return video;
}
