import { useState } from 'react';
import { showToast } from '../../../../components/common/toasts';
import { saveTrack } from '../../../../database/repositories/tracks';
import {
  appendWaypoints,
  countWaypoints,
  listWaypoints,
  reorderWaypoints,
} from '../../../../database/repositories/waypoints';
import { tracks } from '../../../../database/schema/tracks';
import { waypoints } from '../../../../database/schema/waypoints';
import { useServices } from '../../../../services/ServicesContext';
import { yieldToEventLoop } from '../../../../utils/yieldToEventLoop';
import { useLimitedMutation } from '../../../subscription/hooks/useLimitedMutation';
import type { GpxTrack } from '../../utils/parseGpx';
import type { ImportedWaypoint } from '../utils/newWaypoints';
import { orderAlongTrail } from '../utils/orderAlongTrail';
import type { Trail } from '../utils/trail';

export interface RouteImport {
  newWaypoints: readonly ImportedWaypoint[];
  /** Null keeps the trip's track. */
  newTrack: GpxTrack | null;
  /** The trail along which to order all of the trip's waypoints, or null to append the new ones. */
  orderingTrail: Trail | null;
}

interface RouteImporter {
  /** Stays true after a successful import, so that it cannot be repeated while the screen closes. */
  isImporting: boolean;
  importRoute(routeImport: RouteImport): void;
}

export function useImportRoute(tripId: string, onImported: () => void): RouteImporter {
  const { createId } = useServices();
  const [isWriting, setIsWriting] = useState(false);
  const [isImported, setIsImported] = useState(false);
  const writeRoute = useLimitedMutation({
    operation: 'importRoute',
    tables: [tracks, waypoints],
    write(transaction, { newWaypoints, newTrack, orderingTrail }: RouteImport, guard) {
      guard.assertTripEditable(tripId);
      if (newWaypoints.length > 0 || orderingTrail) {
        const waypointCount = countWaypoints(transaction, tripId) + newWaypoints.length;
        guard.assertCountAllowed('waypoints', waypointCount, tripId);
      }

      if (newTrack) {
        saveTrack(transaction, { tripId, name: newTrack.name, points: newTrack.points });
      }
      const rows = newWaypoints.map(waypoint => ({ ...waypoint, id: createId() }));
      appendWaypoints(transaction, tripId, rows);
      if (orderingTrail) {
        const orderedWaypoints = orderAlongTrail(orderingTrail, listWaypoints(transaction, tripId));
        const orderedIds = orderedWaypoints.map(waypoint => waypoint.id);
        reorderWaypoints(transaction, tripId, orderedIds);
      }
    },
    onWritten() {
      setIsImported(true);
      showToast({ type: 'success', message: 'Route imported' });
    },
  });

  async function importRoute(routeImport: RouteImport): Promise<void> {
    setIsWriting(true);
    // SQLite is synchronous: nothing renders during the write, so the busy state must render first.
    await yieldToEventLoop();
    writeRoute(routeImport, onImported);
    setIsWriting(false);
  }

  return { isImporting: isWriting || isImported, importRoute };
}
