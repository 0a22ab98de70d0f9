import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SpotDetailScreen() {
  return (
    <Screen>
      <Header title="SpotDetail" />
    </Screen>
  );
}
