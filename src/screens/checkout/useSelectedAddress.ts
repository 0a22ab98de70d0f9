import { useEffect, useRef } from 'react';
import type { Address } from '../../api/addresses';
import { useCheckoutStore } from '../../stores/checkout';

/** The chosen address, or else the newest. An address that is added while Checkout is open becomes the choice. */
export function useSelectedAddress(addresses: Address[]): Address | undefined {
  const addressId = useCheckoutStore((state) => state.addressId);
  const previousAddressesRef = useRef(addresses);

  useEffect(() => {
    const addedAddress = addresses.find(({ id }) => !previousAddressesRef.current.some((known) => known.id === id));
    if (addedAddress) useCheckoutStore.setState({ addressId: addedAddress.id });
    previousAddressesRef.current = addresses;
  }, [addresses]);

  return addresses.find(({ id }) => id === addressId) ?? addresses[0];
}
