import type { Database } from '../../../database/database';
import { listActiveTripIds } from '../../../database/repositories/trips';
import type { Trip } from '../../../database/schema/trips';
import type { IsoDate } from '../../../utils/dates';
import type { LimitGuard } from '../../subscription/utils/limitGuard';

/** Throws `LimitError` when `trip` is read-only, or its end date makes one active trip too many. */
export function assertEndDateAllowed(
  database: Database,
  guard: LimitGuard,
  trip: Pick<Trip, 'id' | 'endDate'>,
  today: IsoDate,
): void {
  const activeTripIds = listActiveTripIds(database, today);
  guard.assertTripEditable(trip.id);
  if (trip.endDate >= today && !activeTripIds.includes(trip.id)) {
    guard.assertCountAllowed('activeTrips', activeTripIds.length + 1);
  }
}
