import { buildFileName } from '../fileNames';

test.each([
  ['PCT 1/2, "south"', 'PCT 1 2, south.csv'],
  ['../../secret', 'secret.csv'],
  ['???', 'Ridgenote.csv'],
  ['Łysina ⛰', 'Łysina ⛰.csv'],
])('names the file for %s', (title, expected) => {
  expect(buildFileName(title, 'csv')).toBe(expected);
});
