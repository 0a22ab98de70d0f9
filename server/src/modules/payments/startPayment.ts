import type { PaymentRequest } from '../../adapters/payment/PaymentProvider.ts';
import { getFirstRow } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { withLockedOrder, type OrderContext } from '../orders/lockOrder.ts';
import { createCartChangedError, createStaleOrderError } from '../orders/orderErrors.ts';
import { isPayableByCard } from '../orders/orderRules.ts';
import { findUnreservableLines, listOrderLines } from '../orders/orderStock.ts';
import type { Order, OrderLine } from '../orders/tables.ts';
import type { User } from '../users/tables.ts';
import { assertNoPaymentInProgress, getPaymentProvider, updateAttempt, withLockedAttempt } from './paymentAttempts.ts';
import { buildCallbackUrl, CALLBACK_PATH, RESULT_PATH } from './paymentPages.ts';
import { recordFailure } from './recordPaymentResult.ts';
import type { CardPayment, PaymentChallenge } from './schemas.ts';
import { paymentAttempts } from './tables.ts';

/** Keeps one account from using the shop to test stolen cards. */
const MAX_ATTEMPTS_PER_HOUR = 20;

async function createAttempt(context: OrderContext, order: Order) {
  const { transaction, now } = context;
  if (!isPayableByCard(order)) throw createStaleOrderError(order, 'pay');
  await assertNoPaymentInProgress(transaction, order);
  const changedLines = await findUnreservableLines(context, order);
  if (changedLines.length > 0) throw createCartChangedError(changedLines);
  const attempt = getFirstRow(
    await transaction
      .insert(paymentAttempts)
      .values({ orderId: order.id, status: 'awaiting_bank', createdAt: now })
      .returning(),
  );
  return { order, attempt, lines: await listOrderLines(transaction, order.id) };
}

function listBasketItems(order: Order, lines: OrderLine[]): PaymentRequest['items'] {
  const items = lines.map((line) => ({
    id: line.variantId,
    name: `${line.titleSnapshot} (${line.variantLabel})`,
    priceKurus: line.unitPriceKurus * line.qty,
  }));
  return order.shippingKurus > 0
    ? [...items, { id: 'shipping', name: 'Kargo', priceKurus: order.shippingKurus }]
    : items;
}

/** Starts 3D Secure for a new attempt. The card fields go to the provider and nowhere else. */
export async function startPayment(
  dependencies: ServerDependencies,
  user: User,
  orderId: string,
  { email: enteredEmail, ...card }: CardPayment,
  ip: string,
): Promise<PaymentChallenge> {
  const provider = getPaymentProvider(dependencies);
  const email = enteredEmail ?? user.email;
  if (!email) throw new ApiError(400, 'email_required', 'email is required because the user has none');
  await consumeRateLimit(dependencies, {
    name: 'payment_attempts',
    subject: user.id,
    maxCount: MAX_ATTEMPTS_PER_HOUR,
    windowSeconds: 3600,
  });

  const actor = { role: 'shopper', userId: user.id } as const;
  const { order, attempt, lines } = await withLockedOrder(dependencies, orderId, actor, createAttempt);
  const { fullName, phone, line, district, city } = order.addressSnapshot;
  const result = await provider.initialize({
    attemptId: attempt.id,
    orderReference: order.reference,
    amountKurus: order.totalKurus,
    items: listBasketItems(order, lines),
    buyer: { id: user.id, fullName, email, phone, ip, city, address: `${line}, ${district}` },
    card,
    callbackUrl: buildCallbackUrl(dependencies.config.publicUrl, user.language),
  });

  if (result.outcome !== 'succeeded') {
    const failure = result.outcome === 'declined' ? result : ({ reason: 'bank_unreachable' } as const);
    await withLockedAttempt(dependencies, attempt, (...locked) => recordFailure(...locked, failure));
    throw new ApiError(402, 'payment_failed', `3D Secure did not start: ${failure.reason}`, { reason: failure.reason });
  }
  await updateAttempt(dependencies.database, attempt.id, { providerPaymentId: result.paymentId });
  return { attemptId: attempt.id, html: result.html, callbackPath: CALLBACK_PATH, resultPath: RESULT_PATH };
}
