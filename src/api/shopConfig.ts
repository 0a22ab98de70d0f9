import { useQuery } from '@tanstack/react-query';
import { sendRequest, type Schemas } from './client';

export type ShopConfig = Schemas['ShopConfig'];

export function useShopConfigQuery() {
  return useQuery({
    queryKey: ['shopConfig'],
    queryFn: ({ signal }) => sendRequest('get', '/config', { signal }),
    meta: { isPersisted: true },
  });
}
