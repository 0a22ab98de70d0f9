import type { Address } from '../../api/addresses';
import type { User } from '../../api/session';
import { formatPhone } from '../../lib/phone';

export type AddressValues = Record<Exclude<keyof Address, 'id'>, string>;

/** A new address starts with the user's phone. The display name is left out, because it can be a nickname. */
export function createAddressValues(address: Address | undefined, user: User | undefined): AddressValues {
  return {
    fullName: address?.fullName ?? '',
    phone: formatPhone(address?.phone ?? user?.phone ?? ''),
    city: address?.city ?? '',
    district: address?.district ?? '',
    line: address?.line ?? '',
    postalCode: address?.postalCode ?? '',
  };
}
