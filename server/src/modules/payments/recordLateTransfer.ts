import type { ServerDependencies } from '../../dependencies.ts';
import { formatKurus } from '../../lib/money.ts';
import { withLockedOrder } from '../orders/lockOrder.ts';
import { createStaleOrderError } from '../orders/orderErrors.ts';
import { notifyOwner } from '../orders/orderNotifications.ts';
import { recordOrderEvent } from '../orders/recordOrderEvent.ts';
import { listRefunds } from './recordRefundResult.ts';
import { canRecordLateTransfer } from './refundRules.ts';
import { refunds } from './tables.ts';

/** Turns a transfer for a cancelled order into a refund. The order stays unpaid, and `amountKurus` need not be its total. */
export async function recordLateTransfer(
  dependencies: ServerDependencies,
  staffId: string,
  orderId: string,
  amountKurus: number,
): Promise<void> {
  await withLockedOrder(dependencies, orderId, { role: 'staff', userId: staffId }, async (context, order) => {
    const { transaction, now } = context;
    if (!canRecordLateTransfer(order, await listRefunds(transaction, orderId))) {
      throw createStaleOrderError(order, 'recording a late transfer');
    }
    await transaction
      .insert(refunds)
      .values({ orderId, method: 'bank_transfer', reason: 'late_transfer', amountKurus, createdAt: now });
    await recordOrderEvent(context, order, 'late_transfer_recorded');
    const amount = formatKurus(amountKurus);
    await notifyOwner(context, order, {
      title: { tr: 'Havaleni geri göndereceğiz', en: "We'll send your transfer back" },
      body: {
        tr: `İptal edilen ${order.reference} için ${amount} bize ulaştı. Geri gönderebilmemiz için IBAN'ını ekle.`,
        en: `We received ${amount} for ${order.reference}, which is cancelled. Add your IBAN so that we can return it.`,
      },
    });
  });
}
