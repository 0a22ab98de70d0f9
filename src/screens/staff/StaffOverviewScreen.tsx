import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { HeaderActions } from '../shared/HeaderActions';

export function StaffOverviewScreen() {
  return (
    <Screen>
      <TabHeader title="StaffOverview">
        <HeaderActions />
      </TabHeader>
    </Screen>
  );
}
