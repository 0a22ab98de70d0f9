export function buildCartLine(overrides = {}) {
  return {
    variantId: 'variant-1',
    productId: 'product-1',
    title: 'Lodos Kilim Tahta',
    variantLabel: '8.0"',
    unitPriceKurus: 90000,
    image: null,
    qty: 1,
    ...overrides,
  };
}

export function buildQuoteLine(overrides = {}) {
  return { ...buildCartLine(), lineTotalKurus: 90000, stock: 20, maxQty: 10, problem: null, ...overrides };
}

export function buildQuoteCoupon(overrides = {}) {
  return {
    id: 'coupon-1',
    kind: 'amount',
    amountKurus: 5000,
    code: 'RMP-7K2D',
    expiresAt: '2027-04-01T09:00:00.000Z',
    savingKurus: 5000,
    problem: null,
    ...overrides,
  };
}

/** The quote of one `buildCartLine()`: ₺900 plus ₺75 shipping. */
export function buildQuote(overrides = {}) {
  return {
    lines: [buildQuoteLine()],
    subtotalKurus: 90000,
    discountKurus: 0,
    shippingKurus: 7500,
    codFeeKurus: 0,
    totalKurus: 97500,
    isOrderable: true,
    earnedPoints: 90,
    freeShipping: { thresholdKurus: 150000, remainingKurus: 60000 },
    codFeeOptionKurus: 3000,
    coupons: [],
    appliedCouponId: null,
    couponProblem: null,
    ...overrides,
  };
}
