import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { enqueueVideoProcessing } from './jobs.ts';
import { loadStaffVideo } from './listStaffVideos.ts';
import type { StaffVideo } from './schemas.ts';
import { videos } from './tables.ts';

/** Changes nothing unless the video's status is `failed`. */
export async function retryVideoProcessing(dependencies: ServerDependencies, videoId: string): Promise<StaffVideo> {
  await dependencies.database.transaction(async (transaction) => {
    await transaction
      .update(videos)
      .set({ status: 'processing', processingAttemptCount: 0 })
      .where(and(eq(videos.id, videoId), eq(videos.status, 'failed')));
    await enqueueVideoProcessing(transaction);
  });
  return loadStaffVideo(dependencies, videoId);
}
