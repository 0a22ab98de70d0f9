import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffProductQuery, useUpdateProductMutation, type StaffProduct } from '../../api/staffProducts';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatDate } from '../../i18n/dates';
import { formatInteger } from '../../lib/money';
import type { ScreenProps } from '../../lib/navigation';
import { QueryFallback } from '../shared/QueryFallback';
import { ProductForm } from './ProductForm';
import { toProductBody, toProductFormValues } from './productFormValues';

export function StaffEditProductScreen({ route }: ScreenProps<'StaffEditProduct'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productId } = route.params;
  const productQuery = useStaffProductQuery(productId);
  const product = productQuery.data;

  return (
    <Screen>
      <Header title={t('staffProducts.editTitle')}>
        {product?.active && (
          <IconButton
            icon="eye-outline"
            label={t('staffProducts.viewInShop')}
            onPress={() => navigation.navigate('ProductDetail', { productId })}
          />
        )}
      </Header>
      {product ? <ExistingProductForm key={productId} product={product} /> : <QueryFallback query={productQuery} />}
    </Screen>
  );
}

function ExistingProductForm({ product }: { product: StaffProduct }) {
  const [loadedProduct] = useState(product);
  const updateMutation = useUpdateProductMutation(loadedProduct, toProductBody(toProductFormValues(loadedProduct)));
  return (
    <ProductForm product={product} saveMutation={updateMutation}>
      <StockAndSaleLinks product={product} />
    </ProductForm>
  );
}

function StockAndSaleLinks({ product: { id: productId, variants, sale } }: { product: StaffProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stock = variants.reduce((sum, variant) => sum + variant.stock, 0);
  return (
    <RowGroup>
      <ListRow
        icon="cube"
        accent="accentBlue"
        title={t('staffProducts.stock.title')}
        subtitle={t('staffProducts.stock.total', { stock: formatInteger(stock) })}
        onPress={() => navigation.navigate('StaffStock', { productId })}
      />
      <ListRow
        icon="pricetag"
        accent="accentCoral"
        title={t('staffProducts.sale.title')}
        subtitle={sale ? `${formatDate(sale.startsAt)} – ${formatDate(sale.endsAt)}` : t('staffProducts.sale.none')}
        onPress={() => navigation.navigate('StaffSale', { productId })}
      />
    </RowGroup>
  );
}
