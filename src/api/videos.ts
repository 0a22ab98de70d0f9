import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { sendRequest, type Schemas } from './client';
import { HOME_KEY } from './home';
import { cursorPaging, queryClient, type Page } from './queryClient';

export type VideoSummary = Schemas['VideoSummary'];
export type Video = Schemas['Video'];
export type VideoLike = Schemas['VideoLike'];

interface VideoFilter {
  tag?: string;
  spotId?: string;
  productId?: string;
}

type VideoPages = InfiniteData<Page<VideoSummary>>;
type HomeVideos = Pick<Schemas['Home'], 'latestVideos'>;

const VIDEOS_KEY = ['videos'];
const LISTS_KEY = [...VIDEOS_KEY, 'list'];
const getVideoKey = (videoId: string) => [...VIDEOS_KEY, 'detail', videoId];

/** Writes a like to every cached copy of the video: the lists, the player and Home. */
export function cacheVideoLike(videoId: string, { isLiked, likeCount }: VideoLike): void {
  const updateVideo = (video: VideoSummary) => (video.id === videoId ? { ...video, isLiked, likeCount } : video);
  const updatePages = (data: VideoPages) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateVideo) })),
  });
  updateCachedData<VideoPages>(LISTS_KEY, updatePages);
  updateCachedData<VideoSummary>(getVideoKey(videoId), updateVideo);
  updateCachedData<HomeVideos>(HOME_KEY, (home) => ({ ...home, latestVideos: home.latestVideos.map(updateVideo) }));
}

/** Keeps each query's age, so that a like does not postpone the refetch of Home's prices. */
function updateCachedData<Data>(queryKey: string[], update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    const updatedAt = isInvalidated ? 0 : dataUpdatedAt;
    queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), { updatedAt });
  }
}

/** With `fetching`, restarts only the requests in flight. */
export function invalidateVideos(fetchStatus?: 'fetching'): void {
  for (const queryKey of [VIDEOS_KEY, HOME_KEY]) void queryClient.invalidateQueries({ queryKey, fetchStatus });
}

function findCachedVideo(videoId: string): VideoSummary | undefined {
  const lists = queryClient.getQueriesData<VideoPages>({ queryKey: LISTS_KEY });
  const listedVideos = lists.flatMap(([, data]) => data?.pages ?? []).flatMap((page) => page.items);
  const homeVideos = queryClient.getQueryData<HomeVideos>(HOME_KEY)?.latestVideos ?? [];
  return [...listedVideos, ...homeVideos].find((video) => video.id === videoId);
}

export function useVideosQuery(filter: VideoFilter = {}) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...LISTS_KEY, filter],
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/videos', { query: { ...filter, cursor: pageParam }, signal }),
    meta: { isPersisted: !Object.values(filter).some(Boolean) },
  });
}

/** Starts from a list's copy of the video, so that playback does not wait for the spot and the products. */
export function useVideoQuery(videoId: string) {
  return useQuery({
    queryKey: getVideoKey(videoId),
    async queryFn({ signal }) {
      const video = await sendRequest('get', '/videos/{id}', { path: { id: videoId }, signal });
      cacheVideoLike(videoId, video);
      return video;
    },
    initialData(): Video | undefined {
      const summary = findCachedVideo(videoId);
      return summary && { ...summary, spot: null, products: [] };
    },
    initialDataUpdatedAt: 0,
  });
}
