import { checkFit, getMinBoltLengthMils, getMinRiserHeightMils } from './fitRules.ts';
import { findLowest, SLOT_CATEGORIES, type CatalogPart } from './parts.ts';
import { SLOTS, type BoardPart, type Hardware, type Part, type Slot } from './schemas.ts';

export type Board = Partial<Record<Slot, Part>>;

/** Puts each part in the slot of its category. Of two parts for one slot, the later in `variantIds` is used. */
export function assembleBoard(variantIds: string[], parts: CatalogPart[]): Board {
  const board: Board = {};
  for (const variantId of variantIds) {
    const part = parts.find((candidate) => candidate.variantId === variantId);
    const slot = SLOTS.find((candidate) => SLOT_CATEGORIES[candidate] === part?.category);
    if (slot) board[slot] = part;
  }
  return board;
}

/** Returns `part` with the fit that it would have in `slot` of `board`. */
export function fitPart(board: Board, slot: Slot, part: Part): BoardPart {
  const { deck, trucks, wheels, grip }: Board = { ...board, [slot]: part };
  const fit = checkFit(slot, {
    deckWidthMils: deck?.dimensions.deckWidthMils,
    axleWidthMils: trucks?.dimensions.axleWidthMils,
    wheelDiameterMm: wheels?.dimensions.wheelDiameterMm,
    wheelHardnessA: wheels?.dimensions.wheelHardnessA,
    gripWidthMils: grip?.dimensions.gripWidthMils,
  });
  return { ...part, slot, fit };
}

function findSmallestPart(parts: Part[], dimension: 'boltLengthMils' | 'riserHeightMils', minSizeMils: number) {
  const getSizeMils = (part: Part) => part.dimensions[dimension] ?? 0;
  const sufficientParts = parts.filter((part) => getSizeMils(part) >= minSizeMils);
  return findLowest(sufficientParts, (part) => [getSizeMils(part), part.priceKurus]) ?? null;
}

type RequiredHardware = Omit<Hardware, 'isIncluded'>;

/** Trucks need bolts, and large wheels need risers. The bolts are long enough for the risers. */
export function selectHardware({ trucks, wheels }: Board, hardwareParts: Part[]): RequiredHardware[] {
  const hardware: RequiredHardware[] = [];
  const minRiserMils = getMinRiserHeightMils(wheels?.dimensions.wheelDiameterMm ?? 0);
  const risers = minRiserMils > 0 ? findSmallestPart(hardwareParts, 'riserHeightMils', minRiserMils) : null;

  if (trucks) {
    const minSizeMils = getMinBoltLengthMils(risers?.dimensions.riserHeightMils ?? minRiserMils);
    hardware.push({ kind: 'bolts', minSizeMils, part: findSmallestPart(hardwareParts, 'boltLengthMils', minSizeMils) });
  }
  if (minRiserMils > 0) hardware.push({ kind: 'risers', minSizeMils: minRiserMils, part: risers });
  return hardware;
}
