import { create } from 'zustand';
import { createPersistedStore } from './createPersistedStore';

interface SessionState {
  /** Null for a guest. */
  token: string | null;
  /** Counts the 401 responses that call for Sign In. */
  rejectionCount: number;
  /** What the guest was about to do; Sign In runs it on success. */
  pendingAction: (() => void) | null;
  /** A deletion request got no response, and the account has not been read since. */
  hasUnansweredDeletion: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  rejectionCount: 0,
  pendingAction: null,
  hasUnansweredDeletion: false,
}));

export const useIsSignedIn = () => useSessionStore((state) => state.token !== null);

/** Whose data the `user` stores hold. It outlives a rejected token, so signing in again keeps the cart and drafts. */
export const useStoreOwnerStore = createPersistedStore<{ userId: string | null }>({
  name: 'storeOwner',
  scope: 'user',
  initialState: { userId: null },
});
