import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MySpotsScreen() {
  return (
    <Screen>
      <Header title="MySpots" />
    </Screen>
  );
}
