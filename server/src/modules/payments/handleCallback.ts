import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import type {
  CallbackResult,
  PaymentProvider,
  PaymentReference,
  PaymentState,
  ProviderResult,
} from '../../adapters/payment/PaymentProvider.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { idField } from '../../http/fields.ts';
import type { OrderContext } from '../orders/lockOrder.ts';
import { isPayableByCard } from '../orders/orderRules.ts';
import { reserveOrderStock } from '../orders/orderStock.ts';
import type { Order } from '../orders/tables.ts';
import {
  getPaymentProvider,
  isPaymentInProgress,
  RECONCILE_DELAY_MINUTES,
  toPaymentReference,
  updateAttempt,
  withLockedAttempt,
} from './paymentAttempts.ts';
import { recordCharge, recordFailure } from './recordPaymentResult.ts';
import { paymentAttempts, type PaymentAttempt, type PaymentFailureReason } from './tables.ts';

/** Reserves the stock again if it was released, or returns why the card must not be charged. */
async function prepareCharge(
  context: OrderContext,
  order: Order,
  callback: CallbackResult,
): Promise<PaymentFailureReason | null> {
  if (!callback.isAuthenticated) return callback.reason;
  if (!isPayableByCard(order) || (await isPaymentInProgress(context.transaction, order))) return 'order_not_payable';
  return (await reserveOrderStock(context, order)) ? null : 'cart_changed';
}

/**
 * Commits `authorizing` before the charge is requested. That status admits one callback per order to the charge, blocks
 * cancellation and expiry, and lets a sweep find the attempt if this process dies.
 */
async function claimAttempt(
  context: OrderContext,
  order: Order,
  attempt: PaymentAttempt,
  callback: CallbackResult,
): Promise<PaymentReference | null> {
  if (attempt.status !== 'awaiting_bank') return null;
  const reason = await prepareCharge(context, order, callback);
  if (reason) {
    await recordFailure(context, order, attempt, { reason });
    return null;
  }
  const reconcileAt = addMinutes(context.now, RECONCILE_DELAY_MINUTES);
  await updateAttempt(context.transaction, attempt.id, { status: 'authorizing', reconcileAt });
  return toPaymentReference(order, attempt);
}

async function chargeCard(provider: PaymentProvider, payment: PaymentReference): Promise<ProviderResult<PaymentState>> {
  const authorization = await provider.authorize(payment);
  if (authorization.outcome === 'declined') return authorization;
  const retrieval = await provider.retrieve(payment);
  if (retrieval.outcome === 'succeeded') return retrieval;
  // A signed reply to the charge is proof enough when the confirmation is unavailable.
  return authorization.outcome === 'succeeded' ? { ...authorization, state: 'charged' } : authorization;
}

async function findAttempt({ database }: ServerDependencies, callback: CallbackResult) {
  if (!idField.safeParse(callback.attemptId).success) return undefined;
  const [attempt] = await database.select().from(paymentAttempts).where(eq(paymentAttempts.id, callback.attemptId));
  return callback.isAuthenticated && callback.paymentId !== attempt?.providerPaymentId ? undefined : attempt;
}

export async function handleCallback(dependencies: ServerDependencies, fields: Record<string, string>): Promise<void> {
  const provider = getPaymentProvider(dependencies);
  const callback = provider.parseCallback(fields);
  const attempt = callback && (await findAttempt(dependencies, callback));
  if (!attempt) throw new ApiError(400, 'callback_invalid', 'The signature is invalid or no payment attempt matches');

  const payment = await withLockedAttempt(dependencies, attempt, (...locked) => claimAttempt(...locked, callback));
  if (!payment) return;

  const result = await chargeCard(provider, payment);
  await withLockedAttempt(dependencies, attempt, async (...locked) => {
    if (result.outcome === 'declined') return recordFailure(...locked, result);
    if (result.outcome === 'succeeded' && result.state === 'charged')
      return recordCharge(...locked, result.fraudStatus);
    if (result.outcome === 'succeeded' && result.state === 'failed') {
      return recordFailure(...locked, { reason: 'card_declined' });
    }
    dependencies.logger.warn({ attemptId: attempt.id }, 'charge result unknown; left for reconciliation');
  });
}
