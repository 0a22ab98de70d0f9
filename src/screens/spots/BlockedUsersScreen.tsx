import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BlockedUsersScreen() {
  return (
    <Screen>
      <Header title="BlockedUsers" />
    </Screen>
  );
}
