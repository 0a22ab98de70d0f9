import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffVideosScreen() {
  return (
    <Screen>
      <Header title="StaffVideos" />
    </Screen>
  );
}
