import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffCampaignsScreen() {
  return (
    <Screen>
      <Header title="StaffCampaigns" />
    </Screen>
  );
}
