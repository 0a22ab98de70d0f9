import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrdersScreen() {
  return (
    <Screen>
      <Header title="Orders" />
    </Screen>
  );
}
