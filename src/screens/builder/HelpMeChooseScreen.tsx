import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function HelpMeChooseScreen() {
  return (
    <Screen>
      <Header title="HelpMeChoose" />
    </Screen>
  );
}
