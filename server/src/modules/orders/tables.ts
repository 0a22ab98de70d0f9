import { sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { LANGUAGES } from '../../lib/language.ts';
import { variants } from '../catalog/tables.ts';
import { users } from '../users/tables.ts';

export const OPEN_ORDER_STATUSES = ['pending_payment', 'preparing', 'shipped'] as const;
export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'delivered', 'cancelled', 'returned'] as const;
export const PAYMENT_METHODS = ['card', 'cod', 'transfer'] as const;
export const PAYMENT_STATUSES = ['unpaid', 'paid', 'failed', 'refunded'] as const;
export const CANCELLATION_REASONS = [
  'by_shopper',
  'by_staff',
  'expired',
  'replaced',
  'payment_rejected',
  'unavailable',
] as const;
export const ACTOR_ROLES = ['shopper', 'staff', 'system'] as const;
/** The shopper's timeline leaves these out. */
export const STAFF_ONLY_EVENT_TYPES = [
  'charge_recorded',
  'no_charge_recorded',
  'charge_found',
  'charge_not_found',
  'late_transfer_recorded',
] as const;
export const ORDER_EVENT_TYPES = [
  'placed',
  'status_changed',
  'tracking_corrected',
  'return_requested',
  'return_accepted',
  'return_refused',
  'refund_completed',
  ...STAFF_ONLY_EVENT_TYPES,
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type CancellationReason = (typeof CANCELLATION_REASONS)[number];

export interface AddressSnapshot {
  fullName: string;
  phone: string;
  city: string;
  district: string;
  line: string;
  postalCode: string | null;
}

export const orderReferenceSequence = pgSequence('order_reference_sequence', { startWith: 10_001 });

export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reference: text()
      .notNull()
      .unique()
      .default(sql`'RP-' || nextval('order_reference_sequence')`),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    cancellationReason: text({ enum: CANCELLATION_REASONS }),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    paymentStatus: text({ enum: PAYMENT_STATUSES }).notNull().default('unpaid'),
    subtotalKurus: integer().notNull(),
    discountKurus: integer().notNull(),
    shippingKurus: integer().notNull(),
    codFeeKurus: integer().notNull(),
    totalKurus: integer().notNull(),
    /** The sum of completed refunds, without those of duplicate payments and late transfers. */
    refundedKurus: integer().notNull().default(0),
    /** Not a foreign key: the coupon is deleted with the account, and the order is kept. */
    couponId: uuid(),
    addressSnapshot: jsonb().$type<AddressSnapshot>().notNull(),
    /** A carrier id of the shop settings. */
    carrier: text(),
    trackingNo: text(),
    /** Whether the lines' quantities are deducted from stock on behalf of this order. */
    isStockReserved: boolean().notNull().default(true),
    isUnderFraudReview: boolean().notNull().default(false),
    pointsAwarded: boolean().notNull().default(false),
    idempotencyKey: text().notNull(),
    requestHash: text().notNull(),
    searchText: text().generatedAlwaysAs(
      (): SQL =>
        sql`normalize_search_text(reference || ' ' || (address_snapshot ->> 'fullName') || ' ' || (address_snapshot ->> 'phone'))`,
    ),
    createdAt: createTimestampColumn().notNull(),
    paidAt: createTimestampColumn(),
    deliveredAt: createTimestampColumn(),
  },
  (table) => [
    check('orders_status_check', isOneOf(table.status, ORDER_STATUSES)),
    check('orders_payment_method_check', isOneOf(table.paymentMethod, PAYMENT_METHODS)),
    check('orders_payment_status_check', isOneOf(table.paymentStatus, PAYMENT_STATUSES)),
    check('orders_discount_check', sql`${table.discountKurus} between 0 and ${table.subtotalKurus}`),
    check(
      'orders_total_check',
      sql`${table.totalKurus} = ${table.subtotalKurus} - ${table.discountKurus} + ${table.shippingKurus} + ${table.codFeeKurus}`,
    ),
    check('orders_refunded_check', sql`${table.refundedKurus} between 0 and ${table.totalKurus}`),
    uniqueIndex().on(table.userId, table.idempotencyKey),
    uniqueIndex()
      .on(table.couponId)
      .where(sql`${table.couponId} is not null and ${table.status} <> 'cancelled'`),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index('orders_open_index').on(table.createdAt, table.id).where(isOneOf(table.status, OPEN_ORDER_STATUSES)),
    index('orders_unpaid_index')
      .on(table.userId, table.paymentMethod)
      .where(sql`${table.paidAt} is null and ${isOneOf(table.status, OPEN_ORDER_STATUSES)}`),
    index('orders_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

const createOrderIdColumn = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const orderLines = pgTable(
  'order_lines',
  {
    id: createIdColumn(),
    orderId: createOrderIdColumn(),
    position: integer().notNull(),
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    productId: uuid().notNull(),
    titleSnapshot: text().notNull(),
    variantLabel: text().notNull(),
    unitPriceKurus: integer().notNull(),
    qty: integer().notNull(),
    returnedQty: integer().notNull().default(0),
  },
  (table) => [
    check('order_lines_qty_check', sql`${table.qty} > 0 and ${table.returnedQty} between 0 and ${table.qty}`),
    uniqueIndex().on(table.orderId, table.position),
    index().on(table.variantId),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    /** Sequential, so that events of one millisecond keep their order. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: createOrderIdColumn(),
    type: text({ enum: ORDER_EVENT_TYPES }).notNull(),
    /** The order's status after the event. */
    status: text({ enum: ORDER_STATUSES }).notNull(),
    note: text(),
    actorRole: text({ enum: ACTOR_ROLES }).notNull(),
    /** Set for staff only. */
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index()
      .on(table.actorId)
      .where(sql`${table.actorId} is not null`),
  ],
);

/** The legal texts exactly as the shopper accepted them. */
export const orderDocuments = pgTable('order_documents', {
  orderId: createOrderIdColumn().primaryKey(),
  version: integer().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  preInformationForm: text().notNull(),
  distanceSalesContract: text().notNull(),
  acceptedAt: createTimestampColumn().notNull(),
});

export type Order = typeof orders.$inferSelect;
export type OrderLine = typeof orderLines.$inferSelect;
export type OrderEvent = typeof orderEvents.$inferSelect;
