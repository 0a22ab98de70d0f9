import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffProductsScreen() {
  return (
    <Screen>
      <Header title="StaffProducts" />
    </Screen>
  );
}
