import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRelatedProductsQuery, type ProductDetail } from '../../api/products';
import { ProductRail } from '../../components/ProductRail';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenProduct } from '../shared/useOpenProduct';

const MAX_PRODUCT_COUNT = 8;

/** Other in-stock products of the same category. It is a suggestion, so it stays empty when it cannot load. */
export function RelatedProducts({ product }: { product: ProductDetail }) {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  const products = useRelatedProductsQuery(product.category).data?.items.filter(({ id }) => id !== product.id) ?? [];
  if (products.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('catalog.product.related')} />
      <ProductRail products={products.slice(0, MAX_PRODUCT_COUNT)} onPressProduct={openProduct} />
    </View>
  );
}
