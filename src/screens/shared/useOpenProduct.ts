import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { cacheProductSummary, type ProductSummary } from '../../api/products';
import { useStackNavigation } from '../../lib/navigation';

/** Returns a function that opens Product Detail, which draws the summary at once. */
export function useOpenProduct() {
  const navigation = useStackNavigation();
  return useCallback(
    (product: ProductSummary) => {
      // The second tap of a double tap arrives when the list is no longer focused.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      cacheProductSummary(product);
      navigation.push('ProductDetail', { productId: product.id });
    },
    [navigation],
  );
}
