import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type CheckoutParamList = {
  Checkout: undefined;
};

export const checkoutScreens: ScreenDefinitions<CheckoutParamList> = {
  Checkout: { component: CheckoutScreen, path: 'checkout', access: 'user' },
};
