import { StaffProductsScreen } from '../../screens/staffProducts/StaffProductsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffProductsParamList = {
  StaffProducts: { filter?: string } | undefined;
};

export const staffProductsScreens: ScreenDefinitions<StaffProductsParamList> = {
  StaffProducts: { component: StaffProductsScreen, path: 'staff/products', access: 'staff' },
};
