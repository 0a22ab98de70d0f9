import { and, eq, exists, gt, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { LOW_STOCK_THRESHOLD, products, variants } from '../catalog/tables.ts';
import { hasUnknownCharge } from '../orders/orderConditions.ts';
import { orders } from '../orders/tables.ts';
import { refunds } from '../payments/tables.ts';
import { returns } from '../returns/tables.ts';
import { loadShopSettings } from '../settings/loadShopSettings.ts';
import { spotReports, spots } from '../spots/tables.ts';
import type { Overview } from './schemas.ts';

const isPublishedVariant = and(
  eq(variants.productId, products.id),
  eq(variants.active, true),
  eq(products.active, true),
);

async function listSetupSteps({ database, paymentProvider }: ServerDependencies): Promise<Overview['setupSteps']> {
  const settings = await loadShopSettings(database);
  const [variantInStock] = await database
    .select({ id: variants.id })
    .from(variants)
    .innerJoin(products, isPublishedVariant)
    .where(gt(variants.stock, 0))
    .limit(1);
  return [
    { id: 'seller', isRequired: true, isDone: settings.seller !== null },
    { id: 'product', isRequired: true, isDone: variantInStock !== undefined },
    { id: 'bankAccount', isRequired: false, isDone: settings.bankAccount !== null },
    { id: 'cardPayment', isRequired: false, isDone: paymentProvider !== null },
  ];
}

async function countTasks(database: Database): Promise<Overview['taskCounts']> {
  const isAwaitedTransfer = and(eq(orders.status, 'pending_payment'), eq(orders.paymentMethod, 'transfer'));
  const isManualRefund = and(eq(refunds.status, 'pending'), eq(refunds.method, 'bank_transfer'));
  const lowStockVariants = database
    .select({ id: variants.id })
    .from(variants)
    .where(and(isPublishedVariant, lte(variants.stock, LOW_STOCK_THRESHOLD)));
  return {
    ordersToShip: await database.$count(orders, eq(orders.status, 'preparing')),
    awaitedTransfers: await database.$count(orders, isAwaitedTransfer),
    unknownCharges: await database.$count(orders, and(eq(orders.status, 'pending_payment'), hasUnknownCharge)),
    requestedReturns: await database.$count(returns, eq(returns.status, 'requested')),
    failedRefunds: await database.$count(refunds, eq(refunds.status, 'failed')),
    manualRefunds: await database.$count(refunds, isManualRefund),
    pendingSpots: await database.$count(spots, eq(spots.status, 'pending')),
    spotReports: await database.$count(spotReports),
    lowStockProducts: await database.$count(products, exists(lowStockVariants)),
  };
}

export async function loadOverview(dependencies: ServerDependencies): Promise<Overview> {
  const [setupSteps, taskCounts] = await Promise.all([listSetupSteps(dependencies), countTasks(dependencies.database)]);
  return { setupSteps, taskCounts };
}
