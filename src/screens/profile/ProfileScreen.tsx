import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { HeaderActions } from '../shared/HeaderActions';

export function ProfileScreen() {
  return (
    <Screen>
      <TabHeader title="Profile">
        <HeaderActions />
      </TabHeader>
    </Screen>
  );
}
