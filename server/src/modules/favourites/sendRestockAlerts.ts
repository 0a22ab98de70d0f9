import { eq, gt, inArray, and, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { idField } from '../../http/fields.ts';
import { defineJob, enqueueJob, type Sweep } from '../../jobs/defineJob.ts';
import { processRows } from '../../lib/processRows.ts';
import { products, variants } from '../catalog/tables.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { restockAlerts } from './tables.ts';

interface RestockedVariant {
  id: string;
  label: string;
  productId: string;
  title: string;
}

async function notifyWaitingUsers(transaction: Transaction, variant: RestockedVariant, now: Date): Promise<void> {
  const alerts = await transaction.delete(restockAlerts).where(eq(restockAlerts.variantId, variant.id)).returning();
  const name = `${variant.title} (${variant.label})`;
  const content = {
    title: { tr: 'Yeniden stokta', en: 'Back in stock' },
    body: { tr: `${name} yeniden satışta.`, en: `${name} is available again.` },
    deepLink: `rampa://products/${variant.productId}`,
  };
  await notifyUsers(transaction, { ...content, userIds: alerts.map((alert) => alert.userId), topic: 'products' }, now);
}

async function sendRestockAlerts({ database, clock, logger }: ServerDependencies, condition?: SQL): Promise<void> {
  const restockedVariants = await database
    .selectDistinct({ id: variants.id, label: variants.label, productId: products.id, title: products.title })
    .from(restockAlerts)
    .innerJoin(variants, eq(variants.id, restockAlerts.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(condition, gt(variants.stock, 0), variants.active, products.active));
  await processRows(logger, restockedVariants, (variant) =>
    database.transaction((transaction) => notifyWaitingUsers(transaction, variant, clock.now())),
  );
}

export const sendRestockAlertsJob = defineJob({
  name: 'sendRestockAlerts',
  payload: z.object({ variantIds: z.array(idField) }),
  run: ({ variantIds }, dependencies) => sendRestockAlerts(dependencies, inArray(restockAlerts.variantId, variantIds)),
});

/** Covers what no job reports: a product restocked while archived, and an alert that commits during a restock. */
export const sendDueRestockAlerts: Sweep = (dependencies) => sendRestockAlerts(dependencies);

/**
 * Call it in the transaction that raises these variants' stock from 0. The job reads the stock again, so stock that
 * the same transaction reserves for another order notifies no one.
 */
export async function enqueueRestockAlerts(executor: QueryExecutor, variantIds: string[]): Promise<void> {
  if (variantIds.length === 0) return;
  const [alert] = await executor
    .select()
    .from(restockAlerts)
    .where(inArray(restockAlerts.variantId, variantIds))
    .limit(1);
  if (alert) await enqueueJob(executor, sendRestockAlertsJob, { variantIds });
}
