import { addMinutes } from 'date-fns/addMinutes';
import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { PaymentProvider, ProviderResult, RefundRequest } from '../../adapters/payment/PaymentProvider.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { defineJob, type Sweep } from '../../jobs/defineJob.ts';
import { processRows } from '../../lib/processRows.ts';
import { SYSTEM_ACTOR, type OrderContext } from '../orders/lockOrder.ts';
import type { Order } from '../orders/tables.ts';
import { getPaymentProvider, loadAttempt, toPaymentReference } from './paymentAttempts.ts';
import {
  listRefunds,
  recordRefundFailure,
  recordRefundSuccess,
  updateRefund,
  withLockedRefund,
} from './recordRefundResult.ts';
import { inferRefundOutcome } from './refundRules.ts';
import { refunds, type Refund } from './tables.ts';

const BATCH_SIZE = 15;
/** Covers the provider calls of one run, and gives the provider's report time to show their effect. */
const RECONCILE_DELAY_MINUTES = 10;
const RESULT_UNKNOWN_CODE = 'result_unknown';

interface ClaimedRefund extends RefundRequest {
  wasSubmitted: boolean;
  chargedKurus: number;
  earlierRefundsKurus: number;
}

/** Commits `submitted` before any provider call. One refund of a charge is submitted at a time. */
async function claimRefund(
  { transaction, now }: OrderContext,
  order: Order,
  refund: Refund,
): Promise<ClaimedRefund | null> {
  if (!refund.paymentAttemptId || !refund.processAt) return null;
  if (refund.status === 'submitted' && refund.processAt > now) return null;
  const orderRefunds = await listRefunds(transaction, order.id);
  const otherRefunds = orderRefunds.filter(
    ({ id, paymentAttemptId }) => id !== refund.id && paymentAttemptId === refund.paymentAttemptId,
  );
  const processAt = addMinutes(now, RECONCILE_DELAY_MINUTES);
  if (otherRefunds.some(({ status }) => status === 'submitted')) {
    await updateRefund(transaction, refund.id, { processAt });
    return null;
  }

  await updateRefund(transaction, refund.id, { status: 'submitted', processAt });
  const { paymentId } = toPaymentReference(order, await loadAttempt(transaction, refund.paymentAttemptId));
  return {
    refundId: refund.id,
    paymentId,
    amountKurus: refund.amountKurus,
    wasSubmitted: refund.status === 'submitted',
    chargedKurus: order.totalKurus,
    earlierRefundsKurus: otherRefunds.reduce(
      (sum, other) => sum + (other.status === 'succeeded' ? other.amountKurus : 0),
      0,
    ),
  };
}

async function submitRefund(provider: PaymentProvider, refund: ClaimedRefund): Promise<ProviderResult> {
  if (refund.amountKurus < refund.chargedKurus) return provider.refund(refund);

  // A cancel leaves no entry on the card's statement, but is possible on the day of the charge only.
  const cancellation = await provider.cancel(refund);
  if (cancellation.outcome !== 'declined') return cancellation;
  const result = await provider.refund(refund);
  if (result.outcome !== 'declined') return result;
  // The provider also declines a payment that it, or staff in its panel, has already refunded.
  const report = await provider.retrieveRefundExtent(refund.paymentId);
  return report.outcome === 'succeeded' && report.extent === 'total' ? report : result;
}

/** Submits the refund again only when the provider's report proves that the earlier request had no effect. */
async function reconcileRefund(provider: PaymentProvider, refund: ClaimedRefund): Promise<ProviderResult> {
  const report = await provider.retrieveRefundExtent(refund.paymentId);
  if (report.outcome === 'indeterminate') return report;
  const isRateLimited = report.outcome === 'declined' && report.reason === 'bank_unreachable';
  if (isRateLimited) return { outcome: 'indeterminate' };

  const outcome = report.outcome === 'succeeded' ? inferRefundOutcome(report.extent, refund) : 'unknown';
  if (outcome === 'applied') return { outcome: 'succeeded' };
  if (outcome === 'not_applied') return submitRefund(provider, refund);
  return { outcome: 'declined', reason: 'merchant_error', errorCode: RESULT_UNKNOWN_CODE };
}

async function processCardRefund(dependencies: ServerDependencies, refund: Refund): Promise<void> {
  const provider = getPaymentProvider(dependencies);
  const claim = await withLockedRefund(dependencies, refund, SYSTEM_ACTOR, claimRefund);
  if (!claim) return;
  const result = await (claim.wasSubmitted ? reconcileRefund(provider, claim) : submitRefund(provider, claim));
  await withLockedRefund(dependencies, refund, SYSTEM_ACTOR, async (...locked) => {
    if (result.outcome === 'succeeded') return recordRefundSuccess(...locked);
    if (result.outcome === 'declined') return recordRefundFailure(...locked, result.errorCode);
    dependencies.logger.warn({ refundId: refund.id }, 'refund result unknown; left for reconciliation');
  });
}

export const processCardRefundJob = defineJob({
  name: 'processCardRefund',
  payload: z.object({ refundId: z.string() }),
  // The sweep takes over any refund that this job leaves open.
  maxAttemptCount: 1,
  async run({ refundId }, dependencies) {
    const [refund] = await dependencies.database.select().from(refunds).where(eq(refunds.id, refundId));
    if (refund) await processCardRefund(dependencies, refund);
  },
});

export const processDueRefunds: Sweep = async (dependencies) => {
  if (!dependencies.paymentProvider) return;
  const dueRefunds = await dependencies.database
    .select()
    .from(refunds)
    .where(lte(refunds.processAt, dependencies.clock.now()))
    .orderBy(refunds.processAt)
    .limit(BATCH_SIZE);
  await processRows(dependencies.logger, dueRefunds, (refund) => processCardRefund(dependencies, refund), BATCH_SIZE);
};
