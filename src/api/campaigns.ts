import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging, queryClient } from './queryClient';

export type Campaign = Schemas['Campaign'];
export type NewCampaign = RequestBody<'post', '/staff/campaigns'>;

const CAMPAIGNS_KEY = ['campaigns'];
const PROGRESS_POLL_INTERVAL_MS = 2000;

/** Polls while a campaign is being sent. */
export function useCampaignsQuery() {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: CAMPAIGNS_KEY,
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/staff/campaigns', { query: { cursor: pageParam }, signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some((campaign) => campaign.status === 'sending') ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

export function useAudienceQuery() {
  return useQuery({
    queryKey: ['campaignAudience'],
    queryFn: ({ signal }) => sendRequest('get', '/staff/campaigns/audience', { signal }),
    staleTime: 0,
  });
}

export function useSendCampaignMutation() {
  return useMutation({
    mutationFn: (body: NewCampaign) => sendRequest('post', '/staff/campaigns', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CAMPAIGNS_KEY }),
    meta: { hasInlineError: true },
  });
}
