import { buildVariant } from './products';

export function buildBoardPart(overrides = {}) {
  return {
    variantId: 'deck-800',
    productId: 'deck',
    slot: 'deck',
    title: 'Kilim Tahta',
    brand: 'Lodos',
    label: '8.0"',
    priceKurus: 245_000,
    previousPriceKurus: null,
    stock: 5,
    image: null,
    undersideImage: null,
    dimensions: buildVariant({ dimensions: { deckWidthMils: 8000 } }).dimensions,
    fit: { level: 'fits', reason: 'deck_standard' },
    ...overrides,
  };
}

export function buildTrucksPart(overrides = {}) {
  const fit = { level: 'fits', reason: 'axle_matches' };
  const names = { variantId: 'trucks-800', productId: 'trucks', title: '139 Truck', brand: 'Örs' };
  return buildBoardPart({ ...names, slot: 'trucks', priceKurus: 120_000, fit, ...overrides });
}

export function buildBolts(overrides = {}) {
  const part = buildBoardPart({ variantId: 'bolts-100', title: 'Vida Seti', label: '1"', priceKurus: 9000 });
  return { kind: 'bolts', minSizeMils: 875, part, isIncluded: true, ...overrides };
}

export function buildSetup({ parts = [], hardware = [], ...overrides } = {}) {
  const includedHardware = hardware.filter((item) => item.isIncluded).map((item) => item.part);
  const cartParts = [...parts, ...includedHardware].filter((part) => part.stock > 0);
  const totalKurus = cartParts.reduce((sum, part) => sum + part.priceKurus, 0);
  return {
    parts,
    hardware,
    unavailableVariantIds: [],
    cartVariantIds: cartParts.map((part) => part.variantId),
    totalKurus,
    earnedPoints: Math.floor(totalKurus / 1000),
    shareUrl: 'https://rampa.example/share/setup?variantIds=deck-800',
    ...overrides,
  };
}

export function buildSuggestion(overrides = {}) {
  const setup = buildSetup({ parts: [buildBoardPart(), buildTrucksPart()], hardware: [buildBolts()] });
  return { setup, terrain: 'mixed', isDeckIdeal: true, areWheelsIdeal: true, overBudgetKurus: 0, ...overrides };
}
