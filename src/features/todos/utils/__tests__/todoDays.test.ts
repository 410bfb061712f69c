import { countOverdueTodos, getInitialDate, listStripDates } from '../todoDays';

const trip = { startDate: '2027-08-09', endDate: '2027-08-10' };

test.each([
  ['today during the trip', '2027-08-10', '2027-08-10'],
  ['the first day before the trip', '2027-07-01', '2027-08-09'],
  ['the last day after the trip', '2027-09-01', '2027-08-10'],
])('opens at %s', (_description, today, expectedDate) => {
  expect(getInitialDate(trip, [], today)).toBe(expectedDate);
});

test('opens at today before the trip when today has a to-do', () => {
  const days = [{ date: '2027-07-01', openCount: 1 }];

  expect(getInitialDate(trip, days, '2027-07-01')).toBe('2027-07-01');
});

test('lists today and the days with to-dos around the trip, without the empty days between', () => {
  const days = [
    { date: '2027-07-20', openCount: 1 },
    { date: '2027-09-01', openCount: 0 },
  ];

  expect(listStripDates(trip, days, '2027-07-01', trip.startDate)).toEqual([
    '2027-07-01',
    '2027-07-20',
    '2027-08-09',
    '2027-08-10',
    '2027-09-01',
  ]);
});

test('omits today from the strip of a finished trip', () => {
  expect(listStripDates(trip, [], '2027-12-01', trip.endDate)).toEqual([
    '2027-08-09',
    '2027-08-10',
  ]);
});

test('lists a selected day outside the trip', () => {
  expect(listStripDates(trip, [], trip.startDate, '2027-10-01')).toContain('2027-10-01');
});

test('counts only the open to-dos before today as overdue', () => {
  const days = [
    { date: '2027-08-01', openCount: 2 },
    { date: '2027-08-09', openCount: 1 },
    { date: '2027-08-10', openCount: 5 },
  ];

  expect(countOverdueTodos(days, '2027-08-10')).toBe(3);
});
