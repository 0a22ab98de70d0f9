import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** Part of the storage key; renaming it loses the stored state. */
  name: string;
  /** A `user` store is reset on sign-out and when another user signs in. A guest's state survives sign-in. */
  scope: 'user' | 'device';
  initialState: State;
  /** Raise it together with `migrate` when the stored shape changes. */
  version?: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const registeredStores: { scope: 'user' | 'device'; restore: () => Promise<void> | void; reset: () => void }[] = [];

/** A zustand store of plain data that survives a restart. Its actions are functions that call `setState`. */
export function createPersistedStore<State extends object>(options: PersistedStoreOptions<State>) {
  const { name, scope, initialState, version = 1, migrate } = options;
  const store = create<State>()(
    persist(() => initialState, {
      name: `rampa.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registeredStores.push({
    scope,
    restore: () => store.persist.rehydrate(),
    reset: () => void store.setState(initialState, true),
  });
  return store;
}

export async function restorePersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map(async (store) => store.restore()));
}

export function resetPersistedStores(scope: 'user' | 'device'): void {
  for (const store of registeredStores) {
    if (store.scope === scope) store.reset();
  }
}
