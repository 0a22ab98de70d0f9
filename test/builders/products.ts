const NO_DIMENSIONS = {
  deckWidthMils: null,
  axleWidthMils: null,
  gripWidthMils: null,
  boltLengthMils: null,
  riserHeightMils: null,
  wheelDiameterMm: null,
  wheelHardnessA: null,
};

export function buildProductSummary(overrides = {}) {
  return {
    id: 'product-1',
    title: 'İznik Lale Tahta',
    brand: 'Lodos',
    category: 'deck',
    image: null,
    priceKurus: 245_000,
    previousPriceKurus: null,
    hasPriceRange: false,
    stock: 12,
    isNew: false,
    ...overrides,
  };
}

export function buildVariant({ dimensions = {}, ...overrides } = {}) {
  return {
    id: 'variant-1',
    label: '8.25"',
    priceKurus: 245_000,
    previousPriceKurus: null,
    stock: 7,
    earnedPoints: 245,
    hasFreeShipping: true,
    dimensions: { ...NO_DIMENSIONS, ...dimensions },
    ...overrides,
  };
}

export function buildProductDetail(overrides = {}) {
  const { id, title, brand, category } = buildProductSummary();
  return {
    id,
    title,
    brand,
    category,
    description: 'Yedi kat akçaağaç.',
    images: [],
    variants: [buildVariant()],
    sale: null,
    shareUrl: `https://rampa.test/share/products/${id}`,
    ...overrides,
  };
}
