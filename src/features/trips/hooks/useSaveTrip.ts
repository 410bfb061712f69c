import { insertMediaAsset } from '../../../database/repositories/mediaAssets';
import { findTrip, insertTrip, updateTrip } from '../../../database/repositories/trips';
import { getUser } from '../../../database/repositories/users';
import { mediaAssets, type MediaAsset } from '../../../database/schema/mediaAssets';
import { trips } from '../../../database/schema/trips';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../utils/timeZones';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { assertEndDateAllowed } from '../utils/assertEndDateAllowed';
import type { TripFormValues } from '../utils/tripForm';

interface TripSubmission {
  values: TripFormValues;
  /** The photo last picked in the editor, whose file exists but whose row does not. */
  pickedPhoto: MediaAsset | null;
}

/** Creates the trip `tripId`, or updates it when it exists. */
export function useSaveTrip(tripId: string): DatabaseMutation<TripSubmission> {
  const { clock } = useServices();

  return useLimitedMutation({
    operation: 'saveTrip',
    tables: [trips, mediaAssets],
    write(transaction, { values: { coverPhoto, ...fields }, pickedPhoto }: TripSubmission, guard) {
      const now = clock.getNow();
      const changes = { ...fields, updatedAt: now };
      const storedTrip = findTrip(transaction, tripId);
      const coverMediaId = coverPhoto?.id ?? null;
      assertEndDateAllowed(transaction, guard, { ...fields, id: tripId }, getToday(clock));

      // The trip and its cover reference each other, so the cover is linked last.
      if (!storedTrip) {
        const userId = getUser(transaction).accountId;
        insertTrip(transaction, {
          ...changes,
          id: tripId,
          userId,
          coverMediaId: null,
          createdAt: now,
        });
      }
      if (pickedPhoto?.id === coverMediaId && storedTrip?.coverMediaId !== coverMediaId) {
        insertMediaAsset(transaction, pickedPhoto);
      }
      updateTrip(transaction, tripId, { ...changes, coverMediaId });
    },
  });
}
