import { createFormatters } from '../formatters';

function buildFormatters(options = {}) {
  return createFormatters({
    languageTag: 'en-US',
    unitSystem: 'metric',
    uses24HourClock: true,
    ...options,
  });
}

test.each([
  ['en-US', '2027-08-09', '2027-08-17', 'Aug 9 – 17'],
  ['en-GB', '2027-08-09', '2027-08-17', '9 – 17 Aug'],
  ['en-US', '2027-08-09', '2027-08-09', 'Aug 9'],
  ['en-US', '2026-04-20', '2026-09-22', 'Apr 20 – Sep 22, 2026'],
  ['en-US', '2027-11-01', '2028-03-15', 'Nov 1, 2027 – Mar 15, 2028'],
])('in %s, formats %s to %s as "%s"', (languageTag, startDate, endDate, expected) => {
  expect(
    buildFormatters({ languageTag }).formatDateRange({ startDate, endDate }, '2027-08-11'),
  ).toBe(expected);
});

test.each([
  ['metric', 480, '480 g'],
  ['metric', 999.7, '1 kg'],
  ['metric', 1240, '1.2 kg'],
  ['imperial', 285, '10.1 oz'],
  ['imperial', 7400, '16.3 lb'],
])('in %s units, formats %d g as "%s"', (unitSystem, grams, expected) => {
  expect(buildFormatters({ unitSystem }).formatWeight(grams)).toBe(expected);
});

test.each([
  ['metric', 60, '60 m'],
  ['metric', 21_290, '21.3 km'],
  ['imperial', 4_265_000, '2,650 mi'],
])('in %s units, formats %d m as "%s"', (unitSystem, meters, expected) => {
  expect(buildFormatters({ unitSystem }).formatDistance(meters)).toBe(expected);
});

test('follows a 12-hour clock setting', () => {
  expect(buildFormatters({ uses24HourClock: false }).formatTime('00:05')).toMatch(/^12:05\sAM$/);
});
