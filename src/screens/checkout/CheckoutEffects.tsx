import { useEffect } from 'react';
import { useCheckoutOrder, useLostOrderLookup } from '../../api/checkout';
import { resetCheckout } from '../../stores/checkout';
import { useOrderConfirmation } from './useOrderConfirmation';

/** Follows the cart's order on the server from any screen, so that its result is shown after a restart too. */
export function CheckoutEffects() {
  const order = useCheckoutOrder();
  useLostOrderLookup();
  useOrderConfirmation(order);

  const isCancelled = order?.status === 'cancelled';
  useEffect(() => {
    if (isCancelled) resetCheckout();
  }, [isCancelled]);
  return null;
}
