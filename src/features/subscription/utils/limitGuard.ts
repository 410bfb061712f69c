import type { Database } from '../../../database/database';
import { listActiveTripIds } from '../../../database/repositories/trips';
import { getUser } from '../../../database/repositories/users';
import type { Clock } from '../../../services/clock';
import { LimitError, type Limit } from '../../../utils/LimitError';
import { getToday } from '../../../utils/timeZones';
import { getEffectiveEntitlement } from './entitlement';
import { getAllowedCount, isLimitLifted, isTripReadOnly, type CountedLimit } from './limits';

/** Checks a write against the limits, inside its transaction. Each method throws `LimitError`. */
export interface LimitGuard {
  assertTripEditable(tripId: string): void;
  /** `count` is the number of records after an insert, or the position (from 1) of an edited one. */
  assertCountAllowed(limit: CountedLimit, count: number, tripId?: string): void;
  assertLimitLifted(limit: Limit): void;
}

export function createLimitGuard(database: Database, clock: Clock): LimitGuard {
  const entitlement = getEffectiveEntitlement(getUser(database), clock.getNow());

  return {
    assertTripEditable(tripId) {
      if (isLimitLifted(entitlement, 'activeTrips')) {
        return;
      }
      if (isTripReadOnly(entitlement, listActiveTripIds(database, getToday(clock)), tripId)) {
        throw new LimitError('activeTrips', tripId);
      }
    },
    assertCountAllowed(limit, count, tripId) {
      if (count > getAllowedCount(entitlement, limit)) {
        throw new LimitError(limit, tripId);
      }
    },
    assertLimitLifted(limit) {
      if (!isLimitLifted(entitlement, limit)) {
        throw new LimitError(limit);
      }
    },
  };
}
