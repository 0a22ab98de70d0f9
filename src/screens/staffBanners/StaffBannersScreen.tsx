import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffBannersScreen() {
  return (
    <Screen>
      <Header title="StaffBanners" />
    </Screen>
  );
}
