import { useTranslation } from 'react-i18next';
import { useCreateProductMutation } from '../../api/staffProducts';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ProductForm } from './ProductForm';

export function StaffNewProductScreen() {
  const { t } = useTranslation();
  const createMutation = useCreateProductMutation();
  return (
    <Screen>
      <Header title={t('staffProducts.newTitle')} />
      <ProductForm saveMutation={createMutation} />
    </Screen>
  );
}
