import { renderHook } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';
import { getLanguage } from '../i18n/i18n';
import { setLanguageOverride, useDeviceLanguageSync } from './language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]), useLocales: jest.fn() }));

function setDeviceLanguage(languageCode) {
  getLocales.mockReturnValue([{ languageCode }]);
  useLocales.mockReturnValue([{ languageCode }]);
}

it.each([
  [null, 'tr'],
  ['en', 'en'],
])('with override %j, uses %s after the phone changes to Turkish', (override, expectedLanguage) => {
  setDeviceLanguage('en');
  setLanguageOverride(override);
  const { rerender } = renderHook(useDeviceLanguageSync);

  setDeviceLanguage('tr');
  rerender();

  expect(getLanguage()).toBe(expectedLanguage);
});
