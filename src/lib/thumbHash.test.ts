import { isLightImage } from './thumbHash';

it.each([
  ['a deck on a pale backdrop', '61gGHwarh3i/RndnlYmGiXh3WF+79bUL', true],
  ['a navy banner', '1RYKI4JwapeDeGeIgKQ2BZY=', false],
  ['no image', undefined, false],
])('classifies %s', (_description, thumbHash, expectedResult) => {
  expect(isLightImage(thumbHash)).toBe(expectedResult);
});
