export function buildPointsSummary(balance, overrides = {}) {
  const buildReward = (kind, costPoints, amountKurus) => ({
    kind,
    costPoints,
    amountKurus,
    missingPoints: Math.max(0, costPoints - balance),
    validityDays: 90,
  });
  const rewards = [buildReward('free_shipping', 300, null), buildReward('amount', 500, 5000)];
  return { balance, pendingPoints: 0, kurusPerPoint: 1000, rewards, coupons: [], ...overrides };
}

export function buildPointsEntry(overrides = {}) {
  return {
    id: 'entry-1',
    delta: 245,
    reason: 'order',
    orderId: 'order-1',
    orderReference: 'RP-10311',
    couponKind: null,
    createdAt: '2026-12-21T09:00:00.000Z',
    ...overrides,
  };
}
