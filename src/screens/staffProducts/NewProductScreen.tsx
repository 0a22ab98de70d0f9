import { useTranslation } from 'react-i18next';
import { useCreateProductMutation } from '../../api/staffProducts';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ProductForm } from './ProductForm';

export function NewProductScreen() {
  const { t } = useTranslation();
  const { mutateAsync: createProduct } = useCreateProductMutation();
  return (
    <Screen>
      <Header title={t('staffProducts.newTitle')} />
      <ProductForm onSave={(body) => createProduct(body)} />
    </Screen>
  );
}
