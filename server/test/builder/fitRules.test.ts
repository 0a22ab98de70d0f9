import { describe, expect, it } from 'vitest';
import { checkFit, getMinBoltLengthMils, getMinRiserHeightMils } from '../../src/modules/builder/fitRules.ts';
import { getDeckWidthRangeMils, getSpotTerrain } from '../../src/modules/builder/riderRules.ts';

describe('checkFit', () => {
  it.each([
    [7499, 'mismatch', 'axle_too_narrow'],
    [7500, 'warning', 'axle_slightly_narrow'],
    [7749, 'warning', 'axle_slightly_narrow'],
    [7750, 'fits', 'axle_matches'],
    [8250, 'fits', 'axle_matches'],
    [8251, 'warning', 'axle_slightly_wide'],
    [8500, 'warning', 'axle_slightly_wide'],
    [8501, 'mismatch', 'axle_too_wide'],
  ])('rates axleWidthMils %i on an 8000 deck as %s (%s)', (axleWidthMils, level, reason) => {
    expect(checkFit('trucks', { deckWidthMils: 8000, axleWidthMils })).toEqual({ level, reason });
  });

  it.each([
    [9000, 'fits', 'grip_covers_deck'],
    [9001, 'mismatch', 'grip_too_narrow'],
  ])('rates a 9000 grip on deckWidthMils %i as %s (%s)', (deckWidthMils, level, reason) => {
    expect(checkFit('grip', { deckWidthMils, gripWidthMils: 9000 })).toEqual({ level, reason });
  });

  it.each([
    [56, 87, 'fits', 'wheels_soft'],
    [56, 88, 'fits', 'wheels_medium'],
    [56, 98, 'fits', 'wheels_medium'],
    [56, 99, 'fits', 'wheels_hard'],
    [56, null, 'fits', 'wheels_clear_deck'],
    [57, 99, 'warning', 'wheels_need_risers'],
  ])('rates %i mm wheels of hardness %s as %s (%s)', (wheelDiameterMm, wheelHardnessA, level, reason) => {
    expect(checkFit('wheels', { wheelDiameterMm, wheelHardnessA })).toEqual({ level, reason });
  });

  it.each([
    [7749, 'deck_narrow'],
    [7750, 'deck_standard'],
    [8250, 'deck_standard'],
    [8251, 'deck_wide'],
  ])('describes deckWidthMils %i without other parts as %s', (deckWidthMils, reason) => {
    expect(checkFit('deck', { deckWidthMils })).toEqual({ level: 'fits', reason });
  });

  it("reports a deck's grip mismatch before its axle warning", () => {
    const fit = checkFit('deck', { deckWidthMils: 9125, axleWidthMils: 8750, gripWidthMils: 9000 });

    expect(fit).toEqual({ level: 'mismatch', reason: 'grip_too_narrow' });
  });

  it.each([
    ['trucks', { axleWidthMils: 8000 }, 'deck_not_chosen'],
    ['grip', { gripWidthMils: 9000 }, 'deck_not_chosen'],
    ['trucks', { deckWidthMils: null, axleWidthMils: 8000 }, 'dimension_missing'],
    ['trucks', { deckWidthMils: 8000, axleWidthMils: null }, 'dimension_missing'],
    ['deck', { deckWidthMils: null }, 'dimension_missing'],
    ['wheels', { wheelDiameterMm: null }, 'dimension_missing'],
  ])('rates %s with %o as unknown (%s)', (slot, board, reason) => {
    expect(checkFit(slot, board)).toEqual({ level: 'unknown', reason });
  });
});

it.each([
  [56, 0, 875],
  [57, 125, 1125],
  [59, 125, 1125],
  [60, 250, 1250],
])('requires for %i mm wheels a riser of %i mils and bolts of %i mils', (wheelDiameterMm, riserMils, boltMils) => {
  expect(getMinRiserHeightMils(wheelDiameterMm)).toBe(riserMils);
  expect(getMinBoltLengthMils(riserMils)).toBe(boltMils);
});

it.each([
  [29, 6500, 6750],
  [30, 7000, 7250],
  [34, 7000, 7250],
  [35, 7250, 7750],
  [38, 7250, 7750],
  [39, 7750, 8250],
  [42, 7750, 8250],
  [43, 8250, 8500],
])('maps shoeSize %i to decks of %i to %i mils', (shoeSize, minMils, maxMils) => {
  expect(getDeckWidthRangeMils(shoeSize)).toEqual([minMils, maxMils]);
});

it.each([
  ['park', 'rough', 'rough'],
  ['rail', 'medium', 'mixed'],
  ['park', 'smooth', 'park'],
  ['stair', 'smooth', 'street'],
  ['street', null, 'street'],
])('maps a %s spot with roughness %s to terrain %s', (type, roughness, terrain) => {
  expect(getSpotTerrain({ type, roughness })).toBe(terrain);
});
