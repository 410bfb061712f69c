import { getLoopPoint } from '../../../../../../dev/fixtures/gpx';
import { MAX_TRACK_POINT_COUNT, simplifyTrack } from '../simplifyTrack';
import { buildTrail, getTrackLengthMeters, measureSection } from '../trail';
import { buildPoints, CLIMB } from './trackFixtures';

const longTrack = Array.from({ length: 60_000 }, (_, index) => getLoopPoint(index / 60_000));

test('keeps every point of a track within the limit', () => {
  expect(simplifyTrack(CLIMB)).toEqual(CLIMB);
});

test('reduces a longer track to the limit', () => {
  expect(simplifyTrack(longTrack).length).toBeLessThanOrEqual(MAX_TRACK_POINT_COUNT);
});

test('keeps the length of a winding track', () => {
  const lengthMeters = getTrackLengthMeters(simplifyTrack(longTrack));

  expect(lengthMeters / getTrackLengthMeters(longTrack)).toBeCloseTo(1);
});

test('keeps a summit on a straight stretch', () => {
  const points = buildPoints([0, 0, 100], [2000, 0, 600], [4000, 0, 100], [600_000, 0, 100]);

  const { elevationChange } = measureSection(buildTrail(simplifyTrack(points)), 0, 4000);

  expect(elevationChange?.ascentMeters).toBeGreaterThan(480);
});
