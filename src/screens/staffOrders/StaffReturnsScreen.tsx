import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffReturnsScreen() {
  return (
    <Screen>
      <Header title="StaffReturns" />
    </Screen>
  );
}
