import useLatestCallback from 'use-latest-callback';
import { useDialogs } from '../../../components/modals/dialogs';
import { deleteTrip } from '../../../database/repositories/trips';
import type { Trip } from '../../../database/schema/trips';
import { TRIP_TABLES } from '../../../database/tripTables';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { getTripDirectory } from '../../../utils/tripPaths';

type DeleteTrip = (trip: Pick<Trip, 'id' | 'name'>, onDeleted?: () => void) => Promise<void>;

/** Returns a function that asks first, then deletes a trip's records and files. */
export function useDeleteTrip(): DeleteTrip {
  const { crashReporter, files } = useServices();
  const { confirm } = useDialogs();
  const deleteRecords = useDatabaseMutation({
    operation: 'deleteTrip',
    tables: TRIP_TABLES,
    write: deleteTrip,
    onWritten(_result, tripId) {
      files
        .remove(files.getDocumentPath(getTripDirectory(tripId)))
        .catch((error: unknown) => crashReporter.reportError(error, 'removeTripFiles'));
    },
  });

  return useLatestCallback<DeleteTrip>(async (trip, onDeleted) => {
    const isConfirmed = await confirm({
      type: 'danger',
      title: `Delete ${trip.name}?`,
      message: 'Its gear, to-dos, waypoints, photos and journal go with it. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteRecords(trip.id, onDeleted);
    }
  });
}
