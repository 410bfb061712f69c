import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import RouteOff from 'lucide-react-native/icons/route-off';
import Share from 'lucide-react-native/icons/share';
import { showUndoToast } from '../../../../components/common/toasts';
import type { SheetAction } from '../../../../components/modals/ActionSheet';
import { useDatabase } from '../../../../database/DatabaseContext';
import { deleteTrack, saveTrack } from '../../../../database/repositories/tracks';
import { listWaypoints } from '../../../../database/repositories/waypoints';
import { tracks } from '../../../../database/schema/tracks';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { useErrorToast } from '../../../../hooks/useErrorToast';
import { useServices } from '../../../../services/ServicesContext';
import { buildFileName } from '../../../../utils/fileNames';
import { shareTextFile } from '../../../../utils/textFiles';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { useIsTripReadOnly } from '../../../subscription/hooks/useEntitlement';
import { useTrip } from '../../../trips/hooks/useTripQueries';
import { formatGpx } from '../utils/formatGpx';
import { useTrack } from './useTrack';

/** Returns the GPX entries of the trip menu. */
export function useRouteActions(tripId: string): SheetAction[] {
  const navigation = useNavigation();
  const services = useServices();
  const database = useDatabase();
  const trip = useTrip(tripId);
  const track = useTrack(tripId);
  const isReadOnly = useIsTripReadOnly(tripId);
  const showErrorToast = useErrorToast();
  const removeTrack = useDatabaseMutation({
    operation: 'deleteTrack',
    tables: [tracks],
    write: deleteTrack,
  });
  const restoreTrack = useDatabaseMutation({
    operation: 'restoreTrack',
    tables: [tracks],
    write: saveTrack,
  });

  async function exportGpx(): Promise<void> {
    try {
      const waypoints = listWaypoints(database, tripId);
      if (waypoints.length === 0 && !track) {
        throw new UserFacingError('Add a waypoint or a track before exporting.');
      }
      const file = { name: buildFileName(trip.name, 'gpx'), text: formatGpx(waypoints, track) };
      await shareTextFile(services, file, 'application/gpx+xml');
    } catch (error) {
      showErrorToast(error, {
        operation: 'exportGpx',
        message: 'Couldn’t export the route.',
        retry: exportGpx,
      });
    }
  }

  const actions: SheetAction[] = [
    {
      label: 'Import GPX',
      icon: FileDown,
      isDisabled: isReadOnly,
      onPress: () => navigation.navigate('RouteImport', { tripId }),
    },
    { label: 'Export GPX', icon: Share, onPress: exportGpx },
  ];
  if (track) {
    actions.push({
      label: 'Remove track',
      description: 'Waypoints stay',
      icon: RouteOff,
      onPress: () =>
        removeTrack(tripId, () => showUndoToast('Track removed', () => restoreTrack(track))),
    });
  }
  return actions;
}
