import { StatusBar } from 'expo-status-bar';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
