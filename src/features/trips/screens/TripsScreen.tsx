import { useCallback, type ReactNode } from 'react';
import type { TripSummary } from '../../../database/repositories/tripSummaries';
import { useToday } from '../../../hooks/useClock';
import type { RootScreenProps } from '../../../navigation/types';
import { EntitlementBanner } from '../../subscription/components/EntitlementBanner';
import { useDeleteTrip } from '../hooks/useDeleteTrip';
import { useTripSummaries } from '../hooks/useTripQueries';
import { styles } from './TripsScreen.styles';
import { TripsScreenView } from './TripsScreen.view';

interface TripsScreenProps extends RootScreenProps<'Trips'> {
  /** Passed in because the backup feature depends on this one. */
  backupBanner: ReactNode;
}

export function TripsScreen({ navigation, backupBanner }: TripsScreenProps): ReactNode {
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
      banners={
        <>
          <EntitlementBanner style={styles.banner} />
          {backupBanner}
        </>
      }
      onCreateTrip={() => navigation.navigate('TripEditor', {})}
      onImportTrip={() => navigation.navigate('TripImport')}
      onOpenTrip={openTrip}
      onDeleteTrip={deleteTrip}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}
