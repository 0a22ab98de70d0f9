import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { HeaderActions } from '../shared/HeaderActions';

export function HomeScreen() {
  return (
    <Screen>
      <TabHeader title="Home">
        <HeaderActions />
      </TabHeader>
    </Screen>
  );
}
