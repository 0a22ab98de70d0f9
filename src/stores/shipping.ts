import { createPersistedStore } from './createPersistedStore';

/** A shop usually ships with one carrier, so the last one used is preselected. */
export const useShippingStore = createPersistedStore<{ lastCarrierId: string | null }>({
  name: 'shipping',
  scope: 'user',
  initialState: { lastCarrierId: null },
});
