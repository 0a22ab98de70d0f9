import { BankVerificationScreen } from '../../screens/checkout/BankVerificationScreen';
import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen';
import { PayOrderScreen } from '../../screens/checkout/PayOrderScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type CheckoutParamList = {
  Checkout: undefined;
  PayOrder: { orderId: string };
  BankVerification: { orderId: string };
};

export const checkoutScreens: ScreenDefinitions<CheckoutParamList> = {
  Checkout: { component: CheckoutScreen, path: 'checkout', access: 'user' },
  PayOrder: { component: PayOrderScreen, path: 'orders/:orderId/pay', access: 'user' },
  BankVerification: { component: BankVerificationScreen, path: 'orders/:orderId/verification', access: 'user' },
};
