import {
  findTrip,
  insertTrip,
  listActiveTripIds,
  updateTrip,
} from '../../../database/repositories/trips';
import { getUser } from '../../../database/repositories/users';
import { trips } from '../../../database/schema/trips';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../utils/timeZones';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import type { TripFormValues } from '../utils/tripForm';

/** Creates the trip `tripId`, or updates it when it exists. */
export function useSaveTrip(tripId: string): DatabaseMutation<TripFormValues> {
  const { clock } = useServices();

  return useLimitedMutation({
    operation: 'saveTrip',
    tables: [trips],
    write(transaction, values: TripFormValues, guard) {
      const now = clock.getNow();
      const today = getToday(clock);
      const activeTripIds = listActiveTripIds(transaction, today);
      guard.assertTripEditable(tripId);
      if (values.endDate >= today && !activeTripIds.includes(tripId)) {
        guard.assertCountAllowed('activeTrips', activeTripIds.length + 1);
      }

      if (findTrip(transaction, tripId)) {
        updateTrip(transaction, tripId, { ...values, updatedAt: now });
      } else {
        const userId = getUser(transaction).accountId;
        insertTrip(transaction, {
          ...values,
          id: tripId,
          userId,
          coverMediaId: null,
          createdAt: now,
          updatedAt: now,
        });
      }
    },
  });
}
