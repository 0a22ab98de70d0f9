import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Schemas } from '../api/client';
import { createPersistedStore } from './createPersistedStore';

interface CheckoutState {
  addressId: string | null;
  paymentMethod: Schemas['Order']['paymentMethod'] | null;
  /** The key of the last order request. It is kept until that order is confirmed, cancelled or replaced. */
  idempotencyKey: string | null;
  /** The order that `idempotencyKey` created; null until a response names it. */
  orderId: string | null;
}

export const useCheckoutStore = createPersistedStore<CheckoutState>({
  name: 'checkout',
  scope: 'user',
  initialState: { addressId: null, paymentMethod: null, idempotencyKey: null, orderId: null },
});

/** In memory only, and not a route parameter: the bank's page can contain the card number. */
export const useChallengeStore = create<{ challenge: Schemas['PaymentChallenge'] | null }>(() => ({ challenge: null }));

/** Resolves once the key is in the phone's storage, so that a restart during the request still finds it. */
export async function createIdempotencyKey(): Promise<string> {
  const idempotencyKey = randomUUID();
  await useCheckoutStore.setState({ idempotencyKey, orderId: null });
  return idempotencyKey;
}

/** Ignores a late response for a key that is no longer the stored one. */
export function recordOrderId(idempotencyKey: string, orderId: string): void {
  if (useCheckoutStore.getState().idempotencyKey === idempotencyKey) useCheckoutStore.setState({ orderId });
}

/** Keeps the address for the next order. The payment method is reset, because a paid option must not be preselected. */
export function resetCheckout(): void {
  useCheckoutStore.setState({ idempotencyKey: null, orderId: null, paymentMethod: null });
}
