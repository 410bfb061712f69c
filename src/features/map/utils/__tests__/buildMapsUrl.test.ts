import { buildWaypoint } from '../../../../../dev/fixtures/records';
import { buildMapsUrl } from '../buildMapsUrl';

test('labels the position on Android', () => {
  expect(buildMapsUrl(buildWaypoint(), 'android')).toBe(
    'geo:0,0?q=46.938300,-121.862100(Mowich%20Lake)',
  );
});

test('encodes the characters of a name that have a meaning in the URL', () => {
  const waypoint = buildWaypoint({ name: 'Salt & Pepper (#2)' });

  expect(buildMapsUrl(waypoint, 'android')).toMatch(/\(Salt%20%26%20Pepper%20%28%232%29\)$/);
});

test('writes a tiny coordinate without an exponent', () => {
  const waypoint = buildWaypoint({ lat: 51.5, lon: 1e-7 });

  expect(buildMapsUrl(waypoint, 'ios')).toBe('maps://?daddr=51.500000,0.000000');
});
