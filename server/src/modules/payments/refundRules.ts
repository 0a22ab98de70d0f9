import type { RefundExtent } from '../../adapters/payment/PaymentProvider.ts';
import type { Order } from '../orders/tables.ts';
import type { Refund } from './tables.ts';

export const isAwaitingIban = ({ method, status, iban }: Refund) =>
  method === 'bank_transfer' && status === 'pending' && iban === null;

/** Whether the refund returns the payment of its order, as opposed to money that arrived in addition to it. */
export const isOrderPaymentRefund = ({ reason }: Refund) => reason === 'cancellation' || reason === 'return';

export function canRecordLateTransfer(order: Order, orderRefunds: Refund[]): boolean {
  return order.status === 'cancelled' && order.paymentMethod === 'transfer' && orderRefunds.length === 0;
}

interface RefundAmounts {
  chargedKurus: number;
  earlierRefundsKurus: number;
  amountKurus: number;
}

/**
 * Infers whether a refund with an unknown result took effect. The provider reports only the extent of all refunds of a
 * payment, which cannot tell one partial refund from two.
 */
export function inferRefundOutcome(
  extent: RefundExtent,
  { chargedKurus, earlierRefundsKurus, amountKurus }: RefundAmounts,
): 'applied' | 'not_applied' | 'unknown' {
  if (extent === 'total') return 'applied';
  if (extent === 'none' || earlierRefundsKurus + amountKurus === chargedKurus) return 'not_applied';
  return earlierRefundsKurus === 0 ? 'applied' : 'unknown';
}
