import { useMutation, useQuery } from '@tanstack/react-query';
import { useClientId } from '../lib/useClientId';
import { sendRequest, type RequestBody, type Schemas } from './client';
import { queryClient } from './queryClient';
import { CURRENT_USER_KEY } from './session';

export type ShopSettings = Schemas['ShopSettings'];
export type Carrier = Schemas['Carrier'];
export type StaffMember = Schemas['StaffMember'];

const SETTINGS_KEY = ['staff', 'settings'];
const MEMBERS_KEY = ['staff', 'members'];

export function useShopSettingsQuery() {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/staff/settings', { signal }),
  });
}

function useSettingsMutation<Input = void>(mutationFn: (input: Input) => Promise<ShopSettings>) {
  return useMutation({
    mutationFn,
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    // The settings reach the public configuration, quotes, orders and the staff overview. A request that failed on the
    // way back may also have been applied.
    onSettled: () => void queryClient.invalidateQueries(),
    meta: { hasInlineError: true },
  });
}

export const useSaveSellerMutation = () =>
  useSettingsMutation((body: RequestBody<'put', '/staff/settings/seller'>) =>
    sendRequest('put', '/staff/settings/seller', { body }),
  );

export const useSaveBankAccountMutation = () =>
  useSettingsMutation((body: RequestBody<'put', '/staff/settings/bank-account'>) =>
    sendRequest('put', '/staff/settings/bank-account', { body }),
  );

export const useRemoveBankAccountMutation = () =>
  useSettingsMutation(() => sendRequest('delete', '/staff/settings/bank-account', {}));

/** Creates a carrier, or replaces the one with `carrierId`. */
export function useSaveCarrierMutation(carrierId?: string) {
  const newCarrierId = useClientId();
  return useSettingsMutation((body: RequestBody<'post', '/staff/settings/carriers'>) =>
    carrierId
      ? sendRequest('put', '/staff/settings/carriers/{id}', { path: { id: carrierId }, body })
      : sendRequest('post', '/staff/settings/carriers', { body: { ...body, id: newCarrierId } }),
  );
}

export function useStaffMembersQuery() {
  return useQuery({
    queryKey: MEMBERS_KEY,
    queryFn: async ({ signal }) => (await sendRequest('get', '/staff/members', { signal })).items,
  });
}

export function useAddStaffMemberMutation() {
  return useMutation({
    mutationFn: (identifier: string) =>
      sendRequest('post', '/staff/members', {
        body: /[@a-z]/i.test(identifier) ? { email: identifier } : { phone: identifier },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERS_KEY }),
    meta: { hasInlineError: true },
  });
}

export function useRemoveStaffMemberMutation() {
  return useMutation({
    mutationFn: (id: string) => sendRequest('delete', '/staff/members/{id}', { path: { id } }),
    onSuccess(_result, id) {
      queryClient.setQueryData<StaffMember[]>(MEMBERS_KEY, (members) => members?.filter((member) => member.id !== id));
      // Staff can remove themselves.
      void queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
    },
  });
}
