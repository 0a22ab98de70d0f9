import { useQuery } from '@tanstack/react-query';
import { sendRequest, type Schemas } from './client';

export function useShopConfigQuery() {
  return useQuery({
    queryKey: ['shopConfig'],
    queryFn: ({ signal }) => sendRequest('get', '/config', { signal }),
    meta: { isPersisted: true },
  });
}

/** A copy of the server's values, for a first start without a connection. A test compares it with openapi.json. */
export const BUNDLED_SHOP_RULES: Schemas['ShopRules'] = {
  transferPaymentHours: 72,
  maxDeliveryDays: 30,
  returnWindowDays: 14,
  returnShippingDays: 14,
  previousPriceDays: 10,
  codeLifetimeMinutes: 10,
  maxDeletionDays: 30,
  maxSessionIdleDays: 180,
  inboxRetentionDays: 365,
  duplicateSpotMeters: 25,
};

/** The server's periods and distances, as the values of a text: `t(key, { replace: rules })`. */
export function useShopRules() {
  return useShopConfigQuery().data?.rules ?? BUNDLED_SHOP_RULES;
}
