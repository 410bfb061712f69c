import {
  listGearItems,
  listGearSourceTrips,
  type GearSourceTrip,
} from '../../../database/repositories/gearItems';
import { gearItems, type GearItem } from '../../../database/schema/gearItems';
import { mediaAssets } from '../../../database/schema/mediaAssets';
import { trips } from '../../../database/schema/trips';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';

export function useGearItems(tripId: string): GearItem[] {
  return useDatabaseQuery({
    queryKey: ['gearItems', tripId],
    tables: [gearItems],
    read: database => listGearItems(database, tripId),
  });
}

export function useGearSourceTrips(targetTripId: string): GearSourceTrip[] {
  return useDatabaseQuery({
    queryKey: ['gearSourceTrips', targetTripId],
    tables: [trips, gearItems, mediaAssets],
    read: database => listGearSourceTrips(database, targetTripId),
  });
}
