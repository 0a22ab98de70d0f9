import { StaffOrderDetailScreen } from '../../screens/staffOrders/StaffOrderDetailScreen';
import { StaffOrdersScreen } from '../../screens/staffOrders/StaffOrdersScreen';
import { StaffRefundsScreen } from '../../screens/staffOrders/StaffRefundsScreen';
import { StaffReturnsScreen } from '../../screens/staffOrders/StaffReturnsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffOrdersParamList = {
  StaffOrders: { filter?: string } | undefined;
  StaffOrderDetail: { orderId: string };
  StaffReturns: undefined;
  StaffRefunds: undefined;
};

export const staffOrdersScreens: ScreenDefinitions<StaffOrdersParamList> = {
  StaffOrders: { component: StaffOrdersScreen, path: 'staff/orders', access: 'staff' },
  StaffOrderDetail: { component: StaffOrderDetailScreen, path: 'staff/orders/:orderId', access: 'staff' },
  StaffReturns: { component: StaffReturnsScreen, path: 'staff/returns', access: 'staff' },
  StaffRefunds: { component: StaffRefundsScreen, path: 'staff/refunds', access: 'staff' },
};
