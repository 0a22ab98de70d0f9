import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CartScreen() {
  return (
    <Screen>
      <Header title="Cart" />
    </Screen>
  );
}
