import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, isOneOf } from '../../db/columns.ts';
import { media } from '../media/tables.ts';
import { users } from '../users/tables.ts';
import { CATEGORIES } from './categories.ts';

export const products = pgTable(
  'products',
  {
    id: createIdColumn(),
    title: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    brand: text().notNull(),
    description: text().notNull(),
    /** A transparent layer on the 384 × 1200 canvas that the board builder stacks. */
    undersideImageId: uuid().references(() => media.id),
    active: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** The first time that `active` became true; null for a draft. */
    publishedAt: createTimestampColumn(),
    /** When the `discounts` topic is to be notified of the sale; null when no notification is pending. */
    saleNotificationDueAt: createTimestampColumn(),
  },
  (table) => [
    check('products_category_check', isOneOf(table.category, CATEGORIES)),
    check('products_published_at_check', sql`not ${table.active} or ${table.publishedAt} is not null`),
    index().on(table.createdAt, table.id),
    index('products_inactive_index')
      .on(table.createdAt, table.id)
      .where(sql`not ${table.active}`),
    index('products_search_index').using(
      'gin',
      sql`normalize_search_text(${table.brand} || ' ' || ${table.title}) gin_trgm_ops`,
    ),
    index()
      .on(table.undersideImageId)
      .where(sql`${table.undersideImageId} is not null`),
    index()
      .on(table.saleNotificationDueAt)
      .where(sql`${table.saleNotificationDueAt} is not null`),
  ],
);

export const productImages = pgTable(
  'product_images',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** Position 0 is the cover. */
    position: integer().notNull(),
    imageId: uuid()
      .notNull()
      .references(() => media.id),
  },
  (table) => [primaryKey({ columns: [table.productId, table.position] }), index().on(table.imageId)],
);

export const LOW_STOCK_THRESHOLD = 3;

export const variants = pgTable(
  'variants',
  {
    id: createIdColumn(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    position: integer().notNull(),
    label: text().notNull(),
    /** False once staff remove the variant; order lines still refer to it. */
    active: boolean().notNull().default(true),
    /** Written only by `changeStock`. */
    stock: integer().notNull().default(0),
    /** The price outside a sale. `selectCurrentPrice` yields the price that a shopper pays. */
    regularPriceKurus: integer().notNull(),
    // The sale is stored on this row so that one row lock covers both price and stock.
    salePriceKurus: integer(),
    saleStartsAt: createTimestampColumn(),
    saleEndsAt: createTimestampColumn(),
    /** The lowest price of the 10 days before `saleStartsAt`. */
    preSalePriceKurus: integer(),
    // A mil is 0.001 inch: 8.25" is 8250.
    deckWidthMils: integer(),
    axleWidthMils: integer(),
    gripWidthMils: integer(),
    boltLengthMils: integer(),
    riserHeightMils: integer(),
    wheelDiameterMm: integer(),
    /** On the Shore A scale; 83B is stored as 103. */
    wheelHardnessA: integer(),
  },
  (table) => [
    check('variants_stock_check', sql`${table.stock} >= 0`),
    check('variants_price_check', sql`${table.regularPriceKurus} > 0 and ${table.salePriceKurus} > 0`),
    check(
      'variants_sale_check',
      sql`num_nulls(${table.salePriceKurus}, ${table.saleStartsAt}, ${table.saleEndsAt}) in (0, 3) and ${table.saleStartsAt} < ${table.saleEndsAt}`,
    ),
    index().on(table.productId),
    index().on(table.label),
    index('variants_low_stock_index')
      .on(table.productId)
      .where(sql`${table.active} and ${table.stock} <= ${sql.raw(String(LOW_STOCK_THRESHOLD))}`),
    index()
      .on(table.saleEndsAt)
      .where(sql`${table.saleEndsAt} is not null`),
    // The price lets the board builder find the cheapest part of each size without a scan.
    ...[table.deckWidthMils, table.axleWidthMils, table.gripWidthMils, table.boltLengthMils, table.riserHeightMils].map(
      (column) =>
        index()
          .on(column, table.regularPriceKurus)
          .where(sql`${column} is not null`),
    ),
    index('variants_wheel_index')
      .on(table.wheelDiameterMm, table.wheelHardnessA, table.regularPriceKurus)
      .where(sql`${table.wheelDiameterMm} is not null`),
    index()
      .on(table.wheelHardnessA)
      .where(sql`${table.wheelHardnessA} is not null`),
  ],
);

/** The price history: contiguous periods per variant, including those that a scheduled sale plans. */
export const variantPrices = pgTable(
  'variant_prices',
  {
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    startsAt: createTimestampColumn().notNull(),
    /** Exclusive; null for the last period. */
    endsAt: createTimestampColumn(),
    priceKurus: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.variantId, table.startsAt] })],
);

export const STAFF_STOCK_REASONS = ['restock', 'correction', 'damage', 'store_sale'] as const;
export const STOCK_REASONS = ['initial', 'order', 'release', 'return', ...STAFF_STOCK_REASONS] as const;
export type StockReason = (typeof STOCK_REASONS)[number];

/** The deltas of a variant sum to its stock. */
export const stockChanges = pgTable(
  'stock_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    delta: integer().notNull(),
    resultingStock: integer().notNull(),
    reason: text({ enum: STOCK_REASONS }).notNull(),
    /** Not a foreign key: stock can be reserved before the order's row is inserted. */
    orderId: uuid(),
    staffId: uuid().references(() => users.id, { onDelete: 'set null' }),
    note: text(),
    /** Set by staff adjustments, so that a retry after a lost response applies once. */
    idempotencyKey: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('stock_changes_reason_check', isOneOf(table.reason, STOCK_REASONS)),
    index().on(table.variantId, table.id),
    uniqueIndex()
      .on(table.variantId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    index()
      .on(table.staffId)
      .where(sql`${table.staffId} is not null`),
  ],
);

/**
 * The catalog's read model, written only by `refreshListings`. An active product has one row per price period (before,
 * during and after its sale), so an index sorts by the current price and no job has to run when a sale starts or ends.
 */
export const productListings = pgTable(
  'product_listings',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** Inclusive; -infinity for the first period. */
    startsAt: createTimestampColumn().notNull(),
    /** Exclusive; infinity for the last period. */
    endsAt: createTimestampColumn().notNull(),
    title: text().notNull(),
    brand: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    imageId: uuid(),
    imagePlaceholder: text(),
    /** The lowest price among the variants. */
    priceKurus: integer().notNull(),
    previousPriceKurus: integer(),
    hasPriceRange: boolean().notNull(),
    publishedAt: createTimestampColumn().notNull(),
    /** Normalized words, each preceded by a space. */
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.startsAt] }),
    index().on(table.publishedAt, table.productId),
    index().on(table.priceKurus, table.productId),
    index().on(table.category, table.publishedAt, table.productId),
    index().on(table.category, table.priceKurus, table.productId),
    index().on(table.brand),
    index('product_listings_discounted_index')
      .on(table.endsAt)
      .where(sql`${table.previousPriceKurus} is not null`),
    index().using('gin', table.searchText.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ],
);

export type Product = typeof products.$inferSelect;
export type Variant = typeof variants.$inferSelect;
