import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffOrdersScreen() {
  return (
    <Screen>
      <Header title="StaffOrders" />
    </Screen>
  );
}
