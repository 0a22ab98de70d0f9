import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { BankAccount, Carrier, Seller } from './schemas.ts';

/** Holds at most one row; it is created by the first change. */
export const shopSettings = pgTable(
  'shop_settings',
  {
    id: boolean().primaryKey().default(true),
    seller: jsonb().$type<Seller>(),
    bankAccount: jsonb().$type<BankAccount>(),
    /** The carriers that staff added or changed, by id. They override DEFAULT_CARRIERS. */
    customCarriers: jsonb().$type<Record<string, Carrier>>().notNull().default({}),
    returnCarrierId: text(),
  },
  (table) => [check('shop_settings_single_row_check', sql`${table.id}`)],
);
