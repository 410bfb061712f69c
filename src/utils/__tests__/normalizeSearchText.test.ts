import { normalizeSearchText } from '../normalizeSearchText';

test.each([
  ['Bélâbre', 'belabre'],
  ['Vendœuvres', 'vendoeuvres'],
  ['Łysina', 'lysina'],
  [' Ben’s ', 'bens'],
  ['富士山', '富士山'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
