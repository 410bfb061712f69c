import { measureTextWidth, wrapText } from '../textLayout';

test('wraps between words', () => {
  expect(wrapText('Golden Lakes in fog', 20, measureTextWidth('Golden Lakes', 20))).toEqual([
    'Golden Lakes',
    'in fog',
  ]);
});

test('keeps empty lines', () => {
  expect(wrapText('Fog\n\nSun', 20, 300)).toEqual(['Fog', '', 'Sun']);
});

test('wraps text without spaces between its characters', () => {
  expect(wrapText('富士山🗻登山', 20, 50)).toEqual(['富士', '山🗻', '登山']);
});
