import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { sendRequest } from './client';
import { cursorPaging } from './queryClient';
import { invalidateSpots } from './spots';

export function useBlockedUsersQuery() {
  return useInfiniteQuery({
    queryKey: ['blocks'],
    queryFn: ({ pageParam: cursor, signal }) => sendRequest('get', '/me/blocks', { query: { cursor }, signal }),
    ...cursorPaging,
  });
}

export function useBlockUserMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('put', '/me/blocks/{id}', { path: { id } }),
    onSuccess: () => void invalidateSpots(),
  });
}

export function useUnblockUserMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('delete', '/me/blocks/{id}', { path: { id } }),
    onSuccess: invalidateSpots,
  });
}
