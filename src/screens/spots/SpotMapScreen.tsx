import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { HeaderActions } from '../shared/HeaderActions';

export function SpotMapScreen() {
  return (
    <Screen>
      <TabHeader title="SpotMap">
        <HeaderActions />
      </TabHeader>
    </Screen>
  );
}
