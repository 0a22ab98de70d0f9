import { getLocales } from 'expo-localization';
import { i18n } from '../i18n/i18n';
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
  void i18n.changeLanguage(useLanguageStore.getState().override ?? deviceLanguage);
}

applyLanguage();
useLanguageStore.subscribe(applyLanguage);
