import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../db/columns.ts';
import { products, variants } from '../catalog/tables.ts';
import { spots } from '../spots/tables.ts';
import { users } from '../users/tables.ts';

const createOwnerColumns = () => ({
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: createTimestampColumn().notNull(),
});

export const favouriteProducts = pgTable(
  'favourite_products',
  {
    ...createOwnerColumns(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);

export const favouriteSpots = pgTable(
  'favourite_spots',
  {
    ...createOwnerColumns(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.spotId] }), index().on(table.spotId)],
);

/** A row is deleted in the transaction that writes its notification, so each alert notifies once. */
export const restockAlerts = pgTable(
  'restock_alerts',
  {
    ...createOwnerColumns(),
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.variantId] }), index().on(table.variantId)],
);
