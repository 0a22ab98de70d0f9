import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging, queryClient } from './queryClient';
import { invalidateVideos } from './videos';

export type StaffVideo = Schemas['StaffVideo'];
type VideoChanges = RequestBody<'patch', '/staff/videos/{id}'>;

const STAFF_VIDEOS_KEY = ['staffVideos'];
const LIST_KEY = [...STAFF_VIDEOS_KEY, 'list'];
const PROCESSING_POLL_INTERVAL_MS = 3000;

export const isProcessing = (video?: StaffVideo) => video?.status === 'processing';

function invalidateLists(): void {
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  invalidateVideos();
}

/** Polls while a video is being processed. */
export function useStaffVideosQuery() {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: LIST_KEY,
    queryFn: ({ pageParam, signal }) => sendRequest('get', '/staff/videos', { query: { cursor: pageParam }, signal }),
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isProcessing)) ? PROCESSING_POLL_INTERVAL_MS : false,
  });
}

/** Is not cached, because the form takes its initial values from the first result. */
export function useStaffVideoQuery(videoId: string) {
  return useQuery({
    queryKey: [...STAFF_VIDEOS_KEY, 'detail', videoId],
    queryFn: ({ signal }) => sendRequest('get', '/staff/videos/{id}', { path: { id: videoId }, signal }),
    refetchInterval: ({ state }) => (isProcessing(state.data) ? PROCESSING_POLL_INTERVAL_MS : false),
    gcTime: 0,
  });
}

export function useCreateVideoMutation() {
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/staff/videos'>) => sendRequest('post', '/staff/videos', { body }),
    onSuccess: invalidateLists,
    meta: { hasInlineError: true },
  });
}

export function useUpdateVideoMutation(videoId: string) {
  return useMutation({
    mutationFn: (body: VideoChanges) => sendRequest('patch', '/staff/videos/{id}', { path: { id: videoId }, body }),
    onSuccess: invalidateLists,
    meta: { hasInlineError: true },
  });
}

export function useRetryVideoMutation(videoId: string) {
  return useMutation({
    mutationFn: () => sendRequest('post', '/staff/videos/{id}/retry', { path: { id: videoId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STAFF_VIDEOS_KEY }),
  });
}

export function useDeleteVideoMutation(videoId: string) {
  return useMutation({
    mutationFn: () => sendRequest('delete', '/staff/videos/{id}', { path: { id: videoId } }),
    onSuccess: invalidateLists,
  });
}
