import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../api/orders';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../lib/navigation';
import { QueryFallback } from '../shared/QueryFallback';
import { ReturnForm } from './ReturnForm';

export function ReturnRequestScreen({ route }: ScreenProps<'ReturnRequest'>) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);

  return (
    <Screen>
      <Header title={t('orders.returns.action')} />
      {orderQuery.data ? <ReturnForm order={orderQuery.data} /> : <QueryFallback query={orderQuery} />}
    </Screen>
  );
}
