import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffSpotsScreen() {
  return (
    <Screen>
      <Header title="StaffSpots" />
    </Screen>
  );
}
