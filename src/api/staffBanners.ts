import { useMutation, useQuery } from '@tanstack/react-query';
import { useClientId } from '../lib/useClientId';
import { sendRequest, type RequestBody, type ResponseBody, type Schemas } from './client';
import { HOME_KEY } from './home';
import { queryClient } from './queryClient';

export type StaffBanner = Schemas['StaffBanner'];
export type BannerBody = RequestBody<'post', '/staff/banners'>;

const STAFF_BANNERS_KEY = ['staff', 'banners'];

/** Every write returns the whole list. */
function storeBanners(banners: ResponseBody<'get', '/staff/banners'>): void {
  queryClient.setQueryData(STAFF_BANNERS_KEY, banners);
  void queryClient.invalidateQueries({ queryKey: HOME_KEY });
}

export function useStaffBannersQuery() {
  return useQuery({
    queryKey: STAFF_BANNERS_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/staff/banners', { signal }),
  });
}

/** Creates a banner, or replaces the one with `bannerId`. */
export function useSaveBannerMutation(bannerId: string | undefined) {
  const newBannerId = useClientId();
  return useMutation({
    mutationFn: (body: BannerBody) =>
      bannerId
        ? sendRequest('put', '/staff/banners/{id}', { path: { id: bannerId }, body })
        : sendRequest('post', '/staff/banners', { body: { ...body, id: newBannerId } }),
    onSuccess: storeBanners,
    // A request that failed on the way back may have been applied.
    onError: () => void queryClient.invalidateQueries({ queryKey: STAFF_BANNERS_KEY }),
    meta: { hasInlineError: true },
  });
}

export function useDeleteBannerMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('delete', '/staff/banners/{id}', { path: { id } }),
    onSuccess: storeBanners,
  });
}

export function useReorderBannersMutation() {
  return useMutation({
    mutationFn: (ids: string[]) => sendRequest('put', '/staff/banner-order', { body: { ids } }),
    onSuccess: storeBanners,
  });
}
