import { assert, constantFrom, integer, property } from 'fast-check';
import { getTimestamp, getWallClockTime } from '../timeZones';

test('reads the local date just after midnight in London', () => {
  expect(getWallClockTime(Date.parse('2027-08-26T23:15Z'), 'Europe/London')).toEqual({
    date: '2027-08-27',
    time: '00:15',
  });
});

test('moves a time that daylight saving skips forward by the gap', () => {
  expect(getTimestamp({ date: '2027-03-14', time: '02:30' }, 'America/New_York')).toBe(
    Date.parse('2027-03-14T03:30-04:00'),
  );
});

test('takes the first occurrence of a time that daylight saving repeats', () => {
  expect(getTimestamp({ date: '2027-11-07', time: '01:30' }, 'America/New_York')).toBe(
    Date.parse('2027-11-07T01:30-04:00'),
  );
});

test('converts any existing wall-clock time to a timestamp and back', () => {
  const timestamps = integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') });
  const timeZones = constantFrom(
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Europe/London',
    'Pacific/Kiritimati',
  );

  assert(
    property(timestamps, timeZones, (timestamp, timeZone) => {
      const expected = getWallClockTime(timestamp, timeZone);
      expect(getWallClockTime(getTimestamp(expected, timeZone), timeZone)).toEqual(expected);
    }),
    { seed: 20270811 },
  );
});
