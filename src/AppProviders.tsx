import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { httpClient } from './api/client';
import { monitorAppFocus, monitorConnectivity } from './api/connectivity';
import { markCacheStale, persistOptions, queryClient } from './api/queryClient';
import { restoreSession } from './api/session';
import { FONT_SOURCES } from './constants/fonts';
import { colors } from './constants/theme';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { restorePersistedStores } from './stores/createPersistedStore';
import { useDeviceLanguageSync } from './stores/language';

/** Keeps the splash screen up until the fonts, the stores and the session are restored. None needs the network. */
export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    httpClient.defaults.baseURL = services.apiUrl;
    void Promise.allSettled([restorePersistedStores(), restoreSession(services.tokenStorage)]).then(() =>
      setIsRestored(true),
    );
    return monitorConnectivity(services);
  }, [services]);
  useEffect(monitorAppFocus, []);
  useDeviceLanguageSync();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions} onSuccess={markCacheStale}>
              {isReady && children}
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
