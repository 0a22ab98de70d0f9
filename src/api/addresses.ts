import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/ApiError';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { queryClient } from './queryClient';

export type Address = Schemas['Address'];
export type Province = Schemas['Province'];
type AddressInput = RequestBody<'post', '/me/addresses'>;

const ADDRESSES_KEY = ['addresses'];
const PROVINCES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Newest first. */
export function useAddressesQuery() {
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: async ({ signal }) => (await sendRequest('get', '/me/addresses', { signal })).items,
    meta: { isPersisted: true },
  });
}

export function useProvincesQuery() {
  return useQuery({
    queryKey: ['provinces'],
    queryFn: async ({ signal }) => (await sendRequest('get', '/provinces', { signal })).items,
    staleTime: PROVINCES_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

function updateCachedAddresses(update: (addresses: Address[]) => Address[]): void {
  queryClient.setQueryData<Address[]>(ADDRESSES_KEY, (addresses) => addresses && update(addresses));
  void queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
}

/** Creates an address, or replaces the one with `addressId`. */
export function useSaveAddressMutation(addressId?: string) {
  return useMutation({
    mutationFn: (body: AddressInput) =>
      addressId
        ? sendRequest('put', '/me/addresses/{id}', { path: { id: addressId }, body })
        : sendRequest('post', '/me/addresses', { body }),
    onSuccess: (saved) =>
      updateCachedAddresses((addresses) =>
        addresses.some(({ id }) => id === saved.id)
          ? addresses.map((address) => (address.id === saved.id ? saved : address))
          : [saved, ...addresses],
      ),
    meta: { hasInlineError: true },
  });
}

export function useDeleteAddressMutation() {
  return useMutation({
    mutationFn: (id: string) =>
      sendRequest('delete', '/me/addresses/{id}', { path: { id } }).catch((error: unknown) => {
        // A retry after a lost response finds the address already deleted.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    onSuccess: (_result, id) => updateCachedAddresses((addresses) => addresses.filter((address) => address.id !== id)),
  });
}
