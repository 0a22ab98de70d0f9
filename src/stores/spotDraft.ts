import type { Spot } from '../api/spots';
import type { Position } from '../lib/geography';
import type { PhotoItem } from '../lib/photoItems';
import { createPersistedStore } from './createPersistedStore';

export interface SpotFormValues {
  photos: PhotoItem[];
  name: string;
  type: Spot['type'] | null;
  position: Position | null;
  description: string;
  roughness: Spot['roughness'];
  surfaceNotes: string;
}

interface SpotDraft {
  values: SpotFormValues;
  /** Stored with the draft, so that sending it again after a lost response creates no second spot. */
  idempotencyKey: string;
}

export const useSpotDraftStore = createPersistedStore<{ draft: SpotDraft | null }>({
  name: 'spotDraft',
  scope: 'user',
  initialState: { draft: null },
});

export function saveSpotDraft(draft: SpotDraft): void {
  useSpotDraftStore.setState({ draft });
}

export function clearSpotDraft(): void {
  useSpotDraftStore.setState({ draft: null });
}
