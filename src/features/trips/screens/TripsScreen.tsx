import { useCallback, type ReactNode } from 'react';
import type { TripSummary } from '../../../database/repositories/tripSummaries';
import { useToday } from '../../../hooks/useClock';
import type { RootScreenProps } from '../../../navigation/types';
import { useDeleteTrip } from '../hooks/useDeleteTrip';
import { useTripSummaries } from '../hooks/useTripQueries';
import { TripsScreenView } from './TripsScreen.view';

export function TripsScreen({ navigation }: RootScreenProps<'Trips'>): ReactNode {
  const trips = useTripSummaries();
  const today = useToday();
  const deleteTrip = useDeleteTrip();
  const openTrip = useCallback(
    (trip: TripSummary) => navigation.navigate('Trip', { tripId: trip.id }),
    [navigation],
  );

  return (
    <TripsScreenView
      trips={trips}
      today={today}
      onCreateTrip={() => navigation.navigate('TripEditor', {})}
      onImportTrip={() => navigation.navigate('TripImport')}
      onOpenTrip={openTrip}
      onDeleteTrip={deleteTrip}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}
