import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { SHOP_TIME_ZONE } from '../../lib/clock.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import type { StaffOrderSummary } from './staffSchemas.ts';
import type { Order, OrderStatus } from './tables.ts';

export const CARD_RESERVATION_MINUTES = 30;
export const PAYMENT_WINDOW_HOURS = { card: 24, transfer: SHOP_RULES.transferPaymentHours };

const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  pending_payment: ['preparing', 'cancelled'],
  preparing: ['shipped', 'cancelled'],
  shipped: ['delivered', 'returned'],
  delivered: ['returned'],
  cancelled: [],
  returned: [],
};

export const canTransition = (order: Order, status: OrderStatus) => NEXT_STATUSES[order.status].includes(status);

export const isPayableByCard = (order: Order) => order.status === 'pending_payment' && order.paymentMethod === 'card';

export function getPaymentDeadline({ status, paymentMethod, createdAt }: Order): Date | null {
  if (status !== 'pending_payment' || paymentMethod === 'cod') return null;
  return addHours(createdAt, PAYMENT_WINDOW_HOURS[paymentMethod]);
}

/** The legal period counts whole days, so it ends at midnight in the shop's time zone. An unpaid order has none. */
export function getReturnDeadline({ status, deliveredAt, paidAt }: Order): Date | null {
  if (status !== 'delivered' || !deliveredAt || !paidAt) return null;
  return new Date(endOfDay(addDays(new TZDate(deliveredAt, SHOP_TIME_ZONE), SHOP_RULES.returnWindowDays)));
}

export function isWithinReturnWindow(order: Order, now: Date): boolean {
  const deadline = getReturnDeadline(order);
  return deadline !== null && now <= deadline;
}

type StaffAction = StaffOrderSummary['allowedActions'][number];

/** The status that each staff action leads to. `correct_tracking` changes none. */
export const STATUS_BY_STAFF_ACTION: Partial<Record<StaffAction, OrderStatus>> = {
  confirm_transfer: 'preparing',
  ship: 'shipped',
  deliver: 'delivered',
  cancel: 'cancelled',
  return_parcel: 'returned',
  refund: 'returned',
};

export function listStaffActions(order: Order, hasOpenReturn: boolean): StaffAction[] {
  switch (order.status) {
    case 'pending_payment':
      return order.paymentMethod === 'transfer' ? ['confirm_transfer', 'cancel'] : ['cancel'];
    case 'preparing':
      return order.isUnderFraudReview ? ['cancel'] : ['ship', 'cancel'];
    case 'shipped':
      return ['deliver', 'correct_tracking', 'return_parcel'];
    case 'delivered':
      // An open return request is decided first, so that its lines are not refunded twice.
      return hasOpenReturn ? ['correct_tracking'] : ['correct_tracking', 'refund'];
    default:
      return [];
  }
}
