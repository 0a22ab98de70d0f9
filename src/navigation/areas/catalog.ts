import { ProductDetailScreen } from '../../screens/catalog/ProductDetailScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type CatalogParamList = {
  ProductDetail: { productId: string };
};

export const catalogScreens: ScreenDefinitions<CatalogParamList> = {
  ProductDetail: { component: ProductDetailScreen, path: 'products/:productId', access: 'public' },
};
