import { StaffEditProductScreen } from '../../screens/staffProducts/StaffEditProductScreen';
import { StaffNewProductScreen } from '../../screens/staffProducts/StaffNewProductScreen';
import { StaffSaleScreen } from '../../screens/staffProducts/StaffSaleScreen';
import { StaffProductsScreen } from '../../screens/staffProducts/StaffProductsScreen';
import { StaffStockScreen } from '../../screens/staffProducts/StaffStockScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type StaffProductsParamList = {
  StaffProducts: { filter?: string } | undefined;
  StaffNewProduct: undefined;
  StaffEditProduct: { productId: string };
  StaffStock: { productId: string };
  StaffSale: { productId: string };
};

export const staffProductsScreens: ScreenDefinitions<StaffProductsParamList> = {
  StaffProducts: { component: StaffProductsScreen, path: 'staff/products', access: 'staff' },
  StaffNewProduct: { component: StaffNewProductScreen, path: 'staff/products/new', access: 'staff' },
  StaffEditProduct: { component: StaffEditProductScreen, path: 'staff/products/:productId', access: 'staff' },
  StaffStock: { component: StaffStockScreen, path: 'staff/products/:productId/stock', access: 'staff' },
  StaffSale: { component: StaffSaleScreen, path: 'staff/products/:productId/sale', access: 'staff' },
};
