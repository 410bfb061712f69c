import { findTrip, type TripWithCover } from '../../../database/repositories/trips';
import {
  listTripSummaries,
  TRIP_SUMMARY_TABLES,
  type TripSummary,
} from '../../../database/repositories/tripSummaries';
import { mediaAssets } from '../../../database/schema/mediaAssets';
import { trips } from '../../../database/schema/trips';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useRetainedRecord } from '../../../hooks/useRetainedRecord';

export function useTripSummaries(): TripSummary[] {
  return useDatabaseQuery({
    queryKey: ['tripSummaries'],
    tables: TRIP_SUMMARY_TABLES,
    read: listTripSummaries,
  });
}

export function useOptionalTrip(tripId: string): TripWithCover | null {
  return useDatabaseQuery({
    queryKey: ['trip', tripId],
    tables: [trips, mediaAssets],
    read: database => findTrip(database, tripId),
  });
}

export function useTrip(tripId: string): TripWithCover {
  return useRetainedRecord(useOptionalTrip(tripId), `trip ${tripId}`);
}
