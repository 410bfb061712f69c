import fc from 'fast-check';
import { parseGpx } from '../../../utils/parseGpx';
import { formatGpx } from '../formatGpx';
import { buildWaypointAt } from './trackFixtures';

test('escapes markup in a name', () => {
  const text = formatGpx([buildWaypointAt(0, 0, 'Salt & Pepper </script>')], null);

  expect(text).toContain('<name>Salt &amp; Pepper &lt;/script&gt;</name>');
});

test('drops control characters that XML cannot hold', () => {
  expect(formatGpx([buildWaypointAt(0, 0, 'Camp\u0007')], null)).toContain('<name>Camp</name>');
});

test('writes a coordinate near zero without an exponent', () => {
  expect(formatGpx([{ ...buildWaypointAt(0), lat: 1e-7 }], null)).toContain('lat="0.0000001');
});

test('an export imports as the same waypoints and track', () => {
  const buildDecimal = (limit: number) =>
    fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map(value => value / 1e7);
  const [lat, lon] = [buildDecimal(90), buildDecimal(180)];
  const elevationMeters = fc.option(
    fc.integer({ min: -4000, max: 88_000 }).map(value => value / 10),
  );
  const note = fc
    .oneof(
      fc.string(),
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('a\r\nb', ']]>', '&amp;', 'comments=3'),
    )
    .map(text => text.trim());
  const name = note.filter(text => text !== '');
  const waypoint = fc.record({ name, lat, lon, elevationMeters, note });
  const points = fc.array(fc.tuple(lat, lon, elevationMeters), { minLength: 2 });

  fc.assert(
    fc.property(fc.array(waypoint), fc.record({ name, points }), (waypoints, track) => {
      expect(parseGpx(formatGpx(waypoints, track))).toEqual({
        creator: 'Ridgenote',
        waypoints,
        tracks: [track],
      });
    }),
    { seed: 1 },
  );
});
