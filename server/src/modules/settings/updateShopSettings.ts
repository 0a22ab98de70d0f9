import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import { loadShopSettings } from './loadShopSettings.ts';
import type { BankAccount, Carrier, CarrierInput, NewCarrier, SellerInput, ShopSettings } from './schemas.ts';
import { shopSettings } from './tables.ts';

async function applyChanges(database: Database, changes: PgUpdateSetSource<typeof shopSettings>) {
  await database.insert(shopSettings).values({}).onConflictDoNothing();
  await database.update(shopSettings).set(changes);
  return loadShopSettings(database);
}

async function hasCarrier(database: Database, carrierId: string): Promise<boolean> {
  const { carriers } = await loadShopSettings(database);
  return carriers.some((carrier) => carrier.id === carrierId);
}

function saveCarrier(database: Database, carrier: Carrier): Promise<ShopSettings> {
  // Merging in SQL keeps concurrent changes to different carriers.
  const customCarriers = sql`${shopSettings.customCarriers} || ${JSON.stringify({ [carrier.id]: carrier })}::jsonb`;
  return applyChanges(database, { customCarriers });
}

export async function updateSeller(
  { database }: ServerDependencies,
  { returnCarrierId, ...seller }: SellerInput,
): Promise<ShopSettings> {
  if (returnCarrierId && !(await hasCarrier(database, returnCarrierId))) {
    throw createValidationError([{ path: 'returnCarrierId', reason: 'invalid_value', message: 'is not a carrier id' }]);
  }
  return applyChanges(database, { seller, returnCarrierId });
}

export function updateBankAccount(
  { database }: ServerDependencies,
  bankAccount: BankAccount | null,
): Promise<ShopSettings> {
  return applyChanges(database, { bankAccount });
}

export function createCarrier(
  { database }: ServerDependencies,
  { id = randomUUID(), ...input }: NewCarrier,
): Promise<ShopSettings> {
  return saveCarrier(database, { id, ...input });
}

export async function updateCarrier(
  { database }: ServerDependencies,
  carrierId: string,
  input: CarrierInput,
): Promise<ShopSettings> {
  if (!(await hasCarrier(database, carrierId))) throw createNotFoundError('carrier', carrierId);
  return saveCarrier(database, { id: carrierId, ...input });
}
