import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffOrderDetailScreen() {
  return (
    <Screen>
      <Header title="StaffOrderDetail" />
    </Screen>
  );
}
