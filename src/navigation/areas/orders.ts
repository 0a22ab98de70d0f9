import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type OrdersParamList = {
  Orders: undefined;
  OrderDetail: { orderId: string };
};

export const ordersScreens: ScreenDefinitions<OrdersParamList> = {
  Orders: { component: OrdersScreen, path: 'orders', access: 'user' },
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId', access: 'user' },
};
