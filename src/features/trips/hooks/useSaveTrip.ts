import { findTrip, insertTrip, updateTrip } from '../../../database/repositories/trips';
import { getUser } from '../../../database/repositories/users';
import { trips } from '../../../database/schema/trips';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../utils/timeZones';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { assertEndDateAllowed } from '../utils/assertEndDateAllowed';
import type { TripFormValues } from '../utils/tripForm';

/** Creates the trip `tripId`, or updates it when it exists. */
export function useSaveTrip(tripId: string): DatabaseMutation<TripFormValues> {
  const { clock } = useServices();

  return useLimitedMutation({
    operation: 'saveTrip',
    tables: [trips],
    write(transaction, values: TripFormValues, guard) {
      const now = clock.getNow();
      assertEndDateAllowed(transaction, guard, { ...values, id: tripId }, getToday(clock));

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
