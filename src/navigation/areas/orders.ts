import { OrderConfirmedScreen } from '../../screens/orders/OrderConfirmedScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReturnRequestScreen } from '../../screens/orders/ReturnRequestScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type OrdersParamList = {
  Orders: undefined;
  OrderDetail: { orderId: string };
  OrderConfirmed: { orderId: string };
  ReturnRequest: { orderId: string };
};

export const ordersScreens: ScreenDefinitions<OrdersParamList> = {
  Orders: { component: OrdersScreen, path: 'orders', access: 'user' },
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId', access: 'user' },
  OrderConfirmed: { component: OrderConfirmedScreen, path: 'orders/:orderId/confirmed', access: 'user' },
  ReturnRequest: { component: ReturnRequestScreen, path: 'orders/:orderId/return', access: 'user' },
};
