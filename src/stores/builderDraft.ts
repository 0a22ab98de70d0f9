import type { Slot } from '../api/builder';
import type { Schemas } from '../api/client';
import { createPersistedStore } from './createPersistedStore';

export const SLOTS: Slot[] = ['deck', 'trucks', 'wheels', 'bearings', 'grip'];

export type BuilderStep = Slot | 'review';
export type Selection = Partial<Record<Slot, string>>;
type HardwareKind = Schemas['HardwareKind'];

interface BuilderDraft {
  /** The chosen variant id of each slot. */
  selection: Selection;
  omittedHardware: HardwareKind[];
  step: BuilderStep;
}

const EMPTY_DRAFT: BuilderDraft = { selection: {}, omittedHardware: [], step: 'deck' };

export const useBuilderDraftStore = createPersistedStore({
  name: 'builderDraft',
  scope: 'user',
  initialState: EMPTY_DRAFT,
});

/** The variant ids in assembly order, comma-separated. */
export const joinVariantIds = (selection: Selection) => SLOTS.flatMap((slot) => selection[slot] ?? []).join(',');

export function openStep(step: BuilderStep): void {
  useBuilderDraftStore.setState({ step });
}

/** Undefined empties the slot. */
export function selectPart(slot: Slot, variantId: string | undefined): void {
  useBuilderDraftStore.setState(({ selection }) => ({ selection: { ...selection, [slot]: variantId } }));
}

export function setHardwareIncluded(kind: HardwareKind, isIncluded: boolean): void {
  const otherKinds = useBuilderDraftStore.getState().omittedHardware.filter((omittedKind) => omittedKind !== kind);
  useBuilderDraftStore.setState({ omittedHardware: isIncluded ? otherKinds : [...otherKinds, kind] });
}

export function clearDraft(): void {
  useBuilderDraftStore.setState(EMPTY_DRAFT);
}

/** A single part opens on the first empty slot, to build around it; a larger set-up opens on its review. */
export function replaceDraft({ parts, hardware }: Schemas['Setup']): void {
  const selection: Selection = Object.fromEntries(parts.map((part) => [part.slot, part.variantId]));
  const firstEmptySlot = SLOTS.find((slot) => !selection[slot]);
  useBuilderDraftStore.setState({
    selection,
    omittedHardware: hardware.filter((item) => item.part && !item.isIncluded).map((item) => item.kind),
    step: parts.length === 1 && firstEmptySlot ? firstEmptySlot : 'review',
  });
}
