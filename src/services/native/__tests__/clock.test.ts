import { getCalendars } from 'expo-localization';
import { createFakeLifecycle } from '../../../../dev/fakes/fakeLifecycle';
import { createClock } from '../clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-08-11T23:59:45-04:00') });
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
});
afterEach(() => jest.useRealTimers());

test('notifies its listeners when the next minute starts', () => {
  const listener = jest.fn();
  createClock(createFakeLifecycle()).subscribe(listener);

  jest.advanceTimersByTime(15_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reads the new zone when the app returns to the foreground', () => {
  const lifecycle = createFakeLifecycle();
  const clock = createClock(lifecycle);
  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);

  lifecycle.enterForeground();

  expect(clock.getTimeZone()).toBe('America/Los_Angeles');
});
