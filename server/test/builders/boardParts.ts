import { createTestVariant } from './catalog.ts';

const PART_DEFAULTS = {
  deck: { category: 'deck', title: 'Kilim Tahta', priceKurus: 200_000, deckWidthMils: 8000 },
  trucks: { category: 'trucks', title: '139 Truck', priceKurus: 120_000, axleWidthMils: 8000 },
  wheels: { category: 'wheels', title: 'Teknik Teker', priceKurus: 70_000, wheelDiameterMm: 52, wheelHardnessA: 99 },
  bearings: { category: 'bearings', title: 'ABEC 5 Rulman', priceKurus: 30_000 },
  grip: { category: 'griptape', title: 'Siyah Zımpara', priceKurus: 20_000, gripWidthMils: 9000 },
  bolts: { category: 'other', title: 'Vida Seti', priceKurus: 8000, boltLengthMils: 1000 },
  risers: { category: 'other', title: 'Yükseltici Ped', priceKurus: 10_000, riserHeightMils: 125 },
};

/** The price of the default deck, trucks, wheels, bearings, grip and bolts. */
export const STANDARD_BOARD_KURUS = 448_000;

/** Creates a one-variant product of `kind` that fits the other defaults, and returns the variant. */
export function createTestPart(server, kind, overrides = {}) {
  const { category, title, ...variant } = { ...PART_DEFAULTS[kind], ...overrides };
  return createTestVariant(server, variant, { category, title });
}

/** Creates one part of each kind except risers. `overrides` is keyed by kind. */
export async function createTestBoardParts(server, overrides = {}) {
  const parts = {};
  for (const kind of ['deck', 'trucks', 'wheels', 'bearings', 'grip', 'bolts']) {
    parts[kind] = await createTestPart(server, kind, overrides[kind]);
  }
  return parts;
}

export const joinIds = (...variants) => variants.map((variant) => variant.id).join(',');
