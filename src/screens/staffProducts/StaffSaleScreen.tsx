import { useTranslation } from 'react-i18next';
import { useStaffProductQuery } from '../../api/staffProducts';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../lib/navigation';
import { QueryFallback } from '../shared/QueryFallback';
import { SaleForm } from './SaleForm';

export function StaffSaleScreen({ route }: ScreenProps<'StaffSale'>) {
  const { t } = useTranslation();
  const productQuery = useStaffProductQuery(route.params.productId);
  return (
    <Screen>
      <Header title={t('staffProducts.sale.title')} />
      {productQuery.data ? <SaleForm product={productQuery.data} /> : <QueryFallback query={productQuery} />}
    </Screen>
  );
}
