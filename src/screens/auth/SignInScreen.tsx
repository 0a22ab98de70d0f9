import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return (
    <Screen>
      <Header title="SignIn" />
    </Screen>
  );
}
