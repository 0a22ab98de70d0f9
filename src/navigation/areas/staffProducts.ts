import { EditProductScreen } from '../../screens/staffProducts/EditProductScreen';
import { NewProductScreen } from '../../screens/staffProducts/NewProductScreen';
import { SaleScreen } from '../../screens/staffProducts/SaleScreen';
import { StaffProductsScreen } from '../../screens/staffProducts/StaffProductsScreen';
import { StockScreen } from '../../screens/staffProducts/StockScreen';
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
  StaffNewProduct: { component: NewProductScreen, path: 'staff/products/new', access: 'staff' },
  StaffEditProduct: { component: EditProductScreen, path: 'staff/products/:productId', access: 'staff' },
  StaffStock: { component: StockScreen, path: 'staff/products/:productId/stock', access: 'staff' },
  StaffSale: { component: SaleScreen, path: 'staff/products/:productId/sale', access: 'staff' },
};
