import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from '../coordinates';

test.each([
  '46.9383, -121.8621',
  '46.9383,-121.8621',
  '(46.9383, -121.8621)',
  ' +46.9383°  −121.8621° ',
  '46,9383; -121,8621',
  '46,9383, -121,8621',
  '46.9383° N, 121.8621° W',
  'n46 56.298 w121 51.726',
  `46°56'17.88"N 121°51'43.56"W`,
  '46°56’17,88”N, 121°51’43,56”W',
])('parses %s', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(46.9383, 6),
    lon: expect.closeTo(-121.8621, 6),
  });
});

test.each([
  '',
  'Mowich Lake',
  '46.9383',
  '46,121',
  `46°56'`,
  '91, 0',
  '0, 181',
  '1e1, 20',
  '46.9, -121.8, 1502',
  '-46.9 N, 121.8 W',
  '46 61 N, 121 51 W',
  '46.9 56 N, 121 51 W',
  '121.8 W, 46.9 N',
])('rejects "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('parses what it formats, to the metre', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(coordinates, ({ lat, lon }) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 4),
        lon: expect.closeTo(lon, 4),
      });
    }),
    { seed: 1 },
  );
});
