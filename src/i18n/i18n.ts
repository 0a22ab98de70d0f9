import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources, type Language } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export const i18n = createInstance();

// Texts are rendered as React Native text, never as HTML, so interpolated values need no escaping.
void i18n.use(initReactI18next).init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });

export const getLanguage = (): Language => (i18n.language === 'tr' ? 'tr' : 'en');

/** Replaces `textTransform`, which ignores the app's language and turns the Turkish "i" into "I". */
export const toUpperCase = (text: string) => text.toLocaleUpperCase(getLanguage());
