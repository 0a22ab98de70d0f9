import { and, eq } from 'drizzle-orm';
import type { PaymentProvider, PaymentReference } from '../../adapters/payment/PaymentProvider.ts';
import { getFirstRow, type QueryExecutor } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { SYSTEM_ACTOR, withLockedOrder, type OrderContext } from '../orders/lockOrder.ts';
import { createMethodUnavailableError } from '../orders/orderErrors.ts';
import type { Order } from '../orders/tables.ts';
import { paymentAttempts, type PaymentAttempt } from './tables.ts';

/** Longer than a charge and its retrieval take together, so a sweep never acts on a call that is still in flight. */
export const RECONCILE_DELAY_MINUTES = 2;

export function getPaymentProvider({ paymentProvider }: ServerDependencies): PaymentProvider {
  if (!paymentProvider) throw createMethodUnavailableError('card');
  return paymentProvider;
}

/** The charge has had no result for long enough that staff were asked to look it up in the provider's panel. */
export const isUnknownCharge = ({ status, isReportedToStaff }: PaymentAttempt) =>
  status === 'authorizing' && isReportedToStaff;

export async function isPaymentInProgress(executor: QueryExecutor, order: Order): Promise<boolean> {
  const isAuthorizing = and(eq(paymentAttempts.orderId, order.id), eq(paymentAttempts.status, 'authorizing'));
  return (await executor.$count(paymentAttempts, isAuthorizing)) > 0;
}

export async function assertNoPaymentInProgress(executor: QueryExecutor, order: Order): Promise<void> {
  if (!(await isPaymentInProgress(executor, order))) return;
  const message = `Order ${order.id} has a charge whose result is not known yet`;
  throw new ApiError(409, 'payment_in_progress', message, { orderId: order.id });
}

export async function updateAttempt(executor: QueryExecutor, attemptId: string, columns: Partial<PaymentAttempt>) {
  await executor.update(paymentAttempts).set(columns).where(eq(paymentAttempts.id, attemptId));
}

export async function loadAttempt(executor: QueryExecutor, attemptId: string): Promise<PaymentAttempt> {
  return getFirstRow(await executor.select().from(paymentAttempts).where(eq(paymentAttempts.id, attemptId)));
}

/** Runs `change` on the attempt's current row, under the lock of its order. */
export function withLockedAttempt<Result>(
  dependencies: ServerDependencies,
  { id, orderId }: Pick<PaymentAttempt, 'id' | 'orderId'>,
  change: (context: OrderContext, order: Order, attempt: PaymentAttempt) => Promise<Result>,
): Promise<Result> {
  return withLockedOrder(dependencies, orderId, SYSTEM_ACTOR, async (context, order) =>
    change(context, order, await loadAttempt(context.transaction, id)),
  );
}

export function toPaymentReference(order: Order, attempt: PaymentAttempt): PaymentReference {
  if (!attempt.providerPaymentId) throw new Error(`Payment attempt ${attempt.id} has no providerPaymentId`);
  return {
    attemptId: attempt.id,
    paymentId: attempt.providerPaymentId,
    orderReference: order.reference,
    amountKurus: order.totalKurus,
  };
}
