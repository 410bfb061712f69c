import type { Clock } from '../../src/services/clock';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeClock extends Clock {
  setNow(timestamp: number): void;
  setTimeZone(timeZone: string): void;
  notifyListeners(): void;
}

/** The time stands still unless `getElapsedMs` advances. */
export function createFakeClock(
  initialNow: number,
  initialTimeZone: string,
  getElapsedMs: () => number = () => 0,
): FakeClock {
  const changes = createEmitter();
  let origin = initialNow - getElapsedMs();
  let currentTimeZone = initialTimeZone;

  return {
    getNow: () => origin + getElapsedMs(),
    getTimeZone: () => currentTimeZone,
    subscribe: changes.subscribe,
    notifyListeners: () => changes.emit(),
    setNow(timestamp) {
      origin = timestamp - getElapsedMs();
      changes.emit();
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
      changes.emit();
    },
  };
}
