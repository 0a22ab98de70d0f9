import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffSettingsScreen() {
  return (
    <Screen>
      <Header title="StaffSettings" />
    </Screen>
  );
}
