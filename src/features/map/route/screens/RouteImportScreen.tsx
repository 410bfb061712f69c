import { useState, type ReactNode } from 'react';
import { useDatabase } from '../../../../database/DatabaseContext';
import { listWaypoints } from '../../../../database/repositories/waypoints';
import { useFileImport } from '../../../../hooks/useFileImport';
import type { RootScreenProps } from '../../../../navigation/types';
import { useEntitlement } from '../../../subscription/hooks/useEntitlement';
import { getAllowedCount } from '../../../subscription/utils/limits';
import { parseGpxInChunks } from '../../utils/parseGpx';
import { useImportRoute } from '../hooks/useImportRoute';
import { useTrack } from '../hooks/useTrack';
import { buildRouteFile } from '../utils/routeFile';
import { RouteImportScreenView } from './RouteImportScreen.view';

const MAX_GPX_MEGABYTES = 25;

export function RouteImportScreen({
  navigation,
  route,
}: RootScreenProps<'RouteImport'>): ReactNode {
  const { tripId } = route.params;
  const database = useDatabase();
  const track = useTrack(tripId);
  // Read once, so that the preview does not rebuild itself around its own import while closing.
  const [saved] = useState(() => ({ track, waypoints: listWaypoints(database, tripId) }));
  const waypointLimit = getAllowedCount(useEntitlement(), 'waypoints');
  const { isImporting, importRoute } = useImportRoute(tripId, () => navigation.goBack());
  const { state, pickFile } = useFileImport({
    operation: 'readGpx',
    maxMegabytes: MAX_GPX_MEGABYTES,
    encodingMessage:
      'This file isn’t UTF-8 text, so it may be a KMZ, FIT or ZIP file. Export the route as GPX and try again.',
    parse: async (text, onProgress) => buildRouteFile(await parseGpxInChunks(text, onProgress)),
  });

  return (
    <RouteImportScreenView
      state={state}
      saved={saved}
      allowedCount={Math.max(0, waypointLimit - saved.waypoints.length)}
      isImporting={isImporting}
      onPickFile={pickFile}
      onImport={importRoute}
      onClose={() => navigation.goBack()}
    />
  );
}
