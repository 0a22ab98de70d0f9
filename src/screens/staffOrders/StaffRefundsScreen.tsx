import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffRefundsScreen() {
  return (
    <Screen>
      <Header title="StaffRefunds" />
    </Screen>
  );
}
