import { assert, integer, property } from 'fast-check';
import { addDays, countDays, countDaysBetween } from '../dates';
import { formatTripDay } from '../formatTripDay';

const tripDates = { startDate: '2027-08-09', endDate: '2027-08-17' };

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts both ends of a range', () => {
  expect(countDays(tripDates)).toBe(9);
});

test('countDaysBetween inverts addDays', () => {
  const dayCounts = integer({ min: -5000, max: 5000 });

  assert(
    property(dayCounts, dayCounts, (startOffset, dayCount) => {
      const date = addDays('2027-01-01', startOffset);
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 20270811 },
  );
});

test.each([
  ['2027-08-07', '2 days before'],
  ['2027-08-11', 'Day 3'],
  ['2027-08-18', '1 day after'],
])('describes %s as "%s"', (date, expected) => {
  expect(formatTripDay(tripDates, date)).toBe(expected);
});
