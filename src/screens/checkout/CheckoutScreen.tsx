import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CheckoutScreen() {
  return (
    <Screen>
      <Header title="Checkout" />
    </Screen>
  );
}
