import { useSyncExternalStore } from 'react';
import type { Clock } from '../services/clock';
import { useServices } from '../services/ServicesContext';
import type { IsoDate } from '../utils/dates';
import { getToday } from '../utils/timeZones';

/** Returns a primitive derived from the clock, and renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (clock: Clock) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock));
}

/** Returns today's date, which changes at midnight and with the time zone. */
export function useToday(): IsoDate {
  return useClockValue(getToday);
}
