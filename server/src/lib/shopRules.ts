/** The values that both the server's rules and the texts for users state. `GET /config` sends them to the app. */
export const SHOP_RULES = {
  transferPaymentHours: 72,
  maxDeliveryDays: 30,
  /** From the delivery to the return request. */
  returnWindowDays: 14,
  /** From the return request to the handover of the parcel. */
  returnShippingDays: 14,
  /** Turkish price-label rules define a discount's previous price as the lowest of this period before it. */
  previousPriceDays: 10,
  codeLifetimeMinutes: 10,
  maxDeletionDays: 30,
  maxSessionIdleDays: 180,
  inboxRetentionDays: 365,
  duplicateSpotMeters: 25,
};
