import { isUnknownCharge } from '../payments/paymentAttempts.ts';
import { canRecordLateTransfer, isAwaitingIban } from '../payments/refundRules.ts';
import { calculateKeptPoints, calculateReturn, getReturnableQty, listKeptLines } from '../returns/calculateReturn.ts';
import { buildTrackingUrl } from '../settings/carriers.ts';
import type { OrderLineWithImage, OrderRecord } from './loadOrderRecord.ts';
import {
  canTransition,
  getPaymentDeadline,
  getReturnDeadline,
  isPayableByCard,
  isWithinReturnWindow,
  listStaffActions,
} from './orderRules.ts';
import type { OrderDetail, OrderSummary } from './schemas.ts';
import type { StaffOrderDetail } from './staffSchemas.ts';
import { STAFF_ONLY_EVENT_TYPES, type Order, type OrderEvent } from './tables.ts';

const SUMMARY_IMAGE_COUNT = 3;

const isShownToShopper = (event: OrderEvent) => !STAFF_ONLY_EVENT_TYPES.some((type) => type === event.type);

export function toOrderSummary(order: Order, lines: OrderLineWithImage[]): OrderSummary {
  return {
    ...order,
    itemCount: lines.reduce((sum, line) => sum + line.qty, 0),
    firstLineTitle: lines[0]?.titleSnapshot ?? '',
    images: lines.slice(0, SUMMARY_IMAGE_COUNT).flatMap((line) => line.image ?? []),
    paymentDeadline: getPaymentDeadline(order),
  };
}

function listShopperActions(record: OrderRecord, now: Date): OrderDetail['allowedActions'] {
  const { order, lines, returns, refunds, lastPayment } = record;
  const isPaymentInProgress = lastPayment?.status === 'authorizing';
  const actions: OrderDetail['allowedActions'] = [];
  if (isPayableByCard(order) && !isPaymentInProgress) actions.push('pay');
  if (canTransition(order, 'cancelled') && !isPaymentInProgress) actions.push('cancel');
  if (isWithinReturnWindow(order, now) && lines.some((line) => getReturnableQty(line, returns) > 0)) {
    actions.push('request_return');
  }
  if (refunds.some(isAwaitingIban)) actions.push('provide_iban');
  return actions;
}

export function toOrderDetail(record: OrderRecord, now: Date): OrderDetail {
  const { order, lines, returns, settings } = record;
  const carrier = settings.carriers.find(({ id }) => id === order.carrier);
  const isTransferAwaited = order.status === 'pending_payment' && order.paymentMethod === 'transfer';
  return {
    ...order,
    ...toOrderSummary(order, lines),
    lines: lines.map((line) => ({
      ...line,
      lineTotalKurus: line.unitPriceKurus * line.qty,
      returnableQty: getReturnableQty(line, returns),
    })),
    timeline: record.events.filter(isShownToShopper),
    carrierName: carrier?.name ?? null,
    trackingUrl: carrier && order.trackingNo ? buildTrackingUrl(carrier, order.trackingNo) : null,
    earnedPoints: order.status === 'cancelled' ? 0 : calculateKeptPoints(order, lines),
    bankAccount: isTransferAwaited ? settings.bankAccount : null,
    lastPayment: record.lastPayment,
    returnDeadline: getReturnDeadline(order),
    isRefundIbanRequired: order.paidAt !== null && order.paymentMethod !== 'card',
    returns: returns.map((request) => ({
      ...request,
      refundKurus:
        request.status === 'requested'
          ? calculateReturn(order, lines, request.lines).refundKurus
          : (request.refundKurus ?? 0),
    })),
    refunds: record.refunds,
    allowedActions: listShopperActions(record, now),
  };
}

type OpenWork = Pick<StaffOrderDetail, 'hasOpenReturn' | 'hasOpenRefund' | 'hasUnknownCharge'>;

export function getStaffFields(order: Order, openWork: OpenWork) {
  const isAwaitingCharge = openWork.hasUnknownCharge && order.status === 'pending_payment';
  return {
    ...openWork,
    customerName: order.addressSnapshot.fullName,
    isUnderFraudReview: order.isUnderFraudReview,
    allowedActions: isAwaitingCharge ? [] : listStaffActions(order, openWork.hasOpenReturn),
  };
}

export function toStaffOrderDetail(record: OrderRecord, now: Date): StaffOrderDetail {
  const { order, lines, returns, refunds, lastPayment } = record;
  const unknownCharge = lastPayment && isUnknownCharge(lastPayment) ? lastPayment : null;
  const isRefundable = order.paidAt !== null && order.status !== 'cancelled' && order.status !== 'returned';
  return {
    ...toOrderDetail(record, now),
    ...getStaffFields(order, {
      hasOpenReturn: returns.some(({ status }) => status === 'requested'),
      hasOpenRefund: refunds.some(({ status }) => status !== 'succeeded'),
      hasUnknownCharge: unknownCharge !== null,
    }),
    timeline: record.events,
    refunds,
    unknownCharge,
    canRecordLateTransfer: canRecordLateTransfer(order, refunds),
    refundableKurus: isRefundable ? calculateReturn(order, lines, listKeptLines(lines)).refundKurus : 0,
  };
}
