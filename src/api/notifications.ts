import { useInfiniteQuery, useMutation, useMutationState, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/session';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { cursorPaging, queryClient, type Page } from './queryClient';
import { CURRENT_USER_KEY, setCurrentUser, useCurrentUser } from './session';

export type Notification = Schemas['Notification'];
export type NotificationPreferences = Schemas['NotificationPreferences'];
type PreferenceChanges = Partial<NotificationPreferences>;

const NOTIFICATIONS_KEY = ['notifications'];
const INBOX_KEY = [...NOTIFICATIONS_KEY, 'inbox'];
const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unreadCount'];
const PREFERENCES_MUTATION_KEY = ['notificationPreferences'];
/** Keeps the badge current for a user who receives no pushes. */
const UNREAD_COUNT_POLL_INTERVAL_MS = 60_000;

/** A notification reports a change on the server: to an order, a spot, a price or stock. */
export const refreshNotifiedData = () => queryClient.invalidateQueries();

/** Cancels first, because invalidation alone lets a first fetch that is in flight finish with its outdated result. */
export async function refreshInbox(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: INBOX_KEY });
  await queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}

export function useInboxQuery() {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam, signal }) => sendRequest('get', '/notifications', { query: { cursor: pageParam }, signal }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** 0 for a guest. `staleTime` 0 refetches the count when the caller mounts. */
export function useUnreadCount(options: { staleTime?: number } = {}): number {
  const { data } = useQuery({
    ...options,
    queryKey: UNREAD_COUNT_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/notifications/unread-count', { signal }),
    enabled: useIsSignedIn(),
    refetchInterval: UNREAD_COUNT_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
  return data?.unreadCount ?? 0;
}

function markCachedEntriesRead(isMarked: (entry: Notification) => boolean) {
  queryClient.setQueryData<InfiniteData<Page<Notification>>>(
    INBOX_KEY,
    (inbox) =>
      inbox && {
        ...inbox,
        pages: inbox.pages.map((page) => ({
          ...page,
          items: page.items.map((entry) => (isMarked(entry) ? { ...entry, read: true } : entry)),
        })),
      },
  );
  return queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY });
}

/** A failure is silent: the entry stays unread, and its target opens regardless. */
export function useMarkNotificationReadMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('post', '/notifications/{id}/read', { path: { id } }),
    onSuccess: (_result, id) => markCachedEntriesRead((entry) => entry.id === id),
    meta: { hasInlineError: true },
  });
}

export function useMarkAllNotificationsReadMutation() {
  return useMutation({
    mutationFn: () => sendRequest('post', '/notifications/read', {}),
    onSuccess: () => markCachedEntriesRead(() => true),
  });
}

export function useUpdateNotificationPreferencesMutation() {
  return useMutation({
    mutationKey: PREFERENCES_MUTATION_KEY,
    // Mutations of one scope run in order, so the last change of a switch wins.
    scope: { id: 'notificationPreferences' },
    mutationFn: (notifPrefs: PreferenceChanges) => sendRequest('patch', '/me', { body: { notifPrefs } }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
      setCurrentUser(user);
    },
  });
}

/** The saved preferences with the changes in flight applied, so that a refused change rolls back by itself. */
export function useNotificationPreferences(): NotificationPreferences | undefined {
  const savedPreferences = useCurrentUser()?.notifPrefs;
  const pendingChanges = useMutationState({
    filters: { mutationKey: PREFERENCES_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as PreferenceChanges,
  });
  return (
    savedPreferences &&
    pendingChanges.reduce<NotificationPreferences>((merged, changes) => ({ ...merged, ...changes }), savedPreferences)
  );
}

export function registerDevice(device: RequestBody<'post', '/me/devices'>): Promise<void> {
  return sendRequest('post', '/me/devices', { body: device });
}
