import { getLocales, useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { getLanguage, i18n } from '../i18n/i18n';
import type { Language } from '../i18n/resources';
import { createPersistedStore } from './createPersistedStore';

/** `override` null follows the device's language. */
export const useLanguageStore = createPersistedStore<{ override: Language | null }>({
  name: 'language',
  scope: 'device',
  initialState: { override: null },
});

export function setLanguageOverride(override: Language | null): void {
  useLanguageStore.setState({ override });
}

function applyLanguage(): void {
  const deviceLanguage = getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
  const language = useLanguageStore.getState().override ?? deviceLanguage;
  if (language !== getLanguage()) void i18n.changeLanguage(language);
}

/** Android keeps the app running when the phone's language changes; iOS restarts it. */
export function useDeviceLanguageSync(): void {
  const [{ languageCode }] = useLocales();
  useEffect(applyLanguage, [languageCode]);
}

applyLanguage();
useLanguageStore.subscribe(applyLanguage);
