import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../../services/ServicesContext';

// Shorter than a second, so that timer drift never skips a number.
const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds left until `deadline`, or 0 once it has passed. */
export function useCountdown(deadline: number): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const removeListener = clock.subscribe(listener);
      return () => {
        clearInterval(timer);
        removeListener();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadline - clock.getNow()) / millisecondsInSecond)),
  );
}
