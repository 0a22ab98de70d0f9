import type { Fit, Slot } from './schemas.ts';

/** The dimensions that decide a fit. One mil is a thousandth of an inch. */
interface BoardDimensions {
  deckWidthMils?: number | null;
  axleWidthMils?: number | null;
  wheelDiameterMm?: number | null;
  wheelHardnessA?: number | null;
  gripWidthMils?: number | null;
}

const MAX_FITTING_AXLE_OFFSET_MILS = 250;
const MAX_TOLERABLE_AXLE_OFFSET_MILS = 500;
const MAX_SOFT_WHEEL_HARDNESS_A = 87;
const MAX_MEDIUM_WHEEL_HARDNESS_A = 98;

const DIMENSION_MISSING: Fit = { level: 'unknown', reason: 'dimension_missing' };
const DECK_NOT_CHOSEN: Fit = { level: 'unknown', reason: 'deck_not_chosen' };

function checkAxleFit(deckWidthMils: number, axleWidthMils: number): Fit {
  const offsetMils = Math.abs(axleWidthMils - deckWidthMils);
  const isWider = axleWidthMils > deckWidthMils;
  if (offsetMils <= MAX_FITTING_AXLE_OFFSET_MILS) return { level: 'fits', reason: 'axle_matches' };
  if (offsetMils <= MAX_TOLERABLE_AXLE_OFFSET_MILS) {
    return { level: 'warning', reason: isWider ? 'axle_slightly_wide' : 'axle_slightly_narrow' };
  }
  return { level: 'mismatch', reason: isWider ? 'axle_too_wide' : 'axle_too_narrow' };
}

function checkGripFit(deckWidthMils: number, gripWidthMils: number): Fit {
  return gripWidthMils >= deckWidthMils
    ? { level: 'fits', reason: 'grip_covers_deck' }
    : { level: 'mismatch', reason: 'grip_too_narrow' };
}

/** The riser height that keeps a wheel from touching the deck in a turn; 0 when it needs none. */
export function getMinRiserHeightMils(wheelDiameterMm: number): number {
  if (wheelDiameterMm >= 60) return 250;
  if (wheelDiameterMm >= 57) return 125;
  return 0;
}

export function getMinBoltLengthMils(riserHeightMils: number): number {
  return riserHeightMils === 0 ? 875 : 1000 + riserHeightMils;
}

function describeDeckWidth(deckWidthMils: number): Fit {
  if (deckWidthMils < 7750) return { level: 'fits', reason: 'deck_narrow' };
  return { level: 'fits', reason: deckWidthMils > 8250 ? 'deck_wide' : 'deck_standard' };
}

/** Reports the worst conflict with the trucks and grip; without one, describes the width. */
function checkDeck({ deckWidthMils, axleWidthMils, gripWidthMils }: BoardDimensions): Fit {
  if (!deckWidthMils) return DIMENSION_MISSING;
  const fits = [
    axleWidthMils ? checkAxleFit(deckWidthMils, axleWidthMils) : undefined,
    gripWidthMils ? checkGripFit(deckWidthMils, gripWidthMils) : undefined,
  ];
  return (
    fits.find((fit) => fit?.level === 'mismatch') ??
    fits.find((fit) => fit?.level === 'warning') ??
    describeDeckWidth(deckWidthMils)
  );
}

function checkAgainstDeck(
  deckWidthMils: number | null | undefined,
  partWidthMils: number | null | undefined,
  checkWidths: (deckWidthMils: number, partWidthMils: number) => Fit,
): Fit {
  if (!partWidthMils || deckWidthMils === null) return DIMENSION_MISSING;
  return deckWidthMils === undefined ? DECK_NOT_CHOSEN : checkWidths(deckWidthMils, partWidthMils);
}

function checkWheels({ wheelDiameterMm, wheelHardnessA }: BoardDimensions): Fit {
  if (!wheelDiameterMm) return DIMENSION_MISSING;
  if (getMinRiserHeightMils(wheelDiameterMm) > 0) return { level: 'warning', reason: 'wheels_need_risers' };
  if (!wheelHardnessA) return { level: 'fits', reason: 'wheels_clear_deck' };
  if (wheelHardnessA <= MAX_SOFT_WHEEL_HARDNESS_A) return { level: 'fits', reason: 'wheels_soft' };
  return { level: 'fits', reason: wheelHardnessA <= MAX_MEDIUM_WHEEL_HARDNESS_A ? 'wheels_medium' : 'wheels_hard' };
}

/** How the part in `slot` fits the rest. In `board`, undefined means no part is chosen; null, that it has no value. */
export function checkFit(slot: Slot, board: BoardDimensions): Fit {
  switch (slot) {
    case 'deck':
      return checkDeck(board);
    case 'trucks':
      return checkAgainstDeck(board.deckWidthMils, board.axleWidthMils, checkAxleFit);
    case 'wheels':
      return checkWheels(board);
    case 'bearings':
      return { level: 'fits', reason: 'bearings_standard' };
    case 'grip':
      return checkAgainstDeck(board.deckWidthMils, board.gripWidthMils, checkGripFit);
  }
}
