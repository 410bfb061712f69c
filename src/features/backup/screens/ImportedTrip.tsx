import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../../navigation/types';
import { useEntitlement, useIsTripReadOnly } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { getAllowedCount } from '../../subscription/utils/limits';
import { useTrip } from '../../trips/hooks/useTripQueries';
import { useRecordCounts } from '../hooks/useRecordCounts';
import { ImportedTripView } from './ImportedTrip.view';

const PER_TRIP_LIMITS = ['canvases', 'waypoints'] as const;

interface ImportedTripProps extends Pick<RootScreenProps<'TripImport'>, 'navigation'> {
  tripId: string;
}

/** The last step of the import screen. */
export function ImportedTrip({ navigation, tripId }: ImportedTripProps): ReactNode {
  const trip = useTrip(tripId);
  const counts = useRecordCounts(tripId);
  const entitlement = useEntitlement();
  const isReadOnly = useIsTripReadOnly(tripId);
  const promptUpgrade = useUpgradePrompt();
  const perTripLimit = PER_TRIP_LIMITS.find(
    limit => counts[limit] > getAllowedCount(entitlement, limit),
  );

  return (
    <ImportedTripView
      trip={trip}
      counts={counts}
      exceededLimit={isReadOnly ? 'activeTrips' : (perTripLimit ?? null)}
      onClose={() => navigation.goBack()}
      onOpenTrip={() =>
        navigation.reset({ routes: [{ name: 'Trips' }, { name: 'Trip', params: { tripId } }] })
      }
      onUpgrade={limit => promptUpgrade({ limit, tripId })}
    />
  );
}
