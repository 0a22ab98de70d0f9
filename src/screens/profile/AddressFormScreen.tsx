import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AddressFormScreen() {
  return (
    <Screen>
      <Header title="AddressForm" />
    </Screen>
  );
}
