import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { attachMedia } from '../media/attachMedia.ts';
import type { User } from '../users/tables.ts';
import { enqueueVideoProcessing } from './jobs.ts';
import { loadStaffVideo } from './listStaffVideos.ts';
import { lockVideoLinks } from './lockVideoLinks.ts';
import type { NewVideo, StaffVideo } from './schemas.ts';
import { videos } from './tables.ts';
import { replaceVideoLinks } from './videoLinks.ts';

/** An upload has at most one video, so a request repeated after a lost response updates the first one. */
export async function createVideo(
  dependencies: ServerDependencies,
  staff: User,
  { mediaId, title, tags = [], published = true, ...links }: NewVideo,
): Promise<StaffVideo> {
  const { database, clock } = dependencies;
  const videoId = await database.transaction(async (transaction) => {
    await lockVideoLinks(transaction);
    await attachMedia(transaction, staff, 'video', [mediaId]);
    const { id } = getFirstRow(
      await transaction
        .insert(videos)
        .values({ mediaId, title, tags, published, createdAt: clock.now() })
        .onConflictDoUpdate({ target: videos.mediaId, set: { title, tags, published } })
        .returning({ id: videos.id }),
    );
    await replaceVideoLinks(transaction, id, links);
    await enqueueVideoProcessing(transaction);
    return id;
  });
  return loadStaffVideo(dependencies, videoId);
}
