import { and, desc, eq } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from '../../db/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { lockUser } from '../users/lockUser.ts';
import type { AddressInput } from './schemas.ts';
import { addresses, type Address } from './tables.ts';

const MAX_ADDRESS_COUNT = 20;

const isUserAddress = (userId: string, addressId: string) =>
  and(eq(addresses.id, addressId), eq(addresses.userId, userId));

export function listAddresses(executor: QueryExecutor, userId: string): Promise<Address[]> {
  return executor
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.createdAt), desc(addresses.id));
}

const hasSameFields = (address: Address, input: AddressInput) =>
  Object.entries(input).every(([name, value]) => address[name as keyof AddressInput] === value);

/** Returns the saved address when an equal one exists, so that a retry after a lost response adds no duplicate. */
export function createAddress(
  { database, clock }: ServerDependencies,
  userId: string,
  input: AddressInput,
): Promise<Address> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const savedAddresses = await listAddresses(transaction, userId);
    const equalAddress = savedAddresses.find((address) => hasSameFields(address, input));
    if (equalAddress) return equalAddress;
    if (savedAddresses.length >= MAX_ADDRESS_COUNT) {
      throw new ApiError(409, 'too_many_addresses', `A user can have at most ${MAX_ADDRESS_COUNT} addresses`, {
        maxCount: MAX_ADDRESS_COUNT,
      });
    }
    return getFirstRow(
      await transaction
        .insert(addresses)
        .values({ ...input, userId, createdAt: clock.now() })
        .returning(),
    );
  });
}

export async function updateAddress(
  { database }: ServerDependencies,
  userId: string,
  addressId: string,
  input: AddressInput,
): Promise<Address> {
  const [address] = await database.update(addresses).set(input).where(isUserAddress(userId, addressId)).returning();
  if (!address) throw createNotFoundError('address', addressId);
  return address;
}

export async function deleteAddress({ database }: ServerDependencies, userId: string, addressId: string) {
  const { rowCount } = await database.delete(addresses).where(isUserAddress(userId, addressId));
  if (!rowCount) throw createNotFoundError('address', addressId);
}
