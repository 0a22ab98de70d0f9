import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { httpClient } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import { AppProviders } from '../src/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { stackScreens } from '../src/navigation/routes';
import { resetPersistedStores } from '../src/stores/createPersistedStore';
import { useOverlayStore } from '../src/stores/overlays';
import { useSessionStore } from '../src/stores/session';
import { createFakeServices } from './fakes/createFakeServices';

/** Longer than the interval at which the cache persister writes. */
export const PERSISTER_THROTTLE_MS = 2000;

/** Stubs the API. A request without a stub gets 404. */
export const api = new AxiosMockAdapter(httpClient);

/** The JSON bodies sent to `url`, oldest first. */
export function getRequestBodies(method, url) {
  return api.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}

/** Lets pending requests, effects and animations finish. */
export async function advanceTimers(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderWithProviders(element, services) {
  render(<AppProviders services={services}>{element}</AppProviders>);
  await advanceTimers(0);
  await advanceTimers();
  await advanceTimers();
  return { services, actor: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

function createNavigationState(name, params) {
  if (name in stackScreens) return { routes: [{ name, params }] };
  return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };
}

/**
 * Renders the app, in English, on the stack screen or tab `name`. `user` signs in; `services` replaces fakes;
 * `parentScreen` lies beneath it, for a screen that goes back. Returns the `services` and a `userEvent` instance.
 */
export function renderScreen(name, { params, parentScreen, ...launchOptions } = {}) {
  const parentRoutes = parentScreen ? createNavigationState(parentScreen).routes : [];
  const initialState = { routes: [...parentRoutes, ...createNavigationState(name, params).routes] };
  return launchApp({ ...launchOptions, initialState });
}

/** Renders the app as a cold start does: without `initialState`, on Home or on the screen of the initial link. */
export function launchApp({ user, services: serviceOverrides, initialState } = {}) {
  const services = { ...createFakeServices(user ? 'test-token' : null), ...serviceOverrides };
  if (user) {
    if (!api.handlers.get.some((handler) => handler.url === '/me')) api.onGet('/me').reply(200, user);
    queryClient.setQueryData(['me'], user);
  }
  return renderWithProviders(<RootNavigator initialState={initialState} />, services);
}

/** Renders one shared component, for a guest. Returns the same as `renderScreen`. */
export function renderComponent(element) {
  return renderWithProviders(<NavigationContainer>{element}</NavigationContainer>, createFakeServices(null));
}

/** Unmounts the app and empties the query cache in memory. What the app has stored on the phone stays. */
export async function closeApp() {
  await advanceTimers(PERSISTER_THROTTLE_MS);
  await screen.unmountAsync();
  queryClient.clear();
}

afterEach(async () => {
  if (screen.isDetached !== true) await screen.unmountAsync();
  api.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  resetPersistedStores('user');
  resetPersistedStores('device');
  useSessionStore.setState(useSessionStore.getInitialState());
  useOverlayStore.setState(useOverlayStore.getInitialState());
  // The cache persister throttles its writes; the last one must finish before the storage is cleared.
  await jest.advanceTimersByTimeAsync(PERSISTER_THROTTLE_MS);
  await AsyncStorage.clear();
});
