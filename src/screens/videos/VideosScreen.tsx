import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { HeaderActions } from '../shared/HeaderActions';

export function VideosScreen() {
  return (
    <Screen>
      <TabHeader title="Videos">
        <HeaderActions />
      </TabHeader>
    </Screen>
  );
}
