import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function VideoPlayerScreen() {
  return (
    <Screen>
      <Header title="VideoPlayer" />
    </Screen>
  );
}
