import { and, eq, notExists } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/database.ts';
import { enqueueJob } from '../../jobs/defineJob.ts';
import type { OrderContext } from '../orders/lockOrder.ts';
import { notifyOwner } from '../orders/orderNotifications.ts';
import type { Order } from '../orders/tables.ts';
import { processCardRefundJob } from './processCardRefunds.ts';
import { paymentAttempts, refunds, type Refund } from './tables.ts';

type NewRefund = Pick<Refund, 'reason' | 'amountKurus'> & Partial<Pick<Refund, 'iban' | 'paymentAttemptId'>>;

/** The charge that paid the order, as opposed to a duplicate one. */
async function findPayingAttemptId(transaction: Transaction, orderId: string): Promise<string> {
  const duplicateRefund = transaction
    .select()
    .from(refunds)
    .where(
      and(
        eq(refunds.orderId, orderId),
        eq(refunds.paymentAttemptId, paymentAttempts.id),
        eq(refunds.reason, 'duplicate_payment'),
      ),
    );
  const rows = await transaction
    .select({ id: paymentAttempts.id })
    .from(paymentAttempts)
    .where(
      and(eq(paymentAttempts.orderId, orderId), eq(paymentAttempts.status, 'succeeded'), notExists(duplicateRefund)),
    );
  return getFirstRow(rows).id;
}

/** Records money owed: a job refunds a card, and staff refund a transfer or cash. An unpaid order is owed nothing. */
export async function createRefund(context: OrderContext, order: Order, { iban, ...refund }: NewRefund): Promise<void> {
  const { transaction, now } = context;
  if (!order.paidAt || refund.amountKurus === 0) return;
  const columns = { ...refund, orderId: order.id, createdAt: now };

  if (order.paymentMethod === 'card') {
    const paymentAttemptId = refund.paymentAttemptId ?? (await findPayingAttemptId(transaction, order.id));
    const rows = await transaction
      .insert(refunds)
      .values({ ...columns, method: 'card', paymentAttemptId, processAt: now })
      .returning({ refundId: refunds.id });
    await enqueueJob(transaction, processCardRefundJob, getFirstRow(rows));
    return;
  }

  await transaction.insert(refunds).values({ ...columns, method: 'bank_transfer', iban });
  if (iban) return;
  await notifyOwner(context, order, {
    title: { tr: 'İade için IBAN gerekiyor', en: 'We need your IBAN for a refund' },
    body: {
      tr: `${order.reference} için paranı göndereceğimiz hesabı ekle.`,
      en: `Add the account that should receive the refund for ${order.reference}.`,
    },
  });
}
