import { useCallback } from 'react';
import { cacheProductSummary, type ProductSummary } from '../../api/products';
import { useStackNavigation } from '../../lib/navigation';

/** Returns a function that opens Product Detail, which draws the summary at once. */
export function useOpenProduct() {
  const navigation = useStackNavigation();
  return useCallback(
    (product: ProductSummary) => {
      cacheProductSummary(product);
      navigation.push('ProductDetail', { productId: product.id });
    },
    [navigation],
  );
}
