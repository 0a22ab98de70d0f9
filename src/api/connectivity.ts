import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/AppServices';
import { sendRequest } from './client';

const HEALTH_POLL_INTERVAL_MS = 5000;

/** A successful request marks the app online again, which refetches the stale queries. */
export function checkConnection(): void {
  sendRequest('get', '/health', {}).catch(() => undefined);
}

/** The app is offline while the device has no network or the API does not answer. Returns the function that stops. */
export function monitorConnectivity({ subscribeToConnectivity }: AppServices): () => void {
  onlineManager.setEventListener(subscribeToConnectivity);
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) checkConnection();
  }, HEALTH_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Refetches the stale queries when the app returns from the background. Returns the function that stops. */
export function monitorAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => subscription.remove();
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOffline = () => useSyncExternalStore(subscribeToOnlineState, () => !onlineManager.isOnline());
