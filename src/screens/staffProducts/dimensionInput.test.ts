import { parseDimension } from './dimensionInput';

it.each([
  ['deckWidthMils', '8.25', 8250],
  ['deckWidthMils', '8,125"', 8125],
  ['deckWidthMils', '8,5 inç', 8500],
  ['deckWidthMils', "8.0''", 8000],
  ['riserHeightMils', '.125', 125],
  ['wheelDiameterMm', '54 mm', 54],
  ['wheelHardnessA', '99a', 99],
  ['wheelHardnessA', '83B', null],
  ['boltLengthMils', '1 1/8', null],
])('parses %s "%s" as %s', (name, text, expectedValue) => {
  expect(parseDimension(name, text)).toBe(expectedValue);
});
