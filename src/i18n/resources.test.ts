import { resources } from './resources';

function listTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(language) {
  // A singular text can spell its number out, so `count` is not compared.
  const listPlaceholders = (text) => [...new Set(text.match(/\{\{(?!count)\w+/g))].sort();
  return Object.fromEntries(
    listTexts(resources[language].translation).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

it('has the same keys and placeholders in Turkish and English', () => {
  expect(listPlaceholdersByKey('tr')).toEqual(listPlaceholdersByKey('en'));
});
