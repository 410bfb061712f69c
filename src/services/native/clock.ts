import { millisecondsInMinute } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import { createEmitter } from '../../utils/createEmitter';
import type { Clock } from '../clock';
import type { Lifecycle } from '../lifecycle';

function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createClock(lifecycle: Lifecycle): Clock {
  const changes = createEmitter();
  let timeZone = readTimeZone();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshClock(): void {
    timeZone = readTimeZone();
    clearTimeout(timer);
    timer = setTimeout(refreshClock, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    changes.emit();
  }

  // Timers do not run while the app is suspended.
  lifecycle.addForegroundListener(refreshClock);
  refreshClock();

  return { getNow: () => Date.now(), getTimeZone: () => timeZone, subscribe: changes.subscribe };
}
