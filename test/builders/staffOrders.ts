import { buildOrder } from './orders';
import { CARRIER } from './settings';

export const CARRIERS = [CARRIER, { ...CARRIER, id: 'ptt', name: 'PTT Kargo', isActive: false }];

/** A paid card order that is ready to ship. It also serves as a card of the board. */
export function buildStaffOrder(overrides = {}) {
  const order = buildOrder({ status: 'preparing', paymentMethod: 'card', paymentStatus: 'paid' });
  return {
    ...order,
    customerName: order.addressSnapshot.fullName,
    isUnderFraudReview: false,
    hasOpenReturn: false,
    hasOpenRefund: false,
    hasUnknownCharge: false,
    unknownCharge: null,
    canRecordLateTransfer: false,
    refundableKurus: order.totalKurus,
    allowedActions: ['ship', 'cancel'],
    timeline: order.timeline.map((event) => ({ ...event, actorRole: 'shopper', actorName: null })),
    ...overrides,
  };
}

export function buildStaffRefund(overrides = {}) {
  return {
    id: 'refund-1',
    method: 'bank_transfer',
    reason: 'cancellation',
    status: 'pending',
    amountKurus: 107_500,
    iban: 'TR330006100519786457841326',
    failureCode: null,
    createdAt: '2027-01-08T11:00:00.000Z',
    completedAt: null,
    ...overrides,
  };
}
