import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { hasErrorCode } from '../lib/ApiError';
import { showErrorToast } from '../stores/overlays';
import { sendRequest } from './client';
import { cacheVideoLike, invalidateVideos, type VideoLike, type VideoSummary } from './videos';

/** By video id, the last tap that the server has not confirmed. The query cache holds only confirmed values. */
const usePendingLikeStore = create<Record<string, boolean | undefined>>(() => ({}));
const sendingVideoIds = new Set<string>();

const getPendingLike = (videoId: string) => usePendingLikeStore.getState()[videoId];

/** The video's like with any unconfirmed tap applied. */
export function useVideoLike(video: VideoSummary): VideoLike {
  const isLiked = usePendingLikeStore((pendingLikes) => pendingLikes[video.id] ?? video.isLiked);
  return { isLiked, likeCount: video.likeCount + Number(isLiked) - Number(video.isLiked) };
}

async function sendPendingLike(videoId: string): Promise<void> {
  const isLiked = getPendingLike(videoId);
  const like = await sendRequest(isLiked ? 'put' : 'delete', '/videos/{id}/like', { path: { id: videoId } });
  cacheVideoLike(videoId, like);
  // A response in flight may have been read before this like.
  invalidateVideos('fetching');
  if (getPendingLike(videoId) !== isLiked) await sendPendingLike(videoId);
}

/** Shows the like at once. A video has one request in flight at most, so the server applies the last tap last. */
export async function setVideoLike(videoId: string, isLiked: boolean): Promise<void> {
  usePendingLikeStore.setState({ [videoId]: isLiked });
  if (sendingVideoIds.has(videoId)) return;

  sendingVideoIds.add(videoId);
  try {
    await sendPendingLike(videoId);
  } catch (error) {
    showErrorToast(error);
    // Without a response, the server may have stored the like.
    if (hasErrorCode(error, 'offline')) invalidateVideos();
  }
  sendingVideoIds.delete(videoId);
  // Queries notify their components on the next tick. Clearing earlier would show the old value for one frame.
  notifyManager.schedule(() => {
    if (!sendingVideoIds.has(videoId)) usePendingLikeStore.setState({ [videoId]: undefined });
  });
}
