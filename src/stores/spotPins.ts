import type { Schemas } from '../api/client';
import { createPersistedStore } from './createPersistedStore';

/** Stored apart from the query cache: 10,000 pins take about 1 MB, and Android limits a storage row to 2 MB. */
export const useStoredPinsStore = createPersistedStore<{ pins?: Schemas['SpotPinTuple'][] }>({
  name: 'spotPins',
  scope: 'user',
  initialState: {},
});
