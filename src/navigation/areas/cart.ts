import { CartScreen } from '../../screens/cart/CartScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type CartParamList = {
  Cart: undefined;
};

export const cartScreens: ScreenDefinitions<CartParamList> = {
  Cart: { component: CartScreen, path: 'cart', access: 'public' },
};
