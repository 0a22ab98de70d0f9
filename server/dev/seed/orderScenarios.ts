import type { PaymentMethod } from '../../src/modules/orders/tables.ts';
import type { CouponKind } from '../../src/modules/points/tables.ts';

export type OrderStep =
  | 'pay'
  | 'payWithUnrefundableCard'
  | 'failPayment'
  | 'ship'
  | 'deliver'
  | 'cancel'
  | 'refuseParcel'
  | 'requestReturn'
  | 'acceptReturn';

export interface OrderScenario {
  hoursAgo: number;
  /** 0 is the test shopper; 1 to 4 are the other customers. */
  buyerIndex: number;
  paymentMethod: PaymentMethod;
  /** One line for each category. */
  categories: ('deck' | 'trucks' | 'wheels' | 'bearings' | 'apparel')[];
  /** Redeemed before the order. An `amount` coupon is used on it. */
  redeemedReward?: CouponKind;
  steps: OrderStep[];
}

const HOURS_PER_DAY = 24;
const PAID_DELIVERY: OrderStep[] = ['pay', 'ship', 'deliver'];
const CASH_DELIVERY: OrderStep[] = ['ship', 'deliver'];

const defineScenario = (
  hoursAgo: number,
  buyerIndex: number,
  paymentMethod: PaymentMethod,
  categories: OrderScenario['categories'],
  steps: OrderStep[],
  redeemedReward?: CouponKind,
): OrderScenario => ({ hoursAgo, buyerIndex, paymentMethod, categories, steps, redeemedReward });

/** Oldest first. Together they reach every order status, a return request and both kinds of open refund. */
export const ORDER_SCENARIOS = [
  defineScenario(72 * HOURS_PER_DAY, 0, 'card', ['deck', 'trucks', 'wheels'], PAID_DELIVERY),
  defineScenario(53 * HOURS_PER_DAY, 0, 'transfer', ['deck', 'trucks', 'wheels', 'apparel'], PAID_DELIVERY),
  defineScenario(39 * HOURS_PER_DAY, 0, 'card', ['deck', 'wheels', 'bearings'], PAID_DELIVERY, 'amount'),
  defineScenario(28 * HOURS_PER_DAY, 1, 'card', ['deck'], PAID_DELIVERY),
  defineScenario(25 * HOURS_PER_DAY, 2, 'cod', ['wheels', 'bearings'], CASH_DELIVERY),
  defineScenario(22 * HOURS_PER_DAY, 3, 'card', ['apparel'], [...PAID_DELIVERY, 'requestReturn', 'acceptReturn']),
  defineScenario(19 * HOURS_PER_DAY, 4, 'card', ['deck', 'trucks'], PAID_DELIVERY),
  defineScenario(17 * HOURS_PER_DAY, 0, 'card', ['wheels'], ['pay', 'cancel']),
  defineScenario(15 * HOURS_PER_DAY, 1, 'transfer', ['trucks', 'wheels'], PAID_DELIVERY),
  defineScenario(13 * HOURS_PER_DAY, 2, 'cod', ['deck'], ['ship', 'refuseParcel']),
  defineScenario(11 * HOURS_PER_DAY, 3, 'card', ['deck', 'wheels'], PAID_DELIVERY),
  defineScenario(9 * HOURS_PER_DAY, 0, 'card', ['deck', 'apparel'], PAID_DELIVERY),
  defineScenario(7 * HOURS_PER_DAY, 4, 'card', ['apparel', 'bearings'], [...PAID_DELIVERY, 'requestReturn']),
  defineScenario(5 * HOURS_PER_DAY, 1, 'cod', ['deck'], CASH_DELIVERY),
  defineScenario(4 * HOURS_PER_DAY, 2, 'card', ['trucks'], ['payWithUnrefundableCard', 'cancel']),
  defineScenario(3 * HOURS_PER_DAY, 3, 'transfer', ['wheels'], ['pay', 'cancel']),
  defineScenario(2 * HOURS_PER_DAY, 0, 'card', ['deck', 'trucks'], ['pay', 'ship'], 'free_shipping'),
  defineScenario(30, 4, 'cod', ['wheels'], ['ship']),
  defineScenario(21, 2, 'transfer', ['trucks'], []),
  defineScenario(9, 4, 'card', ['bearings'], ['failPayment']),
  defineScenario(6, 3, 'cod', ['apparel'], []),
  defineScenario(2, 1, 'card', ['deck', 'bearings'], ['pay']),
];
