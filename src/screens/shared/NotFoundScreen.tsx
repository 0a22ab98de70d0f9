import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { NotFoundState } from './NotFoundState';

/** Opened by a link that matches no screen, such as one from a newer version of the app. */
export function NotFoundScreen() {
  return (
    <Screen>
      <Header />
      <NotFoundState />
    </Screen>
  );
}
