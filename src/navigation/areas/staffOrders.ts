import { StaffOrderDetailScreen } from '../../screens/staffOrders/StaffOrderDetailScreen';
import { StaffOrdersScreen } from '../../screens/staffOrders/StaffOrdersScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffOrdersParamList = {
  StaffOrders: { filter?: string } | undefined;
  StaffOrderDetail: { orderId: string };
};

export const staffOrdersScreens: ScreenDefinitions<StaffOrdersParamList> = {
  StaffOrders: { component: StaffOrdersScreen, path: 'staff/orders', access: 'staff' },
  StaffOrderDetail: { component: StaffOrderDetailScreen, path: 'staff/orders/:orderId', access: 'staff' },
};
