import { millisecondsInDay } from 'date-fns/constants';
import { NOW } from '../../../../../dev/fixtures/records';
import {
  countRemainingGraceDays,
  getEffectiveEntitlement,
  type EntitlementRecord,
} from '../entitlement';

const GRACE_END = NOW + 7 * millisecondsInDay;

function buildRecord(values: Partial<EntitlementRecord> = {}): EntitlementRecord {
  return { entitlement: 'plus', entitlementExpiresAt: null, unverifiedSince: null, ...values };
}

test('a level holds until just before its expiry', () => {
  expect(getEffectiveEntitlement(buildRecord({ entitlementExpiresAt: NOW }), NOW - 1)).toBe('plus');
});

test('a level ends at its expiry', () => {
  expect(getEffectiveEntitlement(buildRecord({ entitlementExpiresAt: NOW }), NOW)).toBe('free');
});

test('an unverified level holds until just before 7 days', () => {
  expect(getEffectiveEntitlement(buildRecord({ unverifiedSince: NOW }), GRACE_END - 1)).toBe(
    'plus',
  );
});

test('an unverified level ends at 7 days', () => {
  expect(getEffectiveEntitlement(buildRecord({ unverifiedSince: NOW }), GRACE_END)).toBe('free');
});

test('an unverified paid level holds past its expiry', () => {
  const record = buildRecord({ entitlementExpiresAt: NOW + 1, unverifiedSince: NOW });

  expect(getEffectiveEntitlement(record, GRACE_END - 1)).toBe('plus');
});

test('an unverified trial ends at its expiry', () => {
  const record = buildRecord({
    entitlement: 'trial',
    entitlementExpiresAt: NOW + 1,
    unverifiedSince: NOW,
  });

  expect(getEffectiveEntitlement(record, NOW + 1)).toBe('free');
});

test.each([
  [7, 'at the first failure', NOW],
  [1, 'just before the end', GRACE_END - 1],
  [0, 'after the end', GRACE_END + 2 * millisecondsInDay],
])('counts %i grace days %s', (expectedDayCount, _description, now) => {
  expect(countRemainingGraceDays(buildRecord({ unverifiedSince: NOW }), now)).toBe(
    expectedDayCount,
  );
});
