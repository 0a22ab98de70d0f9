import { DarkTheme, NavigationContainer, type InitialState, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { queryClient } from '../api/queryClient';
import { colors } from '../constants/theme';
import { SessionEffects } from '../screens/auth/SessionEffects';
import { CheckoutEffects } from '../screens/checkout/CheckoutEffects';
import { NotificationEffects } from '../screens/notifications/NotificationEffects';
import { CrashScreen } from '../screens/shared/CrashScreen';
import { OverlayHost } from '../screens/shared/OverlayHost';
import { AccessGate } from './AccessGate';
import { linking } from './linking';
import { stackScreens, type StackParamList } from './routes';
import { SessionRejectionHandler } from './SessionRejectionHandler';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background, card: colors.barBackground },
};

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const [hasCrashed, setHasCrashed] = useState(false);
  if (useIsRestoring()) return null;

  // A cached response, or the link that started the app, can be the cause of a crash, so the retry uses neither.
  function resetAfterCrash() {
    queryClient.removeQueries();
    setHasCrashed(true);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={resetAfterCrash}>
      <NavigationContainer
        theme={theme}
        linking={hasCrashed ? { ...linking, getInitialURL: () => null } : linking}
        initialState={initialState}
        documentTitle={{ enabled: false }}
      >
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(stackScreens).map(([name, { component, access }]) => (
              <Stack.Screen
                key={name}
                name={name as keyof StackParamList}
                component={component as ComponentType}
                layout={({ children }) => <AccessGate access={access}>{children}</AccessGate>}
              />
            ))}
          </Stack.Navigator>
        </OverlayHost>
        <SessionRejectionHandler />
        <SessionEffects />
        <CheckoutEffects />
        <NotificationEffects />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
