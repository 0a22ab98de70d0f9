import { i18n } from './i18n';

it('chooses plural forms without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'Intl', {});
  i18n.services.pluralResolver.clearCache();

  expect([1, 2].map((count) => i18n.t('spots.photoCount', { count }))).toEqual(['1 photo', '2 photos']);
});
