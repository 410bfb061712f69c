import { buildGearItem, buildTrip } from '../../../../../dev/fixtures/records';
import { filterGearItems, getDefaultRequiredDate, getGearStatus } from '../gearSections';

test.each([
  ['overdue', '2027-08-10'],
  ['dueToday', '2027-08-11'],
  ['upcoming', '2027-08-12'],
])('returns %s on 2027-08-11 for an unpacked item required on %s', (status, requiredDate) => {
  expect(getGearStatus({ packed: false, requiredDate }, '2027-08-11')).toBe(status);
});

test('ignores the date of a packed item', () => {
  expect(getGearStatus({ packed: true, requiredDate: '2027-08-10' }, '2027-08-11')).toBe('packed');
});

test('searches notes without regard to case or accents', () => {
  const mug = buildGearItem({ name: 'Mug', note: 'For Café au lait' });

  expect(filterGearItems([buildGearItem(), mug], { query: 'cafe', category: null })).toEqual([mug]);
});

test('defaults the required date to the start of a future trip', () => {
  expect(getDefaultRequiredDate(buildTrip({ startDate: '2027-08-09' }), '2027-07-01')).toBe(
    '2027-08-09',
  );
});

test('defaults the required date to today once the trip has started', () => {
  expect(getDefaultRequiredDate(buildTrip({ startDate: '2027-08-09' }), '2027-08-11')).toBe(
    '2027-08-11',
  );
});
