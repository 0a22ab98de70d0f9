import { sql } from 'drizzle-orm';
import { isOneOf } from '../../db/columns.ts';
import { paymentAttempts, refunds } from '../payments/tables.ts';
import { returns } from '../returns/tables.ts';
import { OPEN_ORDER_STATUSES, orders } from './tables.ts';

// These conditions hold literals instead of parameters, so that prepared statements can use the partial indexes.

export const isOpenOrder = isOneOf(orders.status, OPEN_ORDER_STATUSES);

export const isOpenUnpaidOrder = sql`(${orders.paidAt} is null and ${isOpenOrder})`;

const isPendingPayment = sql`${orders.status} = 'pending_payment'`;

/** A card order that awaits payment, which its owner's next order cancels. A user has at most one. */
export const isReplaceableOrder = sql`(${isOpenUnpaidOrder} and ${isPendingPayment} and ${orders.paymentMethod} = 'card')`;

export const isRequestedReturn = sql`${returns.status} = 'requested'`;
export const isOpenRefund = sql`${refunds.status} <> 'succeeded'`;

const isReturnOfOrder = sql`${returns.orderId} = ${orders.id}`;
const isRefundOfOrder = sql`${refunds.orderId} = ${orders.id}`;
const isAttemptOfOrder = sql`${paymentAttempts.orderId} = ${orders.id}`;
const isReportedCharge = sql`${paymentAttempts.status} = 'authorizing' and ${paymentAttempts.isReportedToStaff}`;

export const hasOpenReturn = sql<boolean>`exists (select from ${returns} where ${isReturnOfOrder} and ${isRequestedReturn})`;
export const hasOpenRefund = sql<boolean>`exists (select from ${refunds} where ${isRefundOfOrder} and ${isOpenRefund})`;
export const hasUnknownCharge = sql<boolean>`exists (select from ${paymentAttempts} where ${isAttemptOfOrder} and ${isReportedCharge})`;
