import { useQuery } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { TokenStorage } from '../services/AppServices';
import { resetPersistedStores } from '../stores/createPersistedStore';
import { useIsSignedIn, useSessionStore, useStoreOwnerStore } from '../stores/session';
import { sendRequest, type Schemas } from './client';
import { persistOptions, queryClient } from './queryClient';

export type User = Schemas['User'];

export const CURRENT_USER_KEY = ['me'];

export const setCurrentUser = (user: User) => void queryClient.setQueryData(CURRENT_USER_KEY, user);

export function useCurrentUserQuery() {
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    async queryFn({ signal }) {
      const user = await sendRequest('get', '/me', { signal });
      useSessionStore.setState({ hasUnansweredDeletion: false });
      return user;
    },
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
  });
}

/** Undefined for a guest. */
export function useCurrentUser(): User | undefined {
  const { data: user } = useCurrentUserQuery();
  return useIsSignedIn() ? user : undefined;
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ token: await tokenStorage.read() });
}

export async function startSession(tokenStorage: TokenStorage, token: string, user: User): Promise<void> {
  const previousUserId = useStoreOwnerStore.getState().userId;
  if (previousUserId !== null && previousUserId !== user.id) resetPersistedStores('user');
  useStoreOwnerStore.setState({ userId: user.id });

  await tokenStorage.write(token);
  // The stored cache outlives its token when the app is killed during sign-out, or the keystore loses the token.
  const cachedUser = queryClient.getQueryData<User>(CURRENT_USER_KEY);
  if (cachedUser && cachedUser.id !== user.id) void queryClient.resetQueries();
  setCurrentUser(user);
  useSessionStore.setState({ token });
  // Public responses carry per-user fields, such as likes.
  void queryClient.invalidateQueries();
}

/** Removes the token and every cached response. The cart and drafts stay, for a user who signs in again. */
export async function clearSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ token: null, hasUnansweredDeletion: false });
  await tokenStorage.clear();
  void queryClient.resetQueries();
  await persistQueryClientSave({ queryClient, ...persistOptions });
}

/** Removes everything of the user from this phone. */
export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  resetPersistedStores('user');
  await clearSession(tokenStorage);
}
