import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BuilderScreen() {
  return (
    <Screen>
      <Header title="Builder" />
    </Screen>
  );
}
