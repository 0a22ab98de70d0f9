const REQUIRED_STEP_IDS = ['seller', 'product'];
const STEP_IDS = [...REQUIRED_STEP_IDS, 'bankAccount', 'cardPayment'];

export function buildOverview({ missingStepIds = [], ...taskCounts } = {}) {
  return {
    setupSteps: STEP_IDS.map((id) => ({
      id,
      isRequired: REQUIRED_STEP_IDS.includes(id),
      isDone: !missingStepIds.includes(id),
    })),
    taskCounts: {
      ordersToShip: 0,
      awaitedTransfers: 0,
      unknownCharges: 0,
      requestedReturns: 0,
      failedRefunds: 0,
      manualRefunds: 0,
      pendingSpots: 0,
      spotReports: 0,
      lowStockProducts: 0,
      ...taskCounts,
    },
  };
}

/** Each non-zero entry of `dailySalesKurus` is one order; the first day is 1 January. */
export function buildSalesReport(dailySalesKurus = [0, 0, 0, 0, 0, 0, 0], bestSellers = []) {
  const days = dailySalesKurus.map((salesKurus, index) => ({
    date: `2027-01-${String(index + 1).padStart(2, '0')}`,
    salesKurus,
    orderCount: Math.sign(salesKurus),
  }));
  const salesKurus = dailySalesKurus.reduce((sum, amount) => sum + amount);
  const orderCount = dailySalesKurus.filter(Boolean).length;
  return { salesKurus, orderCount, averageOrderKurus: orderCount && salesKurus / orderCount, days, bestSellers };
}
