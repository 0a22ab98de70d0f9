import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PointsScreen() {
  return (
    <Screen>
      <Header title="Points" />
    </Screen>
  );
}
