import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrderDetailScreen() {
  return (
    <Screen>
      <Header title="OrderDetail" />
    </Screen>
  );
}
