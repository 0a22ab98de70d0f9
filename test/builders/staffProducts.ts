import { buildVariant } from './products';

export function buildStaffVariant(overrides = {}) {
  return {
    id: 'variant-1',
    label: '8.25"',
    priceKurus: 129_990,
    currentPriceKurus: 129_990,
    salePriceKurus: null,
    lowestRecentPriceKurus: 129_990,
    stock: 10,
    dimensions: buildVariant({ dimensions: { deckWidthMils: 8250 } }).dimensions,
    ...overrides,
  };
}

export function buildStaffProduct(overrides = {}) {
  return {
    id: 'product-1',
    title: 'Kilim Tahta',
    brand: 'Lodos',
    category: 'deck',
    description: '',
    active: true,
    status: 'published',
    images: [],
    undersideImage: null,
    variants: [buildStaffVariant()],
    sale: null,
    ...overrides,
  };
}

export function buildStaffProductSummary(overrides = {}) {
  const { id, title, brand, category, status } = buildStaffProduct();
  const figures = {
    priceKurus: 129_990,
    stock: 10,
    variantCount: 1,
    hasLowStock: false,
    hasSale: false,
    isSaleRunning: false,
  };
  return { id, title, brand, category, status, image: null, ...figures, ...overrides };
}
