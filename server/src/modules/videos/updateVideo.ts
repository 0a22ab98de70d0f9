import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { loadStaffVideo } from './listStaffVideos.ts';
import { lockVideoLinks } from './lockVideoLinks.ts';
import type { StaffVideo, VideoChanges } from './schemas.ts';
import { videos } from './tables.ts';
import { replaceVideoLinks } from './videoLinks.ts';

export async function updateVideo(
  dependencies: ServerDependencies,
  videoId: string,
  changes: VideoChanges,
): Promise<StaffVideo> {
  await dependencies.database.transaction(async (transaction) => {
    await lockVideoLinks(transaction);
    const [video] = await transaction.select().from(videos).where(eq(videos.id, videoId)).for('no key update');
    if (!video) throw createNotFoundError('video', videoId);

    const { title = video.title, tags = video.tags, published = video.published, ...links } = changes;
    await transaction.update(videos).set({ title, tags, published }).where(eq(videos.id, videoId));
    await replaceVideoLinks(transaction, videoId, links);
  });
  return loadStaffVideo(dependencies, videoId);
}
